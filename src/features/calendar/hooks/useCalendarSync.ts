import { useSetAtom } from "jotai";
import { useEffect } from "react";

import { refreshCalendarAtom } from "../../../atoms/calendarAtoms";
import { useForegroundEffect } from "../../../hooks/useForegroundEffect";
import { useServices } from "../../../hooks/useServices";

/** Picks up edited events and a revoked permission on foreground, and when the time or zone changes. */
export function useCalendarSync(): void {
  const { clock } = useServices();
  const refreshCalendar = useSetAtom(refreshCalendarAtom);
  useForegroundEffect(refreshCalendar);
  useEffect(() => clock.subscribe(refreshCalendar), [clock, refreshCalendar]);
}
