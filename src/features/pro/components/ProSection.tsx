import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { isProAtom } from "../../../atoms/entitlementAtoms";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import { RowContent } from "../../../components/RowContent";
import { showNotice } from "../../../components/toasts";
import { DESIGNS } from "../../../models/Design";
import { usePreviewContext } from "../../gallery/hooks/usePreviewContext";
import { useStoreActions } from "../hooks/useStoreActions";
import { ProSheet } from "./ProSheet";
import { ProShowcase } from "./ProShowcase";
import { StoreOutcomeBanner } from "./StoreOutcomeBanner";

export function ProSection() {
  const { t } = useTranslation("pro");
  const isPro = useAtomValue(isProAtom);
  const context = usePreviewContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { runAction, pendingAction, outcome } = useStoreActions();
  const isOutcomeCurrent =
    outcome === "owned" ? isPro : !(isPro && outcome === "awaitingApproval");

  function handleUnlocked() {
    setIsSheetOpen(false);
    showNotice(t("outcomes.owned"));
  }

  return (
    <View style={styles.section}>
      <ListSection title={t("title")}>
        {isPro ? (
          <RowContent
            icon="key-variant"
            title={t("status.owned")}
            description={t("status.ownedNote")}
          />
        ) : (
          <View style={styles.offer}>
            <ProShowcase context={context} />
            <ListRow
              icon="key-variant"
              title={t("status.free", { designCount: DESIGNS.length })}
              description={t("status.freeNote")}
              onPress={() => setIsSheetOpen(true)}
            />
          </View>
        )}
        <ListRow
          icon="restore"
          title={t("restore")}
          isPending={pendingAction === "restore"}
          onPress={() => runAction("restore")}
        />
      </ListSection>
      {isOutcomeCurrent && <StoreOutcomeBanner outcome={outcome} />}
      {isSheetOpen && (
        <ProSheet
          onUnlocked={handleUnlocked}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  offer: { paddingTop: spacing.lg },
});
