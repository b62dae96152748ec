import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useFieldArray, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  binSchedulesAtom,
  deleteBinScheduleAtom,
  saveBinScheduleAtom,
} from "../../../atoms/binScheduleAtoms";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { DeleteButton } from "../../../components/DeleteButton";
import { FieldError } from "../../../components/FieldError";
import { FormTextField } from "../../../components/FormTextField";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { showProblem } from "../../../components/toasts";
import { toLocalDateTime } from "../../../core/time/zonedTime";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useMinuteClock } from "../../../hooks/useMinuteClock";
import type { BinSchedule } from "../../../models/BinSchedule";
import {
  binScheduleSchema,
  MAX_BIN_COUNT,
  MAX_BIN_SCHEDULE_COUNT,
  MAX_BIN_SCHEDULE_NAME_LENGTH,
} from "../../../models/BinSchedule";
import type { RootScreenProps } from "../../../navigation/routes";
import { BinForm } from "../components/BinForm";
import { CollectionPreview } from "../components/CollectionPreview";
import { ReminderSection } from "../components/ReminderSection";
import { createDraftBin, createDraftSchedule } from "../services/binDrafts";

export function BinScheduleEditorScreen({
  route,
}: RootScreenProps<"BinScheduleEditor">) {
  const { t } = useTranslation("bins");
  const { nowMs, timeZone } = useMinuteClock();
  const today = toLocalDateTime(nowMs, timeZone);
  const schedules = useAtomValue(binSchedulesAtom);
  const saveSchedule = useSetAtom(saveBinScheduleAtom);
  const deleteSchedule = useSetAtom(deleteBinScheduleAtom);
  const [storedSchedule] = useState(() =>
    schedules.find(({ id }) => id === route.params?.scheduleId),
  );
  const [defaultValues] = useState(
    () => storedSchedule ?? createDraftSchedule(nowMs, today),
  );
  const form = useForm<BinSchedule>({
    defaultValues,
    resolver: standardSchemaResolver(binScheduleSchema),
  });
  const { control, formState } = form;
  const { append, remove } = useFieldArray({ control, name: "bins" });
  const { discardDialog, closeScreen } = useDiscardGuard(formState.isDirty);
  const bins = form.watch("bins");

  const save = useAsyncAction(
    form.handleSubmit(async (schedule) => {
      if ((await saveSchedule(schedule)) === "saved") {
        closeScreen();
      } else {
        showProblem(t("limitReached", { limit: MAX_BIN_SCHEDULE_COUNT }));
      }
    }),
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(storedSchedule ? "editor.editTitle" : "editor.newTitle")}
        isSaving={save.isPending}
        onSave={save.run}
      />
      <ScrollContent>
        <FormTextField
          control={control}
          name="name"
          label={t("editor.name")}
          placeholder={t("editor.namePlaceholder")}
          messages={{
            required: t("errors.nameRequired"),
            tooLong: t("errors.nameTooLong", {
              limit: MAX_BIN_SCHEDULE_NAME_LENGTH,
            }),
          }}
        />
        {bins.map((bin, index) => (
          <BinForm
            key={bin.id}
            form={form}
            bin={bin}
            index={index}
            today={today}
            onRemove={() => remove(index)}
          />
        ))}
        {bins.length === 0 && formState.errors.bins && (
          <FieldError message={t("errors.binRequired")} />
        )}
        {bins.length < MAX_BIN_COUNT ? (
          <Button
            label={t("editor.addBin")}
            icon="plus"
            onPress={() => append(createDraftBin(bins, today))}
          />
        ) : (
          <Banner
            icon="information-outline"
            message={t("errors.tooManyBins", { limit: MAX_BIN_COUNT })}
          />
        )}
        {bins.length > 0 && <CollectionPreview bins={bins} today={today} />}
        <ReminderSection control={control} />
        {storedSchedule && (
          <DeleteButton
            label={t("editor.delete")}
            message={t("editor.deleteMessage", { name: storedSchedule.name })}
            onDelete={() => deleteSchedule(storedSchedule.id).then(closeScreen)}
          />
        )}
      </ScrollContent>
      {discardDialog}
    </Screen>
  );
}
