import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { goalsAtom } from "../../../atoms/goalAtoms";
import { RecordList } from "../../../components/RecordList";
import { useMinuteClock } from "../../../hooks/useMinuteClock";
import { MAX_GOAL_COUNT } from "../../../models/Goal";
import { sortGoals } from "../services/sortGoals";
import { GoalCard } from "./GoalCard";
import { HourglassDrawing } from "./HourglassDrawing";

export function GoalList() {
  const { t } = useTranslation("goals");
  const navigation = useNavigation();
  const goals = useAtomValue(goalsAtom);
  const reading = useMinuteClock();
  const sortedGoals = useMemo(
    () => sortGoals(goals, reading.nowMs, reading.timeZone),
    [goals, reading],
  );

  return (
    <RecordList
      records={sortedGoals}
      renderRecord={(goal) => (
        <GoalCard
          goal={goal}
          reading={reading}
          onPress={() => navigation.navigate("GoalEditor", { goalId: goal.id })}
        />
      )}
      empty={{
        drawing: <HourglassDrawing />,
        title: t("empty.title"),
        message: t("empty.message"),
      }}
      designLink={{
        designId: "goal-days-to-go",
        title: t("designLink.title"),
        description: t("designLink.description"),
      }}
      addLabel={t("add")}
      maxCount={MAX_GOAL_COUNT}
      limitMessage={t("limitReached", { limit: MAX_GOAL_COUNT })}
      onAdd={() => navigation.navigate("GoalEditor")}
    />
  );
}
