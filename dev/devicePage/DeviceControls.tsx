import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/core/time/constants";
import { DATABASE_KEY, DEVICE_KEY } from "../browser/storageKeys";
import { advanceTime, restartDevice, setSystemTime } from "../standIns/clock";
import type { Device, DeviceState } from "../standIns/device";

const PERMISSIONS = ["undetermined", "granted", "denied"];

const SELECTS: [keyof DeviceState, string, string[]][] = [
  ["platform", "Platform", ["ios", "android"]],
  [
    "storeOutcome",
    "Next purchase",
    ["success", "cancel", "pending", "offline"],
  ],
  ["purchase", "Store account", ["none", "pending", "owned", "refunded"]],
  ["promptAnswer", "Answer to prompts", ["granted", "denied"]],
  ["calendarPermission", "Calendar", PERMISSIONS],
  ["notificationPermission", "Notifications", PERMISSIONS],
  ["photoPermission", "Photos", PERMISSIONS],
  ["locale", "Locale", ["en-GB", "en-US"]],
  ["timeZone", "Time zone", Intl.supportedValuesOf("timeZone")],
];

const CHECKBOXES = [
  ["uses24HourClock", "24-hour clock"],
  ["isStorageFull", "Storage is full"],
  ["isSnapshotWriteFailing", "Snapshot writes fail"],
] as const;

const TIME_STEPS = {
  "+1 min": MINUTE_MS,
  "+1 hour": HOUR_MS,
  "+1 day": DAY_MS,
};

function eraseDevice() {
  localStorage.removeItem(DATABASE_KEY);
  localStorage.removeItem(DEVICE_KEY);
  location.reload();
}

export function DeviceControls({
  device,
  state,
}: {
  device: Device;
  state: DeviceState;
}) {
  return (
    <section aria-label="Controls" className="controls">
      <h1>Simulated phone</h1>
      {SELECTS.map(([field, label, options]) => (
        <label key={field}>
          {label}
          <select
            value={String(state[field])}
            onChange={({ target }) => device.update({ [field]: target.value })}
          >
            {[...new Set([...options, String(state[field])])].map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      {CHECKBOXES.map(([field, label]) => (
        <label key={field}>
          {label}
          <input
            type="checkbox"
            checked={state[field]}
            onChange={({ target }) =>
              device.update({ [field]: target.checked })
            }
          />
        </label>
      ))}
      <label>
        Set time (UTC)
        <input
          type="datetime-local"
          onChange={({ target }) =>
            target.value && setSystemTime(device, target.valueAsNumber)
          }
        />
      </label>
      <p>
        {Object.entries(TIME_STEPS).map(([label, durationMs]) => (
          <button key={label} onClick={() => advanceTime(device, durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => setSystemTime(device, Date.now())}>
          Real time
        </button>
        <button onClick={() => restartDevice(device)}>Restart phone</button>
        <button onClick={eraseDevice}>Erase phone</button>
      </p>
    </section>
  );
}
