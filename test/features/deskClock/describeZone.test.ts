import { formatTime } from "../../../src/core/time/formatting";
import { describeZone } from "../../../src/features/deskClock/services/describeZone";
import { compareZones } from "../../../src/features/deskClock/services/zoneComparison";

test.each([
  [
    "America/New_York",
    "Europe/London",
    "2027-03-20T12:00Z",
    "08:00",
    "4 h behind",
  ],
  [
    "America/New_York",
    "Europe/London",
    "2027-03-28T12:00Z",
    "08:00",
    "5 h behind",
  ],
  [
    "Asia/Kathmandu",
    "Europe/London",
    "2027-01-15T20:00Z",
    "01:45",
    "Tomorrow · 5 h 45 min ahead",
  ],
  [
    "America/Los_Angeles",
    "Europe/London",
    "2027-01-01T02:00Z",
    "18:00",
    "Yesterday · 8 h behind",
  ],
  ["Europe/Lisbon", "Europe/London", "2027-01-15T12:00Z", "12:00", "Same time"],
  [
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
    "2027-01-15T10:30Z",
    "00:30",
    "In two days · 25 h ahead",
  ],
])(
  "%s from %s at %s is %s, %s",
  (timeZone, phoneTimeZone, now, time, description) => {
    const comparison = compareZones(Date.parse(now), timeZone, phoneTimeZone);
    expect([
      formatTime(comparison.localDateTime, true),
      describeZone(comparison),
    ]).toEqual([time, description]);
  },
);
