import * as z from 'zod';
import {countSchema, dayKeySchema} from './fields';

/** How often each action with a backoff delay was taken on `date`. */
export const backoffCountsSchema = z.object({
  date: dayKeySchema,
  overLimitSession: countSchema,
  gracePeriod: countSchema,
});
export type BackoffCounts = z.infer<typeof backoffCountsSchema>;
export type BackoffAction = Exclude<keyof BackoffCounts, 'date'>;
