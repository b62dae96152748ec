import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useAtomValue, useSetAtom } from "jotai";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import type { PomodoroPrefs } from "../../../models/PomodoroPrefs";
import {
  POMODORO_FIELDS,
  pomodoroPrefsSchema,
} from "../../../models/PomodoroPrefs";
import { pomodoroPrefsAtom, savePomodoroPrefsAtom } from "../atoms";
import { LengthField } from "../components/LengthField";

export function PomodoroEditorScreen() {
  const { t } = useTranslation("timers", { keyPrefix: "pomodoro" });
  const savePrefs = useSetAtom(savePomodoroPrefsAtom);
  const { control, formState, handleSubmit } = useForm<PomodoroPrefs>({
    defaultValues: useAtomValue(pomodoroPrefsAtom),
    resolver: standardSchemaResolver(pomodoroPrefsSchema),
  });
  const { discardDialog, closeScreen } = useDiscardGuard(formState.isDirty);
  const save = useAsyncAction(
    handleSubmit((prefs) => savePrefs(prefs).then(closeScreen)),
  );

  return (
    <Screen>
      <ScreenHeader
        title={t("editorTitle")}
        isSaving={save.isPending}
        onSave={save.run}
      />
      <ScrollContent>
        {POMODORO_FIELDS.map((name) => (
          <LengthField key={name} control={control} name={name} />
        ))}
        <AppText variant="bodyMedium" tone="secondary">
          {t("editorNote")}
        </AppText>
      </ScrollContent>
      {discardDialog}
    </Screen>
  );
}
