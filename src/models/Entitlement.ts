import * as v from "valibot";

import { instantSchema } from "./dateSchemas";

export const entitlementSchema = v.object({
  pro: v.boolean(),
  transactionId: v.optional(v.string()),
  verifiedAt: v.optional(instantSchema),
  /** When the store first failed to list a purchase that is cached as owned. */
  notOwnedSince: v.optional(instantSchema),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
