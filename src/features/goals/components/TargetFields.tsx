import type { Control } from "react-hook-form";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { FieldError } from "../../../components/FieldError";
import { DateField, TimeField } from "../../../components/PickerFields";
import type { LocalDateTime } from "../../../core/time/zonedTime";
import { toInstantMs, toLocalDateTime } from "../../../core/time/zonedTime";
import type { Goal } from "../../../models/Goal";

interface TargetFieldsProps {
  control: Control<Goal>;
  timeZone: string;
}

export function TargetFields({ control, timeZone }: TargetFieldsProps) {
  const { t } = useTranslation("goals");
  const { field, fieldState } = useController({ control, name: "targetAt" });
  const target = toLocalDateTime(Date.parse(field.value), timeZone);

  function changeTarget(changes: Partial<LocalDateTime>) {
    const targetMs = toInstantMs({ ...target, ...changes }, timeZone);
    field.onChange(new Date(targetMs).toISOString());
  }

  const pickerProps = {
    value: target,
    hasError: fieldState.invalid,
    onChange: changeTarget,
  };
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <DateField
          {...pickerProps}
          label={t("editor.date")}
          style={styles.date}
        />
        <TimeField
          {...pickerProps}
          label={t("editor.time")}
          style={styles.time}
        />
      </View>
      <FieldError message={fieldState.error && t("errors.notInFuture")} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  date: { flexGrow: 2, flexShrink: 1 },
  time: { flexGrow: 1 },
});
