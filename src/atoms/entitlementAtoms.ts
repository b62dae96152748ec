import { atom } from "jotai";

import { ENTITLEMENT_TABLE } from "../core/storage/entitlementTable";
import { readRecords } from "../core/storage/table";
import type { Entitlement } from "../models/Entitlement";
import { servicesAtom } from "./servicesAtom";
import { reportDamagedRowsAtom } from "./storageAtoms";

export const entitlementAtom = atom<Entitlement>({ pro: false });
export const isProAtom = atom((get) => get(entitlementAtom).pro);

export const loadEntitlementAtom = atom(null, async (get, set) => {
  const result = await readRecords(get(servicesAtom).sql, ENTITLEMENT_TABLE);
  set(reportDamagedRowsAtom, ENTITLEMENT_TABLE.name, result);
  set(entitlementAtom, result.records[0] ?? { pro: false });
});
