/** Converts a date picker's value to and from "YYYY-MM-DD" or "HH:mm". */
import type { DatePickerProps } from "../../src/core/platform/types";
import { formatIsoDate, parseIsoDate } from "../../src/core/time/calendarDate";
import { formatTime } from "../../src/core/time/formatting";
import { toInstantMs, toLocalDateTime } from "../../src/core/time/zonedTime";

export function formatPickerValue(props: DatePickerProps): string {
  const local = toLocalDateTime(props.valueMs, props.timeZone);
  return props.mode === "date" ? formatIsoDate(local) : formatTime(local, true);
}

export function parsePickerValue(props: DatePickerProps, text: string): number {
  const [hour, minute] = text.split(":").map(Number);
  return toInstantMs(
    {
      ...toLocalDateTime(props.valueMs, props.timeZone),
      ...(props.mode === "date" ? parseIsoDate(text) : { hour, minute }),
    },
    props.timeZone,
  );
}
