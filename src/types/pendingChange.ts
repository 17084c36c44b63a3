import * as z from 'zod';
import {idSchema, timestampSchema} from './fields';

/** A loosening change that strict mode has deferred. */
export const pendingChangeSchema = z.object({
  recordId: idSchema,
  appliesAt: timestampSchema,
});
export type PendingChange = z.infer<typeof pendingChangeSchema>;
