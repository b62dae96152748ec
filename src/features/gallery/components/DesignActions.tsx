import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ActionBar } from "../../../components/ActionBar";
import { Button } from "../../../components/Button";
import type { Design } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";
import { ProSheet } from "../../pro/components/ProSheet";
import { useAssignFlow } from "../hooks/useAssignFlow";
import type { PreviewContext } from "../services/previewInput";
import { SurfaceSheet } from "./SurfaceSheet";

interface DesignActionsProps {
  design: Design;
  surface: Surface;
  context: PreviewContext;
}

export function DesignActions({
  design,
  surface,
  context,
}: DesignActionsProps) {
  const { t } = useTranslation("gallery");
  const navigation = useNavigation();
  const flow = useAssignFlow(design, context.draft, surface);

  return (
    <>
      <ActionBar>
        <Button
          label={t("makeWallpaper")}
          onPress={() =>
            navigation.navigate("Wallpaper", {
              designId: design.id,
              previewMs: context.nowMs,
            })
          }
          style={styles.action}
        />
        <Button
          label={t("use.title")}
          variant="filled"
          icon={flow.isLocked ? "lock-outline" : undefined}
          onPress={flow.startFlow}
          style={styles.mainAction}
        />
      </ActionBar>
      {flow.openSheet === "surfaces" && (
        <SurfaceSheet
          design={design}
          surfaces={flow.surfaces}
          isPending={flow.isPending}
          onChange={flow.setSurfaces}
          onConfirm={flow.applyChoice}
          onClose={flow.closeSheet}
        />
      )}
      {flow.openSheet === "pro" && (
        <ProSheet
          design={design}
          onUnlocked={flow.applyChoice}
          onAwaitingApproval={flow.deferChoice}
          onClose={flow.closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  mainAction: { flexGrow: 5 },
});
