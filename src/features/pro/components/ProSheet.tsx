import { useAtomValue } from "jotai";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isProAtom } from "../../../atoms/entitlementAtoms";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Sheet } from "../../../components/Sheet";
import { useServices } from "../../../hooks/useServices";
import type { Design } from "../../../models/Design";
import { usePreviewContext } from "../../gallery/hooks/usePreviewContext";
import { LockSupportNotice } from "../../widgets/components/LockSupportNotice";
import { usePrice } from "../hooks/usePrice";
import { useStoreActions } from "../hooks/useStoreActions";
import { ProBenefits } from "./ProBenefits";
import { ProShowcase } from "./ProShowcase";
import { StoreOutcomeBanner } from "./StoreOutcomeBanner";

interface ProSheetProps {
  /** The locked design that led here. */
  design?: Design;
  /** Called once, whether Pro arrives by purchase, restore or a later approval. */
  onUnlocked(): void;
  /** Called even if the sheet has closed by the time that the store answers. */
  onAwaitingApproval?(): void;
  onClose(): void;
}

export function ProSheet({
  design,
  onUnlocked,
  onAwaitingApproval,
  onClose,
}: ProSheetProps) {
  const { t } = useTranslation("pro");
  const { platform } = useServices().widgetBridge.getCapabilities();
  const context = usePreviewContext();
  const isPro = useAtomValue(isProAtom);
  const { price, reloadPrice } = usePrice();
  const { runAction, pendingAction, outcome } =
    useStoreActions(onAwaitingApproval);
  const hasUnlockedRef = useRef(false);

  useEffect(() => {
    if (isPro && !hasUnlockedRef.current) {
      hasUnlockedRef.current = true;
      onUnlocked();
    }
  }, [isPro, onUnlocked]);

  function getBuyLabel() {
    if (pendingAction === "buy") {
      return t("purchasing");
    }
    return price.status === "loaded"
      ? t("buyFor", { price: price.localizedPrice })
      : t(`price.${price.status}`);
  }

  function buyPro() {
    if (price.status === "unavailable") {
      reloadPrice();
    }
    runAction("buy");
  }

  const priceOutcome =
    price.status === "unavailable" && !pendingAction
      ? "unavailable"
      : undefined;
  const footer = (
    <>
      <StoreOutcomeBanner outcome={outcome ?? priceOutcome} />

      <Button
        label={getBuyLabel()}
        variant="filled"
        isPending={price.status === "loading" || pendingAction === "buy"}
        isDisabled={
          price.status === "loading" || outcome === "awaitingApproval"
        }
        onPress={buyPro}
      />
    </>
  );

  return (
    <Sheet title={t("title")} footer={footer} onClose={onClose}>
      <ProShowcase design={design} context={context} />
      <ProBenefits />
      <LockSupportNotice />
      <View>
        <Button
          label={t("restore")}
          variant="text"
          isPending={pendingAction === "restore"}
          onPress={() => runAction("restore")}
        />
        <AppText variant="bodySmall" tone="secondary" style={styles.note}>
          {t(`accountNote.${platform}`)}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { textAlign: "center" } });
