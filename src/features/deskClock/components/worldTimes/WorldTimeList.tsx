import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../../../app/spacing";
import { worldTimesAtom } from "../../../../atoms/worldTimeAtoms";
import { AppText } from "../../../../components/AppText";
import { Button } from "../../../../components/Button";
import { EmptyState } from "../../../../components/EmptyState";
import { useContentPadding } from "../../../../hooks/useContentPadding";
import { MAX_WORLD_TIME_COUNT } from "../../../../models/WorldTime";
import { GlobeDrawing } from "./GlobeDrawing";
import { WorldTimeCard } from "./WorldTimeCard";

export function WorldTimeList({ onAdd }: { onAdd(): void }) {
  const { t } = useTranslation("deskClock", { keyPrefix: "worldTimes" });
  const padding = useContentPadding();
  const worldTimes = useAtomValue(worldTimesAtom);
  const count = worldTimes.length;

  // The system's scroll indicator and overscroll glow cannot be coloured red.
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      overScrollMode="never"
      contentContainerStyle={[styles.content, padding]}
    >
      {worldTimes.map((worldTime, index) => (
        <WorldTimeCard
          key={worldTime.id}
          worldTime={worldTime}
          index={index}
          isLast={index === count - 1}
        />
      ))}
      {count === 0 && (
        <EmptyState
          drawing={<GlobeDrawing />}
          title={t("empty.title")}
          message={t("empty.message")}
          actionLabel={t("add")}
          onAction={onAdd}
        />
      )}
      {count > 0 && count < MAX_WORLD_TIME_COUNT && (
        <Button label={t("add")} icon="plus" variant="filled" onPress={onAdd} />
      )}
      {count >= MAX_WORLD_TIME_COUNT && (
        <AppText variant="bodySmall" tone="secondary">
          {t("limitReached", { limit: MAX_WORLD_TIME_COUNT })}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
