import { useAtomValue } from "jotai";

import { servicesAtom } from "../atoms/servicesAtom";
import type { Services } from "../core/platform/types";

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
