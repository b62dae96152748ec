import { Circle, Path } from "react-native-svg";

import { LineDrawing } from "./LineDrawing";

export function MantelClockDrawing() {
  return (
    <LineDrawing>
      <Path d="M20 90v-6c20-1 25-12 28-32a32.4 32.4 0 0 1 64 0c3 20 8 31 28 32v6" />
      <Path d="M16 90h128v7H16zM28 97v5h12v-5M120 97v5h12v-5M4 102h152" />
      <Circle cx={80} cy={57} r={24} />
      <Path d="M80 57l-10-7M80 57l14-10" strokeWidth={2} />
      <Path d="M80 36v4M80 74v4M59 57h4M97 57h4" />
      <Path d="M12 109h136" opacity={0.35} />
    </LineDrawing>
  );
}
