import type { NavigationAction } from "@react-navigation/native";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../components/ConfirmDialog";

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactElement;
  /** Goes back without asking, as after a save. Only the first call acts. */
  closeScreen(): void;
}

/** Asks before any navigation removes a screen that has unsaved edits. */
export function useDiscardGuard(hasUnsavedEdits: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardEdits() {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  function closeScreen() {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      navigation.goBack();
    }
  }

  const discardDialog = (
    <ConfirmDialog
      isVisible={blockedAction !== undefined}
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={discardEdits}
      onCancel={() => setBlockedAction(undefined)}
    />
  );

  return { discardDialog, closeScreen };
}
