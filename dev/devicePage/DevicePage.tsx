import { useEffect, useState, useSyncExternalStore } from "react";

import { formatDate, getTimeParts } from "../../src/core/time/formatting";
import { toLocalDateTime } from "../../src/core/time/zonedTime";
import type { Device } from "../standIns/device";
import { DeviceControls } from "./DeviceControls";
import { TimelineWidget } from "./TimelineWidget";

const REFRESH_INTERVAL_MS = 250;
const CIRCULAR_SIZE = { width: 76, height: 76 };

export function DevicePage({ device }: { device: Device }) {
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const [realNowMs, setRealNowMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(
      () => setRealNowMs(Date.now()),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  const nowMs = realNowMs + state.clockOffsetMs;
  const local = toLocalDateTime(nowMs, state.timeZone);
  const { hours, minutes } = getTimeParts(local, state.uses24HourClock);
  const widgetProps = {
    snapshotJson: state.snapshotJson,
    timeZone: state.timeZone,
    nowMs,
  };
  const alerts = Object.entries(state.notifications).filter(
    ([, { fireAt }]) => fireAt <= nowMs,
  );

  return (
    <main>
      <section aria-label="Home screen" className="phone home">
        <TimelineWidget surface="widget_m" {...widgetProps} />
        <TimelineWidget surface="widget_s" {...widgetProps} />
        <a href="/" target="mantel" className="app-link">
          Open Mantel
        </a>
        <TimelineWidget surface="widget_l" {...widgetProps} />
      </section>
      <section aria-label="Lock screen" className="phone lock">
        <p className="system-date">{formatDate(local, state.locale)}</p>
        <p className="system-time">
          {hours}:{minutes}
        </p>
        <TimelineWidget surface="lock" {...widgetProps} />
        <TimelineWidget surface="lock" size={CIRCULAR_SIZE} {...widgetProps} />
        {alerts.slice(-4).map(([id, { title, body }]) => (
          <p key={id} role="status" className="notification">
            <b>{title}</b>
            {body}
          </p>
        ))}
      </section>
      <DeviceControls device={device} state={state} />
      <section aria-label="Tablet" className="panel home">
        <TimelineWidget surface="widget_xl" {...widgetProps} />
      </section>
      <section aria-label="Standby" className="panel">
        <TimelineWidget surface="standby" {...widgetProps} />
      </section>
    </main>
  );
}
