import { z } from 'zod/v3';
import { instantSchema } from './fields';

export const entitlementCacheSchema = z.object({
  status: z.enum(['trial', 'active', 'expired', 'unknown']),
  plan: z.enum(['monthly', 'annual', 'none']),
  expiresAt: instantSchema.nullable(),
  checkedAt: instantSchema,
});
export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

export type Entitlement = Omit<EntitlementCache, 'checkedAt'>;
export type Plan = Exclude<Entitlement['plan'], 'none'>;
