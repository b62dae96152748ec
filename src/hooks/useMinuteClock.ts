import { atom, useAtomValue } from "jotai";
import { useCallback, useSyncExternalStore } from "react";

import { servicesAtom } from "../atoms/servicesAtom";
import type { ClockReading } from "../core/platform/createMinuteTicker";
import { createMinuteTicker } from "../core/platform/createMinuteTicker";
import { useIsScreenVisible } from "./useIsScreenVisible";

const minuteTickerAtom = atom((get) =>
  createMinuteTicker(get(servicesAtom).clock),
);

/** Re-renders on each minute boundary, and on a change of time or zone, while the screen is visible. */
export function useMinuteClock(): ClockReading {
  const ticker = useAtomValue(minuteTickerAtom);
  const isVisible = useIsScreenVisible();
  const subscribe = useCallback(
    (listener: () => void) =>
      isVisible ? ticker.subscribe(listener) : () => undefined,
    [isVisible, ticker],
  );
  return useSyncExternalStore(subscribe, ticker.getReading);
}
