import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, {
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { BRASS_METAL } from "../../../app/theme";
import { hour24Atom } from "../../../atoms/preferenceAtoms";
import { AppText } from "../../../components/AppText";
import { formatTime } from "../../../core/time/formatting";
import { toLocalDateTime } from "../../../core/time/zonedTime";
import { useServices } from "../../../hooks/useServices";
import type { TimerSession } from "../../../models/TimerSession";
import { useElapsedTime } from "../hooks/useElapsedTime";
import { describeDuration } from "../services/describeDuration";
import { formatDuration } from "../services/duration";
import { getRemainingMs, sampleClock } from "../services/session";
import { Dial } from "./dial/Dial";
import { DialHand } from "./dial/DialHand";
import { DIAL_VIEW_BOX, RING_RADIUS } from "./dial/geometry";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface CountdownDialProps {
  session: TimerSession;
  durationMs: number;
  size: number;
  heading: string;
  /** Replaces the end time under the readout, unless the session is paused. */
  caption?: string;
}

/** A dial whose ring unwinds as the session's time runs out. */
export function CountdownDial({
  session,
  durationMs,
  size,
  heading,
  caption,
}: CountdownDialProps) {
  const { t } = useTranslation("timers");
  const { colors } = useTheme();
  const { clock } = useServices();
  const hour24 = useAtomValue(hour24Atom);
  const { steppedMs, sweepMs } = useElapsedTime(session);
  const isFinished = session.state === "finished";
  const remainingTurn = useDerivedValue(() =>
    isFinished ? 1 : Math.max(0, 1 - sweepMs.value / durationMs),
  );
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - remainingTurn.value),
  }));

  function describeEnd() {
    const sample = sampleClock(clock);
    const endMs = sample.nowMs + getRemainingMs(session, sample);
    const end = toLocalDateTime(endMs, clock.getTimeZone());
    return t("endsAt", { time: formatTime(end, hour24) });
  }

  const ringColours = {
    idle: BRASS_METAL.middle,
    running: BRASS_METAL.middle,
    paused: colors.outline,
    finished: BRASS_METAL.jewel,
  };
  const remainingMs = Math.max(0, durationMs - steppedMs);
  const footer =
    session.state === "paused" ? t("paused") : (caption ?? describeEnd());
  const timeLeft = t("timeLeft", { duration: describeDuration(remainingMs) });
  return (
    <Dial
      size={size}
      scale="track"
      label={[heading, timeLeft, footer].join(", ")}
      heading={heading}
      readout={formatDuration(remainingMs)}
      footer={
        <AppText
          variant="bodySmall"
          tone="secondary"
          maxFontSizeMultiplier={1.2}
        >
          {footer}
        </AppText>
      }
    >
      <Svg
        width={size}
        height={size}
        viewBox={DIAL_VIEW_BOX}
        style={StyleSheet.absoluteFill}
      >
        <AnimatedCircle
          r={RING_RADIUS}
          fill="none"
          stroke={ringColours[session.state]}
          strokeWidth={7}
          strokeDasharray={[RING_LENGTH, RING_LENGTH]}
          transform="rotate(-90)"
          animatedProps={ringProps}
        />
      </Svg>
      <DialHand size={size} turn={remainingTurn}>
        <Circle
          cy={-RING_RADIUS}
          r={8.5}
          fill={BRASS_METAL.light}
          stroke={BRASS_METAL.shade}
        />
        <Circle
          cy={-RING_RADIUS}
          r={4.6}
          fill={BRASS_METAL.jewel}
          stroke={BRASS_METAL.engraving}
          strokeWidth={0.6}
        />
        <Circle
          cx={-1.4}
          cy={-RING_RADIUS - 1.6}
          r={1.3}
          fill={BRASS_METAL.highlight}
          fillOpacity={0.8}
        />
      </DialHand>
    </Dial>
  );
}
