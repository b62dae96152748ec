import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import type { Design } from "../../../models/Design";
import { DESIGNS } from "../../../models/Design";
import type { PreviewContext } from "../services/previewInput";
import { DesignPreview } from "./DesignPreview";

const RELATED_COUNT = 6;
const THUMBNAIL_BOUNDS = { width: 88, height: 88 };

interface RelatedDesignsProps {
  design: Design;
  context: PreviewContext;
  onSelect(designId: string): void;
}

/** Returns the designs that follow `design` in its collection, wrapping round at the end. */
function getRelatedDesigns(design: Design): Design[] {
  const members = DESIGNS.filter(
    ({ collection }) => collection === design.collection,
  );
  const index = members.indexOf(design);
  return [...members.slice(index + 1), ...members.slice(0, index)].slice(
    0,
    RELATED_COUNT,
  );
}

export function RelatedDesigns({
  design,
  context,
  onSelect,
}: RelatedDesignsProps) {
  const { t } = useTranslation("gallery");
  // The thumbnails keep the time at which they opened, so only the stage redraws each minute.
  const [{ nowMs, draft }] = useState(context);
  const { snapshot, timeZone } = context;
  const stillContext = useMemo(
    () => ({ snapshot, timeZone, nowMs, draft }),
    [snapshot, timeZone, nowMs, draft],
  );
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="titleLarge">
        {t("related", {
          collection: t(`collections.${design.collection}.name`),
        })}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.tiles}
      >
        {getRelatedDesigns(design).map((related) => (
          <Touchable
            key={related.id}
            label={related.name}
            onPress={() => onSelect(related.id)}
            style={styles.tile}
          >
            <DesignPreview
              design={related}
              surface={related.surfaces[0]}
              context={stillContext}
              bounds={THUMBNAIL_BOUNDS}
            />
            <AppText variant="bodySmall" tone="secondary" style={styles.name}>
              {related.name}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  row: { marginHorizontal: -spacing.page },
  tiles: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.page,
  },
  tile: { alignItems: "center", gap: spacing.sm },
  name: { textAlign: "center" },
});
