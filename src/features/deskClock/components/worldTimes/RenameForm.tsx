import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useSetAtom } from "jotai";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../../app/spacing";
import { renameWorldTimeAtom } from "../../../../atoms/worldTimeAtoms";
import { Button } from "../../../../components/Button";
import { Card } from "../../../../components/Card";
import { FormTextField } from "../../../../components/FormTextField";
import { useAsyncAction } from "../../../../hooks/useAsyncAction";
import type { WorldTime } from "../../../../models/WorldTime";
import {
  MAX_WORLD_TIME_LABEL_LENGTH,
  worldTimeSchema,
} from "../../../../models/WorldTime";

interface RenameFormProps {
  worldTime: WorldTime;
  onClose(): void;
}

export function RenameForm({ worldTime, onClose }: RenameFormProps) {
  const { t } = useTranslation(["deskClock", "common"]);
  const renameWorldTime = useSetAtom(renameWorldTimeAtom);
  const { control, handleSubmit } = useForm<WorldTime>({
    defaultValues: worldTime,
    resolver: standardSchemaResolver(worldTimeSchema),
  });
  const save = useAsyncAction(
    handleSubmit(({ id, label }) => renameWorldTime(id, label).then(onClose)),
  );

  return (
    <Card style={styles.card}>
      <FormTextField
        autoFocus
        control={control}
        name="label"
        label={t("worldTimes.name")}
        messages={{
          required: t("worldTimes.nameRequired"),
          tooLong: t("worldTimes.nameTooLong", {
            limit: MAX_WORLD_TIME_LABEL_LENGTH,
          }),
        }}
      />
      <View style={styles.actions}>
        <Button label={t("common:cancel")} variant="text" onPress={onClose} />
        <Button
          label={t("common:save")}
          variant="text"
          isPending={save.isPending}
          onPress={save.run}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  actions: { flexDirection: "row", justifyContent: "flex-end" },
});
