import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { localeAtom } from "../../../atoms/preferenceAtoms";
import { AppText } from "../../../components/AppText";
import { ListSection } from "../../../components/ListSection";
import { getBinCollections } from "../../../core/time/binCollections";
import type { CalendarDate } from "../../../core/time/calendarDate";
import { parseIsoDate } from "../../../core/time/calendarDate";
import { formatDate } from "../../../core/time/formatting";
import type { Bin } from "../../../models/BinSchedule";
import { describeCollectionDay } from "../services/describeCollectionDay";
import { BinTags } from "./BinTags";
import { DateTile } from "./DateTile";

const COLLECTION_COUNT = 4;

export function CollectionPreview({
  bins,
  today,
}: {
  bins: Bin[];
  today: CalendarDate;
}) {
  const { t } = useTranslation("bins");
  const locale = useAtomValue(localeAtom);
  const labelledBins = bins.map((bin, index) => ({
    ...bin,
    label: bin.label.trim() || t("editor.binNumber", { number: index + 1 }),
  }));

  return (
    <ListSection title={t("editor.preview")}>
      {getBinCollections(labelledBins, today, COLLECTION_COUNT).map(
        (collection) => {
          const date = parseIsoDate(collection.date);
          return (
            <View key={collection.date} accessible style={styles.row}>
              <DateTile date={date} />
              <View style={styles.text}>
                <AppText variant="bodySmall" tone="secondary">
                  {`${formatDate(date, locale)} · ${describeCollectionDay(date, today)}`}
                </AppText>
                <BinTags bins={collection.bins} pictureHeight={22} />
              </View>
            </View>
          );
        },
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
});
