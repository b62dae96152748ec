import { Path, Rect } from "react-native-svg";

import { LineDrawing } from "../../../components/LineDrawing";

export function HourglassDrawing() {
  return (
    <LineDrawing>
      <Rect x={48} y={8} width={64} height={7} rx={2} />
      <Rect x={48} y={103} width={64} height={7} rx={2} />
      <Path d="M53 15v88M107 15v88M22 110h116" />
      <Path d="M61 15c0 26 4 31 16.5 44C65 72 61 77 61 103M99 15c0 26-4 31-16.5 44C95 72 99 77 99 103" />
      <Path d="M67 37q13 5 26 0M72 45h16M77 51h6M65 102q9-4 15-14 6 10 15 14" />
      <Path d="M80 63v20" strokeDasharray="0.5 4" />
      <Path d="M128 30v10M123 35h10M31 58v7M27.5 61.5h7" />
    </LineDrawing>
  );
}
