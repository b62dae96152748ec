import { useSetAtom } from "jotai";
import { useEffect } from "react";

import { refreshSystemFormatAtom } from "../atoms/preferenceAtoms";
import { useForegroundEffect } from "./useForegroundEffect";
import { useServices } from "./useServices";

/** Follows the phone's locale and 12/24-hour setting. */
export function useSystemFormatSync(): void {
  const { clock } = useServices();
  const refreshSystemFormat = useSetAtom(refreshSystemFormatAtom);
  useForegroundEffect(refreshSystemFormat);
  useEffect(
    () => clock.subscribe(refreshSystemFormat),
    [clock, refreshSystemFormat],
  );
}
