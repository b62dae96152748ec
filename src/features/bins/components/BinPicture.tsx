import { View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, Path } from "react-native-svg";

const BODY_PATH = "M4.5 9h21L23 36.5q-.2 1.5-1.7 1.5H8.7q-1.5 0-1.7-1.5z";
const LID_PATH = "M2.5 9V7.5Q2.5 6 4 5.6 15 2 26 5.6q1.5.4 1.5 1.9V9z";

/** A decorative wheelie bin. The outline keeps a black or white one visible in both themes. */
export function BinPicture({
  colour,
  height,
}: {
  colour: string;
  height: number;
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={height * 0.75} height={height} viewBox="0 0 30 40">
        <Circle cx={6.5} cy={36} r={3.2} fill={colors.onSurfaceVariant} />
        <Circle cx={23.5} cy={36} r={3.2} fill={colors.onSurfaceVariant} />
        <Path
          d={BODY_PATH + LID_PATH}
          fill={colour}
          stroke={colors.onSurface}
          strokeOpacity={0.35}
          strokeWidth={0.7}
          strokeLinejoin="round"
        />
        <Path
          d="M4.5 9h21l-.25 2.8H4.75zM21 11.8h4.25L23 36.5q-.2 1.5-1.7 1.5h-1.8z"
          fill="#000000"
          fillOpacity={0.18}
        />
        <Path
          d="M9 15l1.2 18"
          stroke="#FFFFFF"
          strokeOpacity={0.35}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
