import * as z from 'zod';
import {idSchema, platformIdSchema} from './fields';

/** A creator whose page opens in one tap under Following. */
export const pinSchema = z.object({
  platformId: platformIdSchema,
  handle: idSchema,
});
export type Pin = z.infer<typeof pinSchema>;
