import { useMemo } from "react";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import type { DatePickerProps } from "../types";

export function PhoneDatePicker({
  isVisible,
  mode,
  valueMs,
  timeZone,
  hour24,
  isDarkTheme,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const date = useMemo(() => new Date(valueMs), [valueMs]);
  // iOS ignores is24Hour and takes the hour cycle from the locale.
  const timeLocale = hour24 ? "en-GB" : "en-US";

  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={mode}
      date={date}
      timeZoneName={timeZone}
      is24Hour={hour24}
      locale={mode === "time" ? timeLocale : undefined}
      isDarkModeEnabled={isDarkTheme}
      themeVariant={isDarkTheme ? "dark" : "light"}
      onConfirm={(value) => onConfirm(value.getTime())}
      onCancel={() => onCancel()}
    />
  );
}
