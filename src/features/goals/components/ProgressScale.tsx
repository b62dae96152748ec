import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Path } from "react-native-svg";

const DIVISION_COUNT = 50;
const HEIGHT = 14;
const DIVISION_WIDTH = 6;

function createTickPath(fromIndex: number, toIndex: number): string {
  let path = "";
  for (let index = fromIndex; index <= toIndex; index += 1) {
    path += `M${index * DIVISION_WIDTH + 1} ${HEIGHT}v-${index % 5 === 0 ? 9 : 5}`;
  }
  return path;
}

/** A decorative ruler whose ticks are brass up to `progress`, from 0 to 1. */
export function ProgressScale({ progress }: { progress: number }) {
  const { colors } = useTheme();
  const markerIndex = Math.floor(progress * DIVISION_COUNT);
  return (
    <View aria-hidden style={styles.scale}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${DIVISION_COUNT * DIVISION_WIDTH + 2} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path
          d={createTickPath(markerIndex, DIVISION_COUNT)}
          stroke={colors.outline}
          strokeOpacity={0.35}
        />
        <Path d={createTickPath(0, markerIndex)} stroke={colors.primary} />
        <Path
          d={`M${markerIndex * DIVISION_WIDTH + 1} 0v${HEIGHT}`}
          stroke={colors.primary}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ scale: { height: HEIGHT } });
