import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { binSchedulesAtom } from "../../../atoms/binScheduleAtoms";
import { RecordList } from "../../../components/RecordList";
import { toLocalDateTime } from "../../../core/time/zonedTime";
import { useMinuteClock } from "../../../hooks/useMinuteClock";
import { MAX_BIN_SCHEDULE_COUNT } from "../../../models/BinSchedule";
import { BinScheduleCard } from "./BinScheduleCard";
import { BinsDrawing } from "./BinsDrawing";

export function BinScheduleList() {
  const { t } = useTranslation("bins");
  const navigation = useNavigation();
  const schedules = useAtomValue(binSchedulesAtom);
  const { nowMs, timeZone } = useMinuteClock();
  const today = toLocalDateTime(nowMs, timeZone);

  return (
    <RecordList
      records={schedules}
      renderRecord={(schedule) => (
        <BinScheduleCard
          schedule={schedule}
          today={today}
          onPress={() =>
            navigation.navigate("BinScheduleEditor", {
              scheduleId: schedule.id,
            })
          }
        />
      )}
      empty={{
        drawing: <BinsDrawing />,
        title: t("empty.title"),
        message: t("empty.message"),
      }}
      designLink={{
        designId: "goal-bin-day",
        title: t("designLink.title"),
        description: t("designLink.description"),
      }}
      addLabel={t("add")}
      maxCount={MAX_BIN_SCHEDULE_COUNT}
      limitMessage={t("limitReached", { limit: MAX_BIN_SCHEDULE_COUNT })}
      onAdd={() => navigation.navigate("BinScheduleEditor")}
    />
  );
}
