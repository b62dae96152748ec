import { useId } from "react";
import Svg, { Circle, Defs, G, Path } from "react-native-svg";

import { BRASS_METAL } from "../../../app/theme";
import { BrassGradient } from "./BrassGradient";
import { createTickPath } from "./dial/geometry";

const KNURL_PATH = createTickPath(64, 44.5, 49);
const SYMBOL_PATHS = {
  play: "M-8-13L14 0-8 13z",
  pause: "M-10-12h6v24h-6zM4-12h6v24h-6z",
  stop: "M-10-10h20v20h-20z",
  check: "M-14 1l2-2 8 8L13-10l2 2L-4 11z",
};

export type BrassSymbol = keyof typeof SYMBOL_PATHS;

/** A knurled brass push-button with an engraved symbol. */
export function BrassDisc({
  size,
  symbol,
}: {
  size: number;
  symbol: BrassSymbol;
}) {
  const id = useId();
  const { engraving, highlight, shade } = BRASS_METAL;
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Defs>
        <BrassGradient id={`${id}-convex`} />
        <BrassGradient id={`${id}-concave`} isConcave />
      </Defs>
      <Circle r={49} fill={`url(#${id}-convex)`} stroke={shade} />
      <Path
        d={KNURL_PATH}
        stroke={engraving}
        strokeOpacity={0.35}
        strokeWidth={1.3}
      />
      <Circle r={43} fill={`url(#${id}-concave)`} />
      <Circle r={40} fill={`url(#${id}-convex)`} />
      <G strokeWidth={2.5} strokeLinejoin="round">
        <Path
          d={SYMBOL_PATHS[symbol]}
          fill={highlight}
          stroke={highlight}
          transform="translate(0.5 1.2)"
        />
        <Path d={SYMBOL_PATHS[symbol]} fill={engraving} stroke={engraving} />
      </G>
    </Svg>
  );
}
