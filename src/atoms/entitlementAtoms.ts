import { atom } from "jotai";

import { ENTITLEMENT_TABLE } from "../core/storage/entitlementTable";
import type { Entitlement } from "../models/Entitlement";
import { loadRecords } from "./storageAtoms";

export const entitlementAtom = atom<Entitlement>({ pro: false });
export const isProAtom = atom((get) => get(entitlementAtom).pro);

export const loadEntitlementAtom = atom(null, async (get, set) => {
  const records = await loadRecords(get, set, ENTITLEMENT_TABLE);
  set(entitlementAtom, records[0] ?? { pro: false });
});
