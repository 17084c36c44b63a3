import * as z from 'zod';
import {
  createTextSchema,
  idSchema,
  platformIdSchema,
  timestampSchema,
} from './fields';
import {MAX_LABEL_LENGTH} from './inputLimits';

export const profileSchema = z.object({
  id: idSchema,
  platformId: platformIdSchema,
  label: createTextSchema(MAX_LABEL_LENGTH),
  containerId: idSchema,
  /** False after Sign out. */
  signedIn: z.boolean(),
  /** The user's own handle, for start URLs that contain it. */
  handle: z.string().nullable(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

/** The container of a platform's sessions that have no profile. */
export const guestContainerSchema = z.object({
  platformId: platformIdSchema,
  containerId: idSchema,
  lastUsedAt: timestampSchema,
});
export type GuestContainer = z.infer<typeof guestContainerSchema>;
