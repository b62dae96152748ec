import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconButton } from "./IconButton";

const MAX_FONT_SCALE = 1.3;

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  isSaving?: boolean;
  /** Shows Save at the right. */
  onSave?(): void;
}

/** `children` are further actions at the right. */
export function ScreenHeader({
  title,
  isSaving,
  onSave,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        label={t("back")}
        icon="arrow-left"
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant="headlineSmall"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
      {onSave && (
        <Button
          label={t("save")}
          variant="filled"
          isPending={isSaving}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onPress={onSave}
          style={styles.saveButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 56,
    padding: spacing.xs,
  },
  title: { flex: 1 },
  saveButton: { minHeight: 44, marginRight: spacing.md },
});
