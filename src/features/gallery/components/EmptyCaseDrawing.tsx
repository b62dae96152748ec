import { Circle, Path } from "react-native-svg";

import { LineDrawing } from "../../../components/LineDrawing";

/** A glass dome with nothing under it. */
export function EmptyCaseDrawing() {
  return (
    <LineDrawing>
      <Circle cx={80} cy={13} r={4} />
      <Path d="M48 94V49a32 32 0 0 1 64 0v45" />
      <Path d="M56 62V49a24 24 0 0 1 12-21M56 68v4" opacity={0.5} />
      <Path d="M42 94h76v5H42zM37 99h86v6H37zM8 105h144" />
      <Path d="M70 94l3-7h14l3 7" />
      <Circle cx={82} cy={66} r={15} strokeDasharray="1 5" />
    </LineDrawing>
  );
}
