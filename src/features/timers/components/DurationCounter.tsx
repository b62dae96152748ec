import { useId } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from "react-native-svg";

import { BRASS_METAL, deskTheme } from "../../../app/theme";
import { FONT_FAMILIES } from "../../../app/typography";
import { describeDuration } from "../services/describeDuration";
import { splitDigits, toDurationMs } from "../services/duration";
import { BrassGradient } from "./BrassGradient";

const WIDTH = 340;
const HEIGHT = 96;
const DRUM_WIDTH = 42;
const WINDOW_TOP = 12;
const WINDOW_HEIGHT = 58;
const UNITS = ["hours", "minutes", "seconds"] as const;
const SCREW_POSITIONS = [12, WIDTH - 12].flatMap((x) =>
  [13, HEIGHT - 13].map((y) => ({ x, y })),
);

/** The keypad's digits on the drums of a brass counter. Drums that nothing has been typed on are dim. */
export function DurationCounter({
  digits,
  height,
}: {
  digits: string;
  height: number;
}) {
  const { t } = useTranslation("timers");
  const id = useId();
  const { engraving, highlight, shade } = BRASS_METAL;
  const paddedDigits = digits.padStart(6, "0");
  const duration = describeDuration(toDurationMs(splitDigits(digits)));

  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t("timer.length", { duration })}
    >
      <Svg width="100%" height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <BrassGradient id={`${id}-plate`} />
          <LinearGradient id={`${id}-drum`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={deskTheme.colors.background} />
            <Stop offset={0.42} stopColor={deskTheme.colors.outlineVariant} />
            <Stop offset={1} stopColor={deskTheme.colors.background} />
          </LinearGradient>
        </Defs>
        <Rect
          x={0.5}
          y={0.5}
          width={WIDTH - 1}
          height={HEIGHT - 1}
          rx={12}
          fill={`url(#${id}-plate)`}
          stroke={shade}
        />
        <Rect
          x={3.5}
          y={3.5}
          width={WIDTH - 7}
          height={HEIGHT - 7}
          rx={9}
          fill="none"
          stroke={highlight}
          strokeOpacity={0.6}
          strokeWidth={0.7}
        />
        {SCREW_POSITIONS.map(({ x, y }) => (
          <G
            key={`${x},${y}`}
            transform={`translate(${x} ${y}) rotate(${x + y})`}
            stroke={shade}
          >
            <Circle r={3.6} fill={`url(#${id}-plate)`} strokeWidth={0.7} />
            <Path d="M-3.4 0h6.8" stroke={engraving} strokeOpacity={0.7} />
          </G>
        ))}
        {UNITS.map((unit, unitIndex) => (
          <G
            key={unit}
            transform={`translate(${WIDTH / 2 + (unitIndex - 1) * 100} 0)`}
          >
            <Rect
              x={-DRUM_WIDTH - 2}
              y={WINDOW_TOP}
              width={2 * DRUM_WIDTH + 4}
              height={WINDOW_HEIGHT}
              rx={6}
              fill={`url(#${id}-drum)`}
              stroke={shade}
              strokeWidth={1.5}
            />
            <Path
              d={`M0 ${WINDOW_TOP + 1}v${WINDOW_HEIGHT - 2}`}
              stroke={deskTheme.colors.background}
              strokeWidth={1.5}
            />
            {[0, 1].map((drumIndex) => {
              const digitIndex = unitIndex * 2 + drumIndex;
              const isTyped = digitIndex >= 6 - digits.length;
              return (
                <Text
                  key={drumIndex}
                  x={(drumIndex - 0.5) * DRUM_WIDTH}
                  y={56}
                  textAnchor="middle"
                  fontFamily={FONT_FAMILIES.light}
                  fontSize={42}
                  fill={deskTheme.colors.onSurface}
                  fillOpacity={isTyped ? 1 : 0.4}
                >
                  {paddedDigits[digitIndex]}
                </Text>
              );
            })}
            <Text
              y={85}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.semiBold}
              fontSize={10}
              letterSpacing={1.4}
              fill={engraving}
            >
              {t(`timer.units.${unit}`).toUpperCase()}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}
