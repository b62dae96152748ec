import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { hour24Atom, localeAtom } from "../../../atoms/preferenceAtoms";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { getBinCollections } from "../../../core/time/binCollections";
import type { CalendarDate } from "../../../core/time/calendarDate";
import { getWeekday, parseIsoDate } from "../../../core/time/calendarDate";
import {
  formatDate,
  formatTime,
  getWeekdayName,
} from "../../../core/time/formatting";
import { parseIsoTime } from "../../../core/time/timeOfDay";
import type { BinSchedule } from "../../../models/BinSchedule";
import { describeCollectionDay } from "../services/describeCollectionDay";
import { BinTags } from "./BinTags";
import { DateTile } from "./DateTile";

interface BinScheduleCardProps {
  schedule: BinSchedule;
  today: CalendarDate;
  onPress(): void;
}

export function BinScheduleCard({
  schedule,
  today,
  onPress,
}: BinScheduleCardProps) {
  const { t } = useTranslation("bins");
  const locale = useAtomValue(localeAtom);
  const hour24 = useAtomValue(hour24Atom);
  const [collection] = getBinCollections(schedule.bins, today, 1);
  const date = parseIsoDate(collection.date);
  const dayText = describeCollectionDay(date, today);
  const reminderText =
    schedule.reminderTime &&
    t("reminderAt", {
      time: formatTime(parseIsoTime(schedule.reminderTime), hour24),
    });
  const label = [
    schedule.name,
    dayText,
    formatDate(date, locale),
    ...collection.bins.map((bin) => bin.label),
    reminderText,
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Touchable label={label} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <DateTile date={date} />
          <View style={styles.text}>
            <AppText variant="titleLarge">{schedule.name}</AppText>
            <AppText variant="labelMedium" tone="accent">
              {`${dayText} · ${getWeekdayName(getWeekday(date))}`}
            </AppText>
          </View>
          <Icon name="chevron-right" size={20} />
        </View>
        <Divider />
        <BinTags bins={collection.bins} pictureHeight={36} />
        {reminderText !== null && (
          <View style={styles.reminder}>
            <Icon name="bell-outline" size={16} />
            <AppText variant="bodySmall" tone="secondary" style={styles.text}>
              {reminderText}
            </AppText>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  reminder: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
});
