import * as z from 'zod';
import {countSchema, dayKeySchema, idSchema} from './fields';

export const usageDaySchema = z.object({
  date: dayKeySchema,
  /** A platform id, or the package name of a protected app that has no platform. */
  targetId: idSchema,
  secondsUsed: countSchema,
  blockedCount: countSchema,
  interceptCount: countSchema,
  /** Marks the rows that include the latest checkpoint, so that it applies once. */
  appliedSessionId: idSchema.optional(),
});
export type UsageDay = z.infer<typeof usageDaySchema>;
