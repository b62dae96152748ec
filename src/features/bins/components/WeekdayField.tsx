import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius } from "../../../app/spacing";
import { localeAtom } from "../../../atoms/preferenceAtoms";
import { AppText } from "../../../components/AppText";
import { LabelledField } from "../../../components/LabelledField";
import { Touchable } from "../../../components/Touchable";
import { getWeekdayName } from "../../../core/time/formatting";
import { getFirstWeekday } from "../../../core/time/localeConventions";

/** The narrowest window in which seven full touch targets fit across a bin's card. */
const MIN_SINGLE_ROW_WIDTH = 375;

interface WeekdayFieldProps {
  /** ISO weekday: 1 is Monday. */
  value: number;
  onChange(weekday: number): void;
}

export function WeekdayField({ value, onChange }: WeekdayFieldProps) {
  const { t } = useTranslation("bins");
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isTwoRows = width < MIN_SINGLE_ROW_WIDTH * Math.max(1, fontScale);
  const firstWeekday = getFirstWeekday(useAtomValue(localeAtom));
  const weekdays = Array.from(
    { length: 7 },
    (_, index) => ((firstWeekday + index - 1) % 7) + 1,
  );
  return (
    <LabelledField label={t("editor.weekday")}>
      <View
        role="radiogroup"
        aria-label={t("editor.weekday")}
        style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
      >
        {weekdays.map((weekday) => (
          <Touchable
            key={weekday}
            role="radio"
            label={getWeekdayName(weekday)}
            aria-checked={weekday === value}
            onPress={() => onChange(weekday)}
            style={[
              styles.day,
              isTwoRows && styles.quarterDay,
              weekday === value && { backgroundColor: colors.inverseSurface },
            ]}
          >
            <AppText
              variant="labelMedium"
              tone={weekday === value ? "inverse" : "secondary"}
            >
              {getWeekdayName(weekday, "short")}
            </AppText>
          </Touchable>
        ))}
      </View>
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radius.control,
  },
  quarterDay: { flexGrow: 0, width: "25%", paddingHorizontal: 0 },
  day: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: radius.control,
  },
});
