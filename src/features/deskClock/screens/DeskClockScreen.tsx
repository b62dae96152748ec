import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { deskTheme, redNightTheme } from "../../../app/theme";
import { ToastHost } from "../../../components/ToastHost";
import { useMinuteClock } from "../../../hooks/useMinuteClock";
import { ControlsInset } from "../components/ControlsInset";
import { DeskContent } from "../components/DeskContent";
import { DeskControls } from "../components/DeskControls";
import { DimmingOverlay } from "../components/DimmingOverlay";
import { WorldTimesPanel } from "../components/worldTimes/WorldTimesPanel";
import { useControlsVisibility } from "../hooks/useControlsVisibility";
import { useDeskDisplay } from "../hooks/useDeskDisplay";
import { useNightMode } from "../hooks/useNightMode";

/** The route is black before its first render, so entering it never flashes. */
export const DESK_CLOCK_OPTIONS: NativeStackNavigationOptions = {
  animation: "fade",
  autoHideHomeIndicator: true,
  // The swipe would compete with dragging the dim level.
  gestureEnabled: false,
  contentStyle: { backgroundColor: deskTheme.colors.background },
};

export function DeskClockScreen() {
  const { t } = useTranslation("deskClock");
  const reading = useMinuteClock();
  const nightMode = useNightMode(reading);
  const controls = useControlsVisibility();
  const [isEditingWorldTimes, setIsEditingWorldTimes] = useState(false);
  const [panelHeight, setPanelHeight] = useState(0);
  const { isDimmed, isRed, dimLevel } = nightMode;
  useDeskDisplay(isDimmed ? dimLevel : null);

  return (
    <ThemeProvider theme={isRed ? redNightTheme : deskTheme}>
      <View style={styles.screen}>
        {isEditingWorldTimes ? (
          <WorldTimesPanel onClose={() => setIsEditingWorldTimes(false)} />
        ) : (
          <>
            <Pressable
              role="button"
              aria-label={t(
                controls.isVisible ? "hideControls" : "showControls",
              )}
              accessibilityActions={[{ name: "activate" }]}
              onAccessibilityAction={controls.toggleWithoutTimeout}
              onAccessibilityTap={controls.toggleWithoutTimeout}
              onPress={controls.toggleVisibility}
              style={StyleSheet.absoluteFill}
            />
            <ControlsInset
              isActive={controls.isVisible}
              panelHeight={panelHeight}
            >
              <DeskContent reading={reading} isRed={isRed} />
            </ControlsInset>
            <DimmingOverlay dimLevel={isDimmed ? dimLevel : 1} />
            {controls.isVisible && (
              <DeskControls
                nightMode={nightMode}
                onInteract={controls.restartTimeout}
                onPanelLayout={setPanelHeight}
                onOpenWorldTimes={() => setIsEditingWorldTimes(true)}
              />
            )}
          </>
        )}
        {/* The most recently mounted host shows the toasts, so they take this theme. */}
        <ToastHost />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: deskTheme.colors.background },
});
