import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import type { CalendarDate } from "../../../core/time/calendarDate";
import { getMonthName } from "../../../core/time/formatting";

/** A decorative calendar page. The enclosing row's label gives the date. */
export function DateTile({ date }: { date: CalendarDate }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          backgroundColor: colors.background,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      <AppText
        variant="labelSmall"
        tone="accent"
        maxFontSizeMultiplier={1.3}
        style={[
          styles.text,
          styles.month,
          { backgroundColor: colors.primaryContainer },
        ]}
      >
        {getMonthName(date.month, "short")}
      </AppText>
      <AppText
        variant="headlineSmall"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {date.day}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 52,
    borderWidth: 1,
    borderRadius: spacing.sm,
    overflow: "hidden",
  },
  text: { textAlign: "center", paddingVertical: 2 },
  month: { paddingVertical: 1 },
});
