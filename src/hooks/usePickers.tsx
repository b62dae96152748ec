import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useTheme } from "react-native-paper";

import { hour24Atom } from "../atoms/preferenceAtoms";
import type { CalendarDate } from "../core/time/calendarDate";
import type { LocalDateTime, TimeOfDay } from "../core/time/zonedTime";
import { toInstantMs, toLocalDateTime } from "../core/time/zonedTime";
import { useServices } from "./useServices";

interface PickerOptions {
  mode: "date" | "time";
  value: CalendarDate & TimeOfDay;
  timeZone: string;
  onChange(value: LocalDateTime): void;
}

interface Picker {
  /** Render this anywhere in the screen. */
  picker: ReactElement;
  openPicker(): void;
}

function usePicker({ mode, value, timeZone, onChange }: PickerOptions): Picker {
  const { DatePicker } = useServices();
  const { dark } = useTheme();
  const hour24 = useAtomValue(hour24Atom);
  const [isVisible, setIsVisible] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  function confirmValue(valueMs: number) {
    setIsVisible(false);
    onChange(toLocalDateTime(valueMs, timeZone));
  }

  const picker = (
    <DatePicker
      isVisible={isVisible}
      mode={mode}
      valueMs={toInstantMs(value, timeZone)}
      timeZone={timeZone}
      hour24={hour24}
      isDarkTheme={dark}
      onConfirm={confirmValue}
      onCancel={() => setIsVisible(false)}
    />
  );
  return { picker, openPicker };
}

/** Uses noon in the phone's zone, so that the picker marks the right day as today. */
export function useDatePicker(
  date: CalendarDate,
  onChange: (date: CalendarDate) => void,
): Picker {
  const { clock } = useServices();
  return usePicker({
    mode: "date",
    value: { ...date, hour: 12, minute: 0 },
    timeZone: clock.getTimeZone(),
    onChange: ({ year, month, day }) => onChange({ year, month, day }),
  });
}

/** Uses an arbitrary day in UTC, where daylight saving skips no time. */
export function useTimePicker(
  { hour, minute }: TimeOfDay,
  onChange: (time: TimeOfDay) => void,
): Picker {
  return usePicker({
    mode: "time",
    value: { year: 2001, month: 1, day: 1, hour, minute },
    timeZone: "UTC",
    onChange: (time) => onChange({ hour: time.hour, minute: time.minute }),
  });
}
