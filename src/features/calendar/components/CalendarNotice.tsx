import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import {
  calendarStatusAtom,
  refreshCalendarAtom,
} from "../../../atoms/calendarAtoms";
import { Banner } from "../../../components/Banner";
import { useOpenSystemSettings } from "../../../hooks/useOpenSystemSettings";

/** Explains why events are missing although the user asked for them. */
export function CalendarNotice() {
  const { t } = useTranslation(["calendar", "common"]);
  const status = useAtomValue(calendarStatusAtom);
  const refreshCalendar = useSetAtom(refreshCalendarAtom);
  const openSystemSettings = useOpenSystemSettings();

  if (status === "on" || status === "off") {
    return null;
  }
  return (
    <Banner
      icon="calendar-remove-outline"
      message={t(status)}
      action={
        status === "failed"
          ? { label: t("common:retry"), onPress: refreshCalendar }
          : { label: t("common:openSettings"), onPress: openSystemSettings }
      }
    />
  );
}
