import { memo, useId } from "react";
import { useTheme } from "react-native-paper";
import Svg, {
  Circle,
  Defs,
  G,
  Path,
  RadialGradient,
  Stop,
  Text,
} from "react-native-svg";

import { BRASS_METAL } from "../../../../app/theme";
import { FONT_FAMILIES } from "../../../../app/typography";
import { BrassGradient } from "../BrassGradient";
import {
  createGuillochePath,
  createTickPath,
  DIAL_VIEW_BOX,
  getDialPoint,
  RING_RADIUS,
} from "./geometry";

const PLATE_RADIUS = 135;
const KNURL_PATH = createTickPath(180, 145, 149);
const FINE_TICK_PATH = createTickPath(240, 126.5, 129);
const MINOR_TICK_PATH = createTickPath(60, 123, 129);
const MAJOR_TICK_PATH = createTickPath(12, 119.5, 129);
const GUILLOCHE_PATH = createGuillochePath(96, 87, 98);
const NUMERALS = Array.from({ length: 12 }, (_, index) => ({
  value: (index + 1) * 5,
  ...getDialPoint((index + 1) / 12, RING_RADIUS),
}));

interface DialFaceProps {
  size: number;
  /** "seconds" has numerals for a sweep hand. "track" has a groove for the progress ring. */
  scale: "seconds" | "track";
}

/** The static part of a dial: a knurled brass bezel around an engraved plate. */
export const DialFace = memo(function DialFace({ size, scale }: DialFaceProps) {
  const { colors, dark } = useTheme();
  const id = useId();
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      <Defs>
        <BrassGradient id={`${id}-bezel`} />
        <BrassGradient id={`${id}-bevel`} isConcave />
        <RadialGradient id={`${id}-shadow`} cx={0.5} cy={0.515} r={0.52}>
          <Stop offset={0.88} stopColor="#000000" stopOpacity={0} />
          <Stop
            offset={1}
            stopColor="#000000"
            stopOpacity={dark ? 0.75 : 0.24}
          />
        </RadialGradient>
      </Defs>
      <Circle
        r={149}
        fill={`url(#${id}-bezel)`}
        stroke={BRASS_METAL.shade}
        strokeWidth={0.6}
      />
      <Path
        d={KNURL_PATH}
        stroke={BRASS_METAL.engraving}
        strokeOpacity={0.38}
        strokeWidth={1.1}
      />
      <Circle
        r={144.6}
        fill="none"
        stroke={BRASS_METAL.highlight}
        strokeOpacity={0.7}
        strokeWidth={0.6}
      />
      <Circle r={139} fill={`url(#${id}-bevel)`} />
      <Circle r={PLATE_RADIUS} fill={colors.surface} />
      <Circle r={PLATE_RADIUS} fill={`url(#${id}-shadow)`} />
      <G fill="none" stroke={colors.primary}>
        <Path d={GUILLOCHE_PATH} strokeOpacity={0.3} strokeWidth={0.45} />
        <Circle r={98} strokeOpacity={0.4} strokeWidth={0.5} />
        <Circle r={87} strokeOpacity={0.4} strokeWidth={0.5} />
        <Path
          d={FINE_TICK_PATH}
          stroke={colors.onSurfaceVariant}
          strokeWidth={0.4}
        />
        <Path d={MINOR_TICK_PATH} stroke={colors.onSurface} strokeWidth={0.7} />
        <Path d={MAJOR_TICK_PATH} strokeWidth={2.2} />
      </G>
      {scale === "track" ? (
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={colors.outlineVariant}
          strokeOpacity={0.7}
          strokeWidth={7}
        />
      ) : (
        NUMERALS.map(({ value, x, y }) => (
          <Text
            key={value}
            x={x}
            y={y + 4}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.serif}
            fontSize={11}
            fill={colors.onSurface}
          >
            {value}
          </Text>
        ))
      )}
    </Svg>
  );
});
