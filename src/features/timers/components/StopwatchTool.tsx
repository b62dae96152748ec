import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import { createIdleSession, MAX_LAP_COUNT } from "../../../models/TimerSession";
import { useSession } from "../hooks/useSession";
import { useToolsLayout } from "../hooks/useToolsLayout";
import { listLaps } from "../services/laps";
import { pauseSession, recordLap, runSession } from "../services/session";
import { LapColumnHeadings } from "./LapRow";
import { SessionControls } from "./SessionControls";
import { StopwatchDial } from "./StopwatchDial";
import { ToolLayout } from "./ToolLayout";

const PRIMARY_NAMES = {
  idle: "start",
  running: "stop",
  paused: "resume",
  finished: "start",
} as const;

export function StopwatchTool() {
  const { t } = useTranslation("timers");
  const { dialSize } = useToolsLayout();
  const { session, updateSession } = useSession("stopwatch");
  const laps = useMemo(() => listLaps(session.laps), [session.laps]);
  const isRunning = session.state === "running";
  const isLapLimitReached = laps.length >= MAX_LAP_COUNT;

  return (
    <ToolLayout
      instrument={<StopwatchDial session={session} size={dialSize} />}
      laps={laps}
    >
      <SessionControls
        left={{
          name: "reset",
          isDisabled: session.state !== "paused",
          onPress: () => updateSession(() => createIdleSession("stopwatch")),
        }}
        primary={{
          name: PRIMARY_NAMES[session.state],
          onPress: () => updateSession(isRunning ? pauseSession : runSession),
        }}
        right={{
          name: "lap",
          isDisabled: !isRunning || isLapLimitReached,
          onPress: () => updateSession(recordLap),
        }}
      />
      {isLapLimitReached && (
        <Banner
          icon="information-outline"
          message={t("stopwatch.limitReached", { limit: MAX_LAP_COUNT })}
        />
      )}
      {laps.length > 0 && <LapColumnHeadings />}
    </ToolLayout>
  );
}
