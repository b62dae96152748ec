import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import { radius, spacing } from "../app/spacing";
import { AppText } from "./AppText";
import { Button } from "./Button";

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  /** Names the destructive action. */
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  // The dialog is centred in the window, where an open keyboard would cover its buttons.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView role="alertdialog" contentContainerStyle={styles.content}>
          <AppText role="heading" variant="headlineSmall">
            {title}
          </AppText>
          <AppText tone="secondary">{message}</AppText>
          <View style={styles.actions}>
            <Button
              label={cancelLabel ?? t("cancel")}
              variant="text"
              onPress={onCancel}
            />
            <Button
              label={confirmLabel}
              variant="destructive"
              onPress={onConfirm}
            />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    width: "88%",
    maxWidth: 400,
    maxHeight: "90%",
    borderRadius: radius.face,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    marginTop: spacing.sm,
    marginRight: -spacing.md,
  },
});
