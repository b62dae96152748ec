import type { Control } from "react-hook-form";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ListSection } from "../../../components/ListSection";
import { SwitchRow } from "../../../components/SwitchRow";
import { TimeRow } from "../../../components/TimeRow";
import type { BinSchedule } from "../../../models/BinSchedule";
import { DEFAULT_REMINDER_TIME } from "../../../models/BinSchedule";
import { AlertsOffBanner } from "../../alerts/components/AlertsOffBanner";
import { useRequestAlertPermission } from "../../alerts/hooks/useRequestAlertPermission";

export function ReminderSection({
  control,
}: {
  control: Control<BinSchedule>;
}) {
  const { t } = useTranslation("bins");
  const { field } = useController({ control, name: "reminderTime" });
  const requestPermission = useRequestAlertPermission();

  function toggleReminder(isOn: boolean) {
    field.onChange(isOn ? DEFAULT_REMINDER_TIME : null);
    if (isOn) {
      requestPermission();
    }
  }

  return (
    <>
      <ListSection>
        <SwitchRow
          icon="bell-outline"
          title={t("editor.reminder")}
          isOn={field.value !== null}
          onChange={toggleReminder}
        />
        {field.value !== null && (
          <TimeRow
            icon="clock-outline"
            title={t("editor.reminderTime")}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      </ListSection>
      {field.value !== null && <AlertsOffBanner feature="bins" />}
    </>
  );
}
