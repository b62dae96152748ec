import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";
import { useDerivedValue } from "react-native-reanimated";
import { Circle, Path } from "react-native-svg";

import { BRASS_METAL } from "../../../app/theme";
import { MINUTE_MS } from "../../../core/time/constants";
import type { TimerSession } from "../../../models/TimerSession";
import { useElapsedTime } from "../hooks/useElapsedTime";
import { describeDuration } from "../services/describeDuration";
import { formatDuration } from "../services/duration";
import { Dial } from "./dial/Dial";
import { DialHand } from "./dial/DialHand";
import { Hundredths } from "./Hundredths";

export function StopwatchDial({
  session,
  size,
}: {
  session: TimerSession;
  size: number;
}) {
  const { t } = useTranslation("timers");
  const { colors } = useTheme();
  const { steppedMs, sweepMs } = useElapsedTime(session);
  const turn = useDerivedValue(() => (sweepMs.value % MINUTE_MS) / MINUTE_MS);
  const heading =
    session.laps.length > 0
      ? t("stopwatch.lapNumber", { number: session.laps.length + 1 })
      : t("stopwatch.elapsed");

  return (
    <Dial
      size={size}
      scale="seconds"
      label={`${t("kinds.stopwatch")}, ${describeDuration(steppedMs)}`}
      heading={heading}
      readout={formatDuration(steppedMs)}
      footer={<Hundredths elapsedMs={sweepMs} />}
    >
      <DialHand size={size} turn={turn}>
        <Path
          d="M0-131L2.4-96H-2.4z"
          fill={BRASS_METAL.jewel}
          stroke={colors.surface}
          strokeWidth={0.6}
        />
        <Circle
          cy={-92.5}
          r={6}
          fill={BRASS_METAL.light}
          stroke={BRASS_METAL.shade}
        />
        <Circle cy={-92.5} r={2.8} fill={BRASS_METAL.jewel} />
      </DialHand>
    </Dial>
  );
}
