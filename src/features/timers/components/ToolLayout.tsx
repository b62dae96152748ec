import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../../app/spacing";
import { useContentPadding } from "../../../hooks/useContentPadding";
import { useToolsLayout } from "../hooks/useToolsLayout";
import type { Lap } from "../services/laps";
import { LapRow } from "./LapRow";

interface ToolLayoutProps {
  /** Comes first, or above the controls in a wide window. */
  header?: ReactNode;
  instrument: ReactNode;
  /** The controls, and the details beneath them. */
  children: ReactNode;
  /** Virtualised beneath everything else. A tool that passes this always does. */
  laps?: Lap[];
}

/** One scrolling column, or the instrument beside it in a wide window. */
export function ToolLayout({
  header,
  instrument,
  children,
  laps,
}: ToolLayoutProps) {
  const { isWide, isCompact, spareHeight } = useToolsLayout();
  const readingPadding = useContentPadding();
  const insets = useSafeAreaInsets();
  const gap = isCompact ? spacing.sm : spacing.page;
  const padding = {
    paddingHorizontal: isWide ? spacing.page : readingPadding.paddingHorizontal,
    paddingTop: gap + spareHeight / 2,
    paddingBottom: spacing.sm + (isWide ? insets.bottom + spareHeight / 2 : 0),
  };
  const column = (
    <View style={{ gap }}>
      {header}
      {!isWide && instrument}
      {children}
    </View>
  );

  return (
    <View style={styles.columns}>
      {isWide && (
        <ScrollView
          style={styles.column}
          contentContainerStyle={[styles.centred, padding]}
        >
          {instrument}
        </ScrollView>
      )}
      <View style={styles.column}>
        {laps ? (
          <FlashList
            data={laps}
            keyExtractor={({ lapNumber }) => String(lapNumber)}
            renderItem={({ item }) => <LapRow lap={item} />}
            ListHeaderComponent={column}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={padding}
          />
        ) : (
          <ScrollView
            contentContainerStyle={[isWide && styles.centred, padding]}
          >
            {column}
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  column: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: "center" },
});
