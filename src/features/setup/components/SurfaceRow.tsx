import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../../../app/spacing";
import { snapshotAtom } from "../../../atoms/snapshotAtom";
import { AppText } from "../../../components/AppText";
import { SurfaceFace } from "../../../components/faces/SurfaceFace";
import { IconButton } from "../../../components/IconButton";
import { Touchable } from "../../../components/Touchable";
import { createFaceInput } from "../../../faces/createFaceInput";
import { useMinuteClock } from "../../../hooks/useMinuteClock";
import { getDesign } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";

const MIN_TEXT_WIDTH = 96;
const MAX_RECESS_WIDTH = 200;
const RECESS_WIDTH_FRACTION = 0.36;
const RECESS_ASPECT_RATIO = 1.35;
/** Keeps a small widget visibly smaller than a large one. */
const HEIGHT_FRACTIONS: Partial<Record<Surface, number>> = {
  widget_s: 0.72,
  standby: 0.85,
  lock: 0.85,
};

/** `children` are further actions. */
export function SurfaceRow({
  surface,
  children,
}: PropsWithChildren<{ surface: Surface }>) {
  const { t } = useTranslation(["setup", "common"]);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const snapshot = useAtomValue(snapshotAtom);
  const { nowMs, timeZone } = useMinuteClock();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const input = useMemo(
    () => createFaceInput(snapshot, surface, nowMs, timeZone),
    [snapshot, surface, nowMs, timeZone],
  );

  const design = getDesign(input.designId);
  const surfaceName = t(`common:surfaces.${surface}`);
  const options = [
    t(input.hour24 ? "hour24" : "hour12"),
    input.showSeconds && t("seconds"),
  ].filter(Boolean);
  const width = Math.min(MAX_RECESS_WIDTH, windowWidth * RECESS_WIDTH_FRACTION);
  const height = width / RECESS_ASPECT_RATIO;
  const bounds = {
    width: width - 2 * spacing.sm,
    height: (height - 2 * spacing.sm) * (HEIGHT_FRACTIONS[surface] ?? 1),
  };

  return (
    <View style={styles.row}>
      <Touchable
        label={[surfaceName, design.name, ...options].join(", ")}
        accessibilityHint={t("changeHint")}
        onPress={() =>
          navigation.navigate("Tabs", {
            screen: "Gallery",
            params: { surface },
          })
        }
        style={styles.summary}
      >
        <View
          style={[
            styles.recess,
            { width, height, backgroundColor: colors.surfaceVariant },
          ]}
        >
          <SurfaceFace input={input} bounds={bounds} />
        </View>
        <View style={[styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="labelSmall" tone="accent">
            {surfaceName}
          </AppText>
          <AppText variant="titleLarge">{design.name}</AppText>
          <AppText variant="bodySmall" tone="secondary">
            {options.join(" · ")}
          </AppText>
        </View>
      </Touchable>
      <View>
        <IconButton
          label={t("options", { surface: surfaceName })}
          icon="tune-variant"
          tone="secondary"
          onPress={() =>
            navigation.navigate("DesignDetail", {
              designId: design.id,
              surface,
            })
          }
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingRight: spacing.xs,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
  },
  recess: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card - spacing.xs,
  },
  text: { flex: 1 },
});
