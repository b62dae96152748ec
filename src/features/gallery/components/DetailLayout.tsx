import type { PropsWithChildren, ReactElement } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_READING_WIDTH, spacing } from "../../../app/spacing";
import type { Size } from "../../../faces/scene";
import { useContentWidth } from "../../../hooks/useContentWidth";
import { STAGE_CONTROLS_HEIGHT } from "./PreviewStage";

const MIN_TWO_COLUMN_WIDTH = 560;
const MIN_STAGE_WIDTH = 320;
const MAX_SIDE_PANEL_WIDTH = 400;

interface DetailLayoutProps extends PropsWithChildren {
  header: ReactElement;
  actions: ReactElement;
  renderStage(carouselSize: Size): ReactElement;
}

/** Puts the stage above the options in portrait, and beside them in landscape. */
export function DetailLayout({
  header,
  actions,
  renderStage,
  children,
}: DetailLayoutProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const width = useContentWidth();
  const height = useWindowDimensions().height - insets.top - insets.bottom;
  const options = <View style={styles.options}>{children}</View>;

  if (width > height && width >= MIN_TWO_COLUMN_WIDTH) {
    const panelWidth = Math.min(
      MAX_SIDE_PANEL_WIDTH,
      width - MIN_STAGE_WIDTH,
      width / 2,
    );
    return (
      <View style={styles.columns}>
        <View style={{ width: panelWidth }}>
          {header}
          <ScrollView>{options}</ScrollView>
          {actions}
        </View>
        <ScrollView style={{ backgroundColor: colors.surfaceVariant }}>
          {renderStage({
            width: width - panelWidth,
            height: height - STAGE_CONTROLS_HEIGHT,
          })}
        </ScrollView>
      </View>
    );
  }
  return (
    <>
      {header}
      <ScrollView>
        {renderStage({
          width,
          height: Math.min(
            width,
            height * (width > MAX_READING_WIDTH ? 0.46 : 0.4),
          ),
        })}
        {options}
      </ScrollView>
      {actions}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  options: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_READING_WIDTH + 2 * spacing.page,
    gap: spacing.md,
    padding: spacing.page,
  },
});
