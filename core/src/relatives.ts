import { z } from 'zod';

import { id, phoneNumber, requiredText, sentId, sentInstant, timeZone } from './fields.ts';
import { glucoseUnit } from './readings.ts';

export const relativeInputSchema = z.object({
  id: id.optional(),
  displayName: requiredText(40),
  timeZone,
  phone: phoneNumber,
  glucoseUnit: glucoseUnit.default('mg/dL'),
  speaksDoses: z.boolean().default(false),
});
export type RelativeInput = z.output<typeof relativeInputSchema>;

/** A field that is left out keeps its value, so that two caregivers' edits don't undo each other. */
export const relativeChangesSchema = relativeInputSchema
  .pick({ displayName: true, timeZone: true })
  .extend({
    phone: z.string().nullish().pipe(phoneNumber).nonoptional(),
    glucoseUnit,
    speaksDoses: z.boolean(),
  })
  .partial();
export type RelativeChanges = z.output<typeof relativeChangesSchema>;

export const relativeSchema = z.object({
  id: sentId,
  /** The owner. */
  caregiverId: sentId,
  displayName: z.string(),
  timeZone: z.string(),
  phone: z.string().nullable(),
  glucoseUnit,
  speaksDoses: z.boolean(),
  createdAt: sentInstant,
  /** Set while every medication is on hold, as for a hospital stay. */
  heldSince: sentInstant.nullable(),
  /** The linked phone, if there is one. */
  deviceId: sentId.nullable(),
  phoneLinkedAt: sentInstant.nullable(),
  /** Changes when health data is deleted, and is null while the owner doesn't consent. */
  healthRecordOpenedAt: sentInstant.nullable(),
  /** Whether the caregiver who asks is the owner. */
  isOwner: z.boolean(),
  /** Whether the caregiver who asks has muted "Taken" for this relative. */
  mutesTaken: z.boolean(),
});
export type Relative = z.output<typeof relativeSchema>;

const movedDosesSchema = z.object({
  nextDoseAt: sentInstant.nullable(),
  leftOutToday: z.array(z.string()),
});
export type MovedDoses = z.output<typeof movedDosesSchema>;

export const savedRelativeSchema = relativeSchema.extend({
  movedDoses: movedDosesSchema.nullable().describe('What a change of time zone did to the doses.'),
});
export type SavedRelative = z.output<typeof savedRelativeSchema>;
