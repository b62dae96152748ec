import { createStore } from "jotai";

import { loadAppAtom } from "../../src/app/loadAppAtom";
import { providedServicesAtom } from "../../src/atoms/servicesAtom";

/** Returns a fresh store that has read `phone`'s data, as at launch. */
export async function createLoadedStore(phone) {
  const store = createStore();
  store.set(providedServicesAtom, phone.services);
  await store.set(loadAppAtom);
  return store;
}
