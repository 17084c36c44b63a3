import * as z from 'zod';
import {createTextSchema, idSchema, timestampSchema} from './fields';
import {REPEATS} from './identifiers';
import {MAX_NOTE_LENGTH} from './inputLimits';

export const checkInSchema = z.object({
  id: idSchema,
  /** The first occurrence. Repeats keep its local wall time. */
  at: timestampSchema,
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  draftId: idSchema.nullable(),
  repeat: z.enum(REPEATS),
  /** Always false for a repeating check-in, which uses `doneThrough`. */
  done: z.boolean(),
  /** The occurrences of a repeating check-in up to this instant are done. */
  doneThrough: timestampSchema.optional(),
});
export type CheckIn = z.infer<typeof checkInSchema>;
