import { useSetAtom } from "jotai";

import { refreshSystemFormatAtom } from "../atoms/preferenceAtoms";
import { useClockEffect } from "./useClockEffect";

/** Follows the phone's locale and 12/24-hour setting. */
export function useSystemFormatSync(): void {
  useClockEffect(useSetAtom(refreshSystemFormatAtom));
}
