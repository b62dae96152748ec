import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { IconButton } from "../../../components/IconButton";
import type { Surface } from "../../../models/Surface";

interface SurfaceFilterBarProps {
  surface: Surface;
  onClear(): void;
}

export function SurfaceFilterBar({ surface, onClear }: SurfaceFilterBarProps) {
  const { t } = useTranslation(["gallery", "common"]);
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.primaryContainer }]}>
      <AppText variant="labelMedium" style={styles.text}>
        {t("surfaceFilter", { surface: t(`common:surfaces.${surface}`) })}
      </AppText>
      <IconButton
        label={t("clearSurfaceFilter")}
        icon="close"
        onPress={onClear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
  },
  text: { flex: 1 },
});
