import * as z from 'zod';
import {createTextSchema, idSchema, timestampSchema} from './fields';
import {REPEATS} from './identifiers';
import {MAX_NOTE_LENGTH} from './inputLimits';

export const checkInSchema = z.object({
  id: idSchema,
  at: timestampSchema,
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  draftId: idSchema.nullable(),
  repeat: z.enum(REPEATS),
  done: z.boolean(),
});
export type CheckIn = z.infer<typeof checkInSchema>;
