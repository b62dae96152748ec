import { useAtomValue } from "jotai";
import { useState } from "react";

import { deskSettingsAtom } from "../../../atoms/deskSettingsAtoms";
import type { ClockReading } from "../../../core/platform/createMinuteTicker";
import { toLocalDateTime } from "../../../core/time/zonedTime";
import { isInNightWindow } from "../services/nightWindow";
import { useUpdateDeskSettings } from "./useUpdateDeskSettings";

export interface NightMode {
  isDimmed: boolean;
  isRed: boolean;
  dimLevel: number;
  toggleDimming(): void;
  toggleRedMode(): void;
  /** Also turns dimming on, so the level can be judged. */
  setDimLevel(dimLevel: number): void;
}

interface Overrides {
  /** The side of the night window on which the choices were made. */
  isNight: boolean;
  isDimmed?: boolean;
  isAutoRedSuppressed?: boolean;
}

/** Follows the night window. A choice made by hand overrides it until the window next starts or ends. */
export function useNightMode({ nowMs, timeZone }: ClockReading): NightMode {
  const settings = useAtomValue(deskSettingsAtom);
  const updateSettings = useUpdateDeskSettings();
  const isNight = isInNightWindow(settings, toLocalDateTime(nowMs, timeZone));
  const [overrides, setOverrides] = useState<Overrides>({ isNight });
  if (overrides.isNight !== isNight) {
    setOverrides({ isNight });
  }

  const isDimmed = overrides.isDimmed ?? (isNight && settings.autoNight);
  const isAutoRed = isNight && settings.autoRedMode;
  const isRed =
    settings.redMode || (isAutoRed && !overrides.isAutoRedSuppressed);

  return {
    isDimmed,
    isRed,
    dimLevel: settings.dimLevel,
    toggleDimming: () => setOverrides({ ...overrides, isDimmed: !isDimmed }),
    toggleRedMode() {
      setOverrides({ ...overrides, isAutoRedSuppressed: isRed });
      updateSettings({ redMode: !isRed && !isAutoRed });
    },
    setDimLevel(dimLevel) {
      setOverrides({ ...overrides, isDimmed: true });
      updateSettings({ dimLevel });
    },
  };
}
