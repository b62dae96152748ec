import * as z from "zod/mini";

export const entitlementSchema = z.object({
  pro: z.boolean(),
  transactionId: z.optional(z.string()),
  verifiedAt: z.optional(z.iso.datetime()),
  /** When the store first failed to list a purchase that is cached as owned. */
  notOwnedSince: z.optional(z.iso.datetime()),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
