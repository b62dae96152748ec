import { useEffect } from "react";

import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import { useServices } from "../../../hooks/useServices";

/**
 * Keeps the screen awake, hides the system bars and applies `brightness`, where null is the system's own.
 * Restores all three when the screen closes or the app goes to the background.
 */
export function useDeskDisplay(brightness: number | null): void {
  const { display } = useServices();
  const isVisible = useIsScreenVisible();
  const isDimming = isVisible && brightness !== null;

  useEffect(() => {
    if (isVisible) {
      display.setKeepAwake(true);
      display.setSystemBarsHidden(true);
      return () => {
        display.setKeepAwake(false);
        display.setSystemBarsHidden(false);
      };
    }
  }, [display, isVisible]);

  useEffect(() => {
    if (isDimming) {
      display.setBrightness(brightness);
    }
  }, [brightness, display, isDimming]);

  // Separate from the effect above, which would restore full brightness between two dim levels.
  useEffect(() => {
    if (isDimming) {
      return () => display.restoreBrightness();
    }
  }, [display, isDimming]);
}
