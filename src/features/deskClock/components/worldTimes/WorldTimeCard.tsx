import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../../app/spacing";
import { hour24Atom } from "../../../../atoms/preferenceAtoms";
import {
  moveWorldTimeAtom,
  removeWorldTimeAtom,
} from "../../../../atoms/worldTimeAtoms";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { ConfirmDialog } from "../../../../components/ConfirmDialog";
import { IconButton } from "../../../../components/IconButton";
import { formatTime } from "../../../../core/time/formatting";
import { useAsyncAction } from "../../../../hooks/useAsyncAction";
import { useMinuteClock } from "../../../../hooks/useMinuteClock";
import type { WorldTime } from "../../../../models/WorldTime";
import { useLabelFilter } from "../../hooks/useLabelFilter";
import { describeZone } from "../../services/describeZone";
import { compareZones } from "../../services/zoneComparison";
import { RenameForm } from "./RenameForm";

interface WorldTimeCardProps {
  worldTime: WorldTime;
  index: number;
  isLast: boolean;
}

export function WorldTimeCard({
  worldTime,
  index,
  isLast,
}: WorldTimeCardProps) {
  const { t } = useTranslation("deskClock", { keyPrefix: "worldTimes" });
  const { nowMs, timeZone } = useMinuteClock();
  const hour24 = useAtomValue(hour24Atom);
  const label = useLabelFilter()(worldTime.label);
  const move = useAsyncAction(useSetAtom(moveWorldTimeAtom));
  const removal = useAsyncAction(useSetAtom(removeWorldTimeAtom));
  const [mode, setMode] = useState<"view" | "rename" | "remove">("view");
  const comparison = compareZones(nowMs, worldTime.tz, timeZone);

  function confirmRemoval() {
    setMode("view");
    removal.run(worldTime.id);
  }

  if (mode === "rename") {
    return <RenameForm worldTime={worldTime} onClose={() => setMode("view")} />;
  }
  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <View style={styles.name}>
          <AppText variant="titleLarge">{label}</AppText>
          <AppText variant="bodySmall" tone="secondary">
            {describeZone(comparison)}
          </AppText>
        </View>
        <AppText variant="displaySmall" maxFontSizeMultiplier={1.4}>
          {formatTime(comparison.localDateTime, hour24)}
        </AppText>
      </View>
      <View style={styles.actions}>
        <IconButton
          label={t("moveUp", { label })}
          icon="chevron-up"
          tone="secondary"
          isDisabled={index === 0}
          onPress={() => move.run(worldTime.id, index - 1)}
        />
        <IconButton
          label={t("moveDown", { label })}
          icon="chevron-down"
          tone="secondary"
          isDisabled={isLast}
          onPress={() => move.run(worldTime.id, index + 1)}
        />
        <View style={styles.spacer} />
        <IconButton
          label={t("rename", { label })}
          icon="pencil-outline"
          tone="secondary"
          onPress={() => setMode("rename")}
        />
        <IconButton
          label={t("remove", { label })}
          icon="trash-can-outline"
          tone="secondary"
          onPress={() => setMode("remove")}
        />
      </View>
      <ConfirmDialog
        isVisible={mode === "remove"}
        title={t("removeTitle", { label })}
        message={t("removeMessage")}
        confirmLabel={t("removeConfirm")}
        onConfirm={confirmRemoval}
        onCancel={() => setMode("view")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  name: { flexGrow: 1, flexBasis: 100 },
  actions: { flexDirection: "row", marginHorizontal: -spacing.md },
  spacer: { flex: 1 },
});
