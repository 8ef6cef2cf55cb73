import { z } from 'zod';

import { password } from './accounts.ts';
import { id, sentId, sentInstant } from './fields.ts';

export const memberSchema = z.object({
  id: sentId,
  displayName: z.string(),
  email: z.string(),
  joinedAt: sentInstant,
  isOwner: z.boolean(),
  isYou: z.boolean(),
  linkedThePhone: z.boolean().describe("Whether their code linked the relative's present phone."),
});
export type Member = z.output<typeof memberSchema>;

export const circleSchema = z.object({
  members: z.array(memberSchema),
  openInvitations: z.number(),
});
export type Circle = z.output<typeof circleSchema>;

export const handOverSchema = z.object({ memberId: id, password });
export type HandOver = z.output<typeof handOverSchema>;

export const alertChoicesSchema = z.object({ mutesTaken: z.boolean() });
