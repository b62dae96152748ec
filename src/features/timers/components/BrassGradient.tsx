import { LinearGradient, Stop } from "react-native-svg";

import { BRASS_METAL } from "../../../app/theme";

const { highlight, light, middle, shade } = BRASS_METAL;

/** Polished brass lit from the top left. `isConcave` reverses the light, as on an inner bevel. */
export function BrassGradient({
  id,
  isConcave,
}: {
  id: string;
  isConcave?: boolean;
}) {
  const [start, end] = isConcave ? [1, 0] : [0, 1];
  return (
    <LinearGradient
      id={id}
      x1={0.2 + 0.6 * start}
      y1={start}
      x2={0.2 + 0.6 * end}
      y2={end}
    >
      <Stop offset={0} stopColor={highlight} />
      <Stop offset={0.3} stopColor={light} />
      <Stop offset={0.68} stopColor={middle} />
      <Stop offset={1} stopColor={shade} />
    </LinearGradient>
  );
}
