import * as z from 'zod';
import {timestampSchema} from './fields';

export const entitlementSchema = z.object({
  pro: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: timestampSchema.nullable(),
  lastVerifiedAt: timestampSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;
