import * as z from 'zod';
import {countSchema, dailyLimitSchema, platformIdSchema} from './fields';
import {DAILY_LIMIT_RANGE} from './inputLimits';

/** A removed platform stays stored with `enabled: false`, and so keeps its limit. */
export const platformSchema = z.object({
  id: platformIdSchema,
  enabled: z.boolean(),
  dailyLimitMin: dailyLimitSchema,
  defaultSessionMin: z.int().min(1).max(DAILY_LIMIT_RANGE.max),
  order: countSchema,
});
export type Platform = z.infer<typeof platformSchema>;
