import { atom } from "jotai";

import type { Services } from "../core/platform/types";

export const providedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom((get) => {
  const services = get(providedServicesAtom);
  if (!services) {
    throw new Error(
      "servicesAtom was read before providedServicesAtom was set",
    );
  }
  return services;
});
