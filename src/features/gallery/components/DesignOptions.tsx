import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import { SegmentedRow } from "../../../components/SegmentedRow";
import { SwitchRow } from "../../../components/SwitchRow";
import type { Design } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";
import { CalendarNotice } from "../../calendar/components/CalendarNotice";
import { useCalendarAccess } from "../../calendar/hooks/useCalendarAccess";
import type { DesignDraft } from "../services/designDraft";
import { getRecordKind, getRecords } from "../services/designDraft";
import type { PreviewContext } from "../services/previewInput";
import { RECORD_ICONS, RECORD_ROUTES } from "../services/recordKinds";

interface DesignOptionsProps {
  design: Design;
  surface: Surface;
  context: PreviewContext;
  onChange(changes: Partial<DesignDraft>): void;
}

export function DesignOptions({
  design,
  surface,
  context: { draft, snapshot },
  onChange,
}: DesignOptionsProps) {
  const { t } = useTranslation("gallery");
  const navigation = useNavigation();
  const calendar = useCalendarAccess();
  const isCalendar = design.collection === "calendar";
  const eventsOption = surface === "lock" ? "showLockEvents" : "showEvents";
  const showsEvents = draft[eventsOption] && calendar.status === "on";
  const recordKind = getRecordKind(design);
  const record = getRecords(design, snapshot).find(
    ({ id }) => id === draft.recordId,
  );

  function changeShowEvents(isOn: boolean) {
    onChange({ [eventsOption]: isOn });
    if (isOn && calendar.status !== "on") {
      calendar.setEnabled(true);
    }
  }

  return (
    <>
      {isCalendar && <CalendarNotice />}
      <ListSection>
        {design.cityId && (
          <ListRow
            icon="city-variant-outline"
            title={t("city.title")}
            value={design.name}
            onPress={() =>
              navigation.navigate("CityPicker", { designId: design.id })
            }
          />
        )}
        {recordKind && record && (
          <ListRow
            icon={RECORD_ICONS[recordKind]}
            title={t(`records.${recordKind}.title`)}
            value={record.name}
            onPress={() =>
              navigation.navigate("RecordPicker", {
                designId: design.id,
                recordId: record.id,
              })
            }
          />
        )}
        {recordKind && !record && (
          <ListRow
            icon="plus"
            title={t(`records.${recordKind}.create`)}
            description={t("records.sampleNote")}
            onPress={() => navigation.navigate(RECORD_ROUTES[recordKind])}
          />
        )}
        {isCalendar && (
          <SwitchRow
            icon="calendar-blank-outline"
            title={t(`options.${eventsOption}`)}
            description={t(
              showsEvents
                ? `options.${eventsOption}Note`
                : "options.calendarOff",
            )}
            isOn={showsEvents}
            onChange={changeShowEvents}
          />
        )}
        {design.supportsSeconds && (
          <SwitchRow
            icon="timer-outline"
            title={t("options.seconds")}
            isOn={draft.showSeconds}
            onChange={(showSeconds) => onChange({ showSeconds })}
          />
        )}
        <SegmentedRow
          icon="clock-outline"
          label={t("options.hourFormat")}
          options={[
            { value: false, label: t("options.hour12") },
            { value: true, label: t("options.hour24") },
          ]}
          value={draft.hour24}
          onChange={(hour24) => onChange({ hour24 })}
        />
      </ListSection>
    </>
  );
}
