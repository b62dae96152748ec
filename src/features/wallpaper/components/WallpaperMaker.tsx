import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Dimensions,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { spacing } from "../../../app/spacing";
import { ActionBar } from "../../../components/ActionBar";
import { AppText } from "../../../components/AppText";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useOpenSystemSettings } from "../../../hooks/useOpenSystemSettings";
import { useServices } from "../../../hooks/useServices";
import type { Design } from "../../../models/Design";
import { useRenderer } from "../../../rendering/RendererContext";
import { renderWallpaper } from "../../../rendering/renderWallpaper";
import { usePreviewContext } from "../../gallery/hooks/usePreviewContext";
import { createPreviewInput } from "../../gallery/services/previewInput";
import { WallpaperPreview } from "./WallpaperPreview";

const PREVIEW_HEIGHT_FRACTION = 0.6;

/** A wallpaper is upright whichever way the phone is held. */
function getPortraitScreen() {
  const { width, height, scale } = Dimensions.get("screen");
  return {
    size: { width: Math.min(width, height), height: Math.max(width, height) },
    scale,
  };
}

export function WallpaperMaker({
  design,
  previewMs,
}: {
  design: Design;
  previewMs?: number;
}) {
  const { t } = useTranslation(["wallpaper", "common"]);
  const { photoLibrary } = useServices();
  const renderer = useRenderer();
  const context = usePreviewContext();
  const window = useWindowDimensions();
  const openSystemSettings = useOpenSystemSettings();
  const [{ size, scale }] = useState(getPortraitScreen);
  const [result, setResult] = useState<"saved" | "denied">();
  const input = useMemo(
    () =>
      createPreviewInput(design, design.surfaces[0], {
        ...context,
        nowMs: previewMs ?? context.nowMs,
      }),
    [design, context, previewMs],
  );

  const { run: saveWallpaper, isPending } = useAsyncAction(async () => {
    setResult(undefined);
    setResult(
      await photoLibrary.saveImage(
        await renderWallpaper(renderer, input, size, scale),
      ),
    );
  }, t("failed"));

  const displayWidth = Math.min(
    window.width - 2 * spacing.xl,
    (window.height * PREVIEW_HEIGHT_FRACTION * size.width) / size.height,
  );
  return (
    <Screen>
      <ScreenHeader title={t("title", { name: design.name })} />
      <ScrollContent>
        <View style={styles.preview}>
          <WallpaperPreview
            input={input}
            screenSize={size}
            displayWidth={displayWidth}
          />
          <AppText variant="bodySmall" tone="secondary" style={styles.note}>
            {t("note", {
              width: Math.round(size.width * scale),
              height: Math.round(size.height * scale),
            })}
          </AppText>
        </View>
      </ScrollContent>
      <ActionBar>
        <View style={styles.actions}>
          {result === "saved" && (
            <Banner icon="check-circle-outline" message={t("saved")} />
          )}
          {result === "denied" && (
            <Banner
              icon="image-off-outline"
              message={t("denied")}
              action={{
                label: t("common:openSettings"),
                onPress: openSystemSettings,
              }}
            />
          )}
          <Button
            label={t("save")}
            variant="filled"
            icon="tray-arrow-down"
            isPending={isPending}
            onPress={saveWallpaper}
          />
        </View>
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
  },
  note: { maxWidth: 300, textAlign: "center" },
  actions: { flex: 1, gap: spacing.sm },
});
