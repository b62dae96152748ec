import { useEffect } from "react";

import { useForegroundEffect } from "./useForegroundEffect";
import { useServices } from "./useServices";

/** Calls `listener` on foreground and on a change of the system time or zone, but not at launch. */
export function useClockEffect(listener: () => void): void {
  const { clock } = useServices();
  useForegroundEffect(listener);
  useEffect(() => clock.subscribe(listener), [clock, listener]);
}
