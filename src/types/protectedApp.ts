import * as z from 'zod';
import {dailyLimitSchema, idSchema, timestampSchema} from './fields';

export const protectedAppSchema = z.object({
  packageName: idSchema,
  label: z.string(),
  enabled: z.boolean(),
  graceUntil: timestampSchema.nullable(),
  /** Unused when the app belongs to a platform: it then shares that limit. */
  dailyLimitMin: dailyLimitSchema,
});
export type ProtectedApp = z.infer<typeof protectedAppSchema>;
