import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../../../app/spacing";
import { isProAtom } from "../../../atoms/entitlementAtoms";
import { favouriteDesignIdsAtom } from "../../../atoms/preferenceAtoms";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import type { Surface } from "../../../models/Surface";
import { isDesignFree } from "../services/designFilter";
import type { Tile } from "../services/galleryLayout";
import type { PreviewContext } from "../services/previewInput";
import { needsSample } from "../services/previewInput";
import { DesignPreview } from "./DesignPreview";

interface DesignTileProps {
  tile: Tile;
  filterSurface?: Surface;
  context: PreviewContext;
}

export function DesignTile({ tile, filterSurface, context }: DesignTileProps) {
  const { t } = useTranslation("gallery");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { design, surface, bounds } = tile;
  const isPro = useAtomValue(isProAtom);
  const isFavourite = useAtomValue(favouriteDesignIdsAtom).includes(design.id);
  const isFree = isDesignFree(design, filterSurface);
  const isSample = needsSample(design, context.snapshot);
  const label = [
    design.name,
    !isPro && t(isFree ? "free" : "locked"),
    isFavourite && t("favourite"),
    isSample && t("sample"),
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Touchable
      label={label}
      onPress={() =>
        navigation.navigate("DesignDetail", { designId: design.id, surface })
      }
      style={{ width: bounds.width }}
    >
      <DesignPreview {...tile} context={context} />
      <View style={styles.caption}>
        <View style={styles.names}>
          <AppText variant="titleMedium" style={styles.name}>
            {design.name}
          </AppText>
          {isSample && (
            <AppText variant="bodySmall" tone="secondary">
              {t("sample")}
            </AppText>
          )}
        </View>
        {isFavourite && <Icon name="heart" size={14} tone="accent" />}
        {!isPro && !isFree && <Icon name="lock-outline" size={15} />}
        {!isPro && isFree && (
          <View
            style={[styles.badge, { backgroundColor: colors.primaryContainer }]}
          >
            <AppText variant="labelSmall" tone="accent">
              {t("free")}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  names: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
