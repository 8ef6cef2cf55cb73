import { z } from 'zod';

import { passwordCheckSchema } from './accounts.ts';
import { byRelative, sentId } from './fields.ts';

export const healthDataDeletionSchema = byRelative.extend(passwordCheckSchema.shape);

export const ownedCircleSchema = z.object({
  relativeId: sentId,
  displayName: z.string(),
  otherCaregivers: z.array(z.string()).describe('Their display names.'),
});
export type OwnedCircle = z.output<typeof ownedCircleSchema>;
