import * as z from 'zod';
import {
  createTextSchema,
  idSchema,
  platformIdSchema,
  timestampSchema,
} from './fields';
import {MAX_DRAFT_LENGTH} from './inputLimits';

export const draftSchema = z.object({
  id: idSchema,
  platformId: platformIdSchema.nullable(),
  text: createTextSchema(MAX_DRAFT_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Draft = z.infer<typeof draftSchema>;
