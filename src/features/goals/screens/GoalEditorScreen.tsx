import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

import {
  deleteGoalAtom,
  goalsAtom,
  saveGoalAtom,
} from "../../../atoms/goalAtoms";
import { DeleteButton } from "../../../components/DeleteButton";
import { FormTextField } from "../../../components/FormTextField";
import { LabelledField } from "../../../components/LabelledField";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { showProblem } from "../../../components/toasts";
import type { ClockReading } from "../../../core/platform/createMinuteTicker";
import { DAY_MS, HOUR_MS } from "../../../core/time/constants";
import { getCountdown } from "../../../core/time/countdown";
import { toInstantMs, toLocalDateTime } from "../../../core/time/zonedTime";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useMinuteClock } from "../../../hooks/useMinuteClock";
import { useServices } from "../../../hooks/useServices";
import type { Goal } from "../../../models/Goal";
import {
  createNewGoalSchema,
  goalSchema,
  MAX_GOAL_COUNT,
  MAX_GOAL_TITLE_LENGTH,
} from "../../../models/Goal";
import { REPEATS } from "../../../models/WidgetSnapshot";
import type { RootScreenProps } from "../../../navigation/routes";
import { GoalCard } from "../components/GoalCard";
import { TargetFields } from "../components/TargetFields";

/** The target starts at the next full hour, tomorrow. */
function createDraftGoal({ nowMs, timeZone }: ClockReading): Goal {
  const target = toLocalDateTime(nowMs + DAY_MS + HOUR_MS, timeZone);
  const targetMs = toInstantMs({ ...target, minute: 0 }, timeZone);
  return {
    id: createUuid(),
    title: "",
    targetAt: new Date(targetMs).toISOString(),
    repeat: "none",
    createdAt: new Date(nowMs).toISOString(),
  };
}

export function GoalEditorScreen({ route }: RootScreenProps<"GoalEditor">) {
  const { t } = useTranslation("goals");
  const { clock } = useServices();
  const reading = useMinuteClock();
  const goals = useAtomValue(goalsAtom);
  const saveGoal = useSetAtom(saveGoalAtom);
  const deleteGoal = useSetAtom(deleteGoalAtom);
  const [storedGoal] = useState(() =>
    goals.find(({ id }) => id === route.params?.goalId),
  );
  const [defaultValues] = useState(
    () => storedGoal ?? createDraftGoal(reading),
  );
  const { control, formState, handleSubmit, setValue, watch } = useForm<Goal>({
    defaultValues,
    resolver: standardSchemaResolver(
      storedGoal ? goalSchema : createNewGoalSchema(() => clock.getNowMs()),
    ),
  });
  const { discardDialog, closeScreen } = useDiscardGuard(formState.isDirty);
  const draft = watch();

  const save = useAsyncAction(
    handleSubmit(async (goal) => {
      if ((await saveGoal(goal)) === "saved") {
        closeScreen();
      } else {
        showProblem(t("limitReached", { limit: MAX_GOAL_COUNT }));
      }
    }),
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(storedGoal ? "editor.editTitle" : "editor.newTitle")}
        isSaving={save.isPending}
        onSave={save.run}
      />
      <ScrollContent>
        <FormTextField
          control={control}
          name="title"
          label={t("editor.title")}
          placeholder={t("editor.titlePlaceholder")}
          messages={{
            required: t("errors.titleRequired"),
            tooLong: t("errors.titleTooLong", { limit: MAX_GOAL_TITLE_LENGTH }),
          }}
        />
        <TargetFields control={control} timeZone={reading.timeZone} />
        <LabelledField label={t("editor.repeat")}>
          <SegmentedControl
            label={t("editor.repeat")}
            options={REPEATS.map((value) => ({
              value,
              label: t(`repeats.${value}`),
            }))}
            value={draft.repeat}
            onChange={(repeat) =>
              setValue("repeat", repeat, { shouldDirty: true })
            }
          />
        </LabelledField>
        <LabelledField label={t("editor.preview")}>
          <GoalCard
            goal={{
              ...draft,
              title: draft.title.trim() || t("editor.untitled"),
              countdown: getCountdown(draft, reading.nowMs, reading.timeZone),
            }}
            reading={reading}
          />
        </LabelledField>
        {storedGoal && (
          <DeleteButton
            label={t("editor.delete")}
            message={t("editor.deleteMessage", { title: storedGoal.title })}
            onDelete={() => deleteGoal(storedGoal.id).then(closeScreen)}
          />
        )}
      </ScrollContent>
      {discardDialog}
    </Screen>
  );
}
