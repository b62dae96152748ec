import Svg, { Path } from "react-native-svg";

import type { Tone } from "../../../components/AppText";
import { useToneColour } from "../../../components/AppText";
import type { Surface } from "../../../models/Surface";

function createRoundedRect(width: number, height: number): string {
  const [edgeWidth, edgeHeight] = [width - 6, height - 6];
  return `M${19 - width / 2} ${12 - height / 2}h${edgeWidth}q3 0 3 3v${edgeHeight}q0 3-3 3h${-edgeWidth}q-3 0-3-3v${-edgeHeight}q0-3 3-3z`;
}

const PATHS: Record<Surface, string> = {
  widget_s: createRoundedRect(11, 11),
  widget_m: createRoundedRect(22, 11),
  widget_l: createRoundedRect(19, 19),
  widget_xl: createRoundedRect(29, 16),
  lock: `${createRoundedRect(13, 22)}M13.5 7h5M14.5 10h3`,
  standby: `${createRoundedRect(24, 13)}M8 9h6v6H8zM18 9h6v6h-6zM16 18.5V22M12 22h8`,
  desk: `${createRoundedRect(24, 15)}M16 8v4.5h3.5M9 19.5l-1.5 2.5M23 19.5l1.5 2.5`,
};

export function SurfaceGlyph({
  surface,
  tone,
}: {
  surface: Surface;
  tone: Tone;
}) {
  return (
    <Svg width={32} height={24} viewBox="0 0 32 24">
      <Path
        d={PATHS[surface]}
        fill="none"
        stroke={useToneColour(tone)}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
