import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import type { IconName } from "../../../components/Icon";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { Touchable } from "../../../components/Touchable";
import type { NightMode } from "../hooks/useNightMode";
import { DimLevelSlider } from "./DimLevelSlider";

interface ControlTileProps {
  icon: IconName;
  label: string;
  /** Makes the tile a switch. */
  isOn?: boolean;
  onPress(): void;
}

interface DeskControlsProps {
  nightMode: NightMode;
  onInteract(): void;
  onOpenWorldTimes(): void;
  onPanelLayout(height: number): void;
}

function ControlTile({ icon, label, isOn, onPress }: ControlTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[
        styles.tile,
        isOn && {
          backgroundColor: colors.primaryContainer,
          borderColor: colors.primary,
        },
      ]}
    >
      <Icon name={icon} tone={isOn ? "accent" : "secondary"} />
      <AppText
        variant="bodySmall"
        maxFontSizeMultiplier={1.25}
        style={styles.tileLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function DeskControls({
  nightMode,
  onInteract,
  onOpenWorldTimes,
  onPanelLayout,
}: DeskControlsProps) {
  const { t } = useTranslation("deskClock");
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;

  function changeDimLevel(dimLevel: number) {
    onInteract();
    nightMode.setDimLevel(dimLevel);
  }

  function withInteraction(action: () => void) {
    return () => {
      onInteract();
      action();
    };
  }

  function chooseDesign() {
    navigation.navigate(
      "Tabs",
      { screen: "Gallery", params: { surface: "desk" } },
      { pop: true },
    );
  }

  return (
    <View
      style={[
        styles.overlay,
        {
          top: insets.top,
          bottom: insets.bottom,
          left: insets.left,
          right: insets.right,
        },
      ]}
    >
      <Card style={styles.closeButton}>
        <IconButton
          label={t("close")}
          icon="close"
          onPress={navigation.goBack}
        />
      </Card>
      <Card
        testID="desk-panel"
        onLayout={({ nativeEvent }) => onPanelLayout(nativeEvent.layout.height)}
        style={[styles.panel, isWide && styles.widePanel]}
      >
        <View style={isWide && styles.wideSlider}>
          <DimLevelSlider
            dimLevel={nightMode.dimLevel}
            isActive={nightMode.isDimmed}
            onChange={changeDimLevel}
          />
        </View>
        <View style={[styles.tiles, isWide && styles.wideTiles]}>
          <ControlTile
            icon="brightness-6"
            label={t("dim")}
            isOn={nightMode.isDimmed}
            onPress={withInteraction(nightMode.toggleDimming)}
          />
          <ControlTile
            icon="weather-night"
            label={t("redMode")}
            isOn={nightMode.isRed}
            onPress={withInteraction(nightMode.toggleRedMode)}
          />
          <ControlTile
            icon="earth"
            label={t("worldTimes.title")}
            onPress={onOpenWorldTimes}
          />
          <ControlTile
            icon="view-grid-outline"
            label={t("design")}
            onPress={chooseDesign}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    justifyContent: "space-between",
    padding: spacing.md,
    pointerEvents: "box-none",
  },
  closeButton: {
    alignSelf: "flex-start",
    padding: 0,
    borderRadius: radius.pill,
  },
  panel: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 440,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.face,
  },
  widePanel: { flexDirection: "row", alignItems: "center", maxWidth: 680 },
  wideSlider: { flex: 4 },
  tiles: { flexDirection: "row", gap: spacing.xs },
  wideTiles: { flex: 5 },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radius.card,
  },
  tileLabel: { textAlign: "center" },
});
