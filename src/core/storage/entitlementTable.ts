import type { Entitlement } from "../../models/Entitlement";
import { entitlementSchema } from "../../models/Entitlement";
import type { Table } from "./table";

export const ENTITLEMENT_TABLE: Table<Entitlement> = {
  name: "entitlement",
  schema: entitlementSchema,
  singletonId: "pro",
  optionalFields: ["transactionId", "verifiedAt", "notOwnedSince"],
  fields: {
    pro: "boolean",
    transactionId: "text",
    verifiedAt: "text",
    notOwnedSince: "text",
  },
};
