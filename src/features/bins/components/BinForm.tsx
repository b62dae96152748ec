import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { FormTextField } from "../../../components/FormTextField";
import { IconButton } from "../../../components/IconButton";
import { LabelledField } from "../../../components/LabelledField";
import { DateField } from "../../../components/PickerFields";
import { Stepper } from "../../../components/Stepper";
import type { CalendarDate } from "../../../core/time/calendarDate";
import { parseIsoDate } from "../../../core/time/calendarDate";
import type { Bin, BinSchedule } from "../../../models/BinSchedule";
import { MAX_BIN_LABEL_LENGTH } from "../../../models/BinSchedule";
import { EVERY_WEEKS_RANGE } from "../../../models/WidgetSnapshot";
import { getBinDay, moveToWeekday } from "../services/binDrafts";
import { BinPicture } from "./BinPicture";
import { ColourField } from "./ColourField";
import { WeekdayField } from "./WeekdayField";

interface BinFormProps {
  form: UseFormReturn<BinSchedule>;
  bin: Bin;
  index: number;
  today: CalendarDate;
  onRemove(): void;
}

export function BinForm({ form, bin, index, today, onRemove }: BinFormProps) {
  const { t } = useTranslation("bins");
  const number = index + 1;

  function changeBin(changes: Partial<Bin>) {
    form.setValue(
      `bins.${index}`,
      { ...bin, ...changes },
      { shouldDirty: true },
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <BinPicture colour={bin.colour} height={40} />
        <AppText role="heading" variant="titleLarge" style={styles.title}>
          {t("editor.binNumber", { number })}
        </AppText>
        <IconButton
          label={t("editor.removeBin", { number })}
          icon="close"
          tone="secondary"
          onPress={onRemove}
        />
      </View>
      <FormTextField
        control={form.control}
        name={`bins.${index}.label`}
        label={t("editor.label")}
        placeholder={t("editor.labelPlaceholder")}
        messages={{
          required: t("errors.labelRequired"),
          tooLong: t("errors.labelTooLong", { limit: MAX_BIN_LABEL_LENGTH }),
        }}
      />
      <ColourField
        value={bin.colour}
        onChange={(colour) => changeBin({ colour })}
      />
      <WeekdayField
        value={bin.weekday}
        onChange={(weekday) =>
          changeBin(moveToWeekday(bin.firstDate, weekday, today))
        }
      />
      <LabelledField label={t("editor.interval")}>
        <Stepper
          value={bin.everyWeeks}
          range={EVERY_WEEKS_RANGE}
          decreaseLabel={t("editor.fewerWeeks")}
          increaseLabel={t("editor.moreWeeks")}
          onChange={(everyWeeks) => changeBin({ everyWeeks })}
        >
          <AppText aria-live="polite" style={styles.interval}>
            {t("editor.everyWeeks", { count: bin.everyWeeks })}
          </AppText>
        </Stepper>
      </LabelledField>
      <DateField
        label={t("editor.firstDate")}
        value={parseIsoDate(bin.firstDate)}
        onChange={(date) => changeBin(getBinDay(date))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.page },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginRight: -spacing.sm,
  },
  interval: { textAlign: "center" },
  title: { flex: 1 },
});
