import type * as Localize from "react-native-localize";

import type { Spec } from "../native/NativeClock";
import type { Clock } from "../types";

type LocaleSettings = Pick<
  typeof Localize,
  "getLocales" | "getTimeZone" | "uses24HourClock"
>;

export function createClock(
  systemClock: Spec,
  settings: LocaleSettings,
): Clock {
  return {
    getNowMs: () => Date.now(),
    getMonotonicMs: () => systemClock.getMonotonicMs(),
    getBootId: () => systemClock.getBootId(),
    getTimeZone: () => settings.getTimeZone(),
    getLocale: () => settings.getLocales()[0].languageTag,
    uses24HourClock: () => settings.uses24HourClock(),
    subscribe(listener) {
      const subscription = systemClock.onTimeChange(() => listener());
      return () => subscription.remove();
    },
  };
}
