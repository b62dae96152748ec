import { Circle, Ellipse, G, Path } from "react-native-svg";

import { LineDrawing } from "../../../../components/LineDrawing";

export function GlobeDrawing() {
  return (
    <LineDrawing>
      <G transform="rotate(22 80 50)">
        <Circle cx={80} cy={50} r={35} />
        <Ellipse cx={80} cy={50} rx={17} ry={35} />
        <Path d="M80 4v92M45 50h70M51 31q29 8 58 0M51 69q29-8 58 0M80 8a42 42 0 0 1 0 84" />
      </G>
      <Path d="M80 92v11M62 110q4-7 18-7t18 7M36 110h88" />
    </LineDrawing>
  );
}
