import { Circle, Path } from "react-native-svg";

import { LineDrawing } from "../../../components/LineDrawing";

export function BinsDrawing() {
  return (
    <LineDrawing>
      <Path d="M28 44v-4q25-9 50 0v4zM32 44l5 56M74 44l-5 56M44 107h18M45 56l2 36M53 56v36M61 56l-2 36" />
      <Circle cx={39} cy={105} r={5} />
      <Circle cx={67} cy={105} r={5} />
      <Path d="M88 62v-3q21-8 42 0v3zM91 62l4 40M127 62l-4 40M101 108h16M103 88q-2-14 13-14 1 15-13 14zM100 92l10-12" />
      <Circle cx={97} cy={106} r={4} />
      <Circle cx={121} cy={106} r={4} />
      <Path d="M14 110h132M124 14a12 12 0 1 0 12 16 10 10 0 0 1-12-16zM96 22v7M92.5 25.5h7" />
    </LineDrawing>
  );
}
