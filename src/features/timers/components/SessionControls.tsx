import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import type { IconName } from "../../../components/Icon";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { useToolsLayout } from "../hooks/useToolsLayout";
import type { BrassSymbol } from "./BrassDisc";
import { BrassDisc } from "./BrassDisc";

const PRIMARY_SYMBOLS = {
  start: "play",
  resume: "play",
  pause: "pause",
  stop: "stop",
  done: "check",
} satisfies Record<string, BrassSymbol>;

const SECONDARY_ICONS = {
  cancel: "close",
  reset: "restore",
  repeat: "repeat",
  addMinute: "plus",
  lap: "flag-outline",
  skip: "skip-next-outline",
} satisfies Record<string, IconName>;

/** Start becomes Pause under the finger, so the second half of a double tap is ignored for this long. */
const DOUBLE_TAP_MS = 300;

export interface PrimaryAction {
  name: keyof typeof PRIMARY_SYMBOLS;
  onPress(): void;
}

interface SecondaryAction {
  name: keyof typeof SECONDARY_ICONS;
  isDisabled?: boolean;
  onPress(): void;
}

interface SessionControlsProps {
  left?: SecondaryAction;
  primary: PrimaryAction;
  right?: SecondaryAction;
}

function PrimaryButton({
  name,
  onPress,
  size,
}: PrimaryAction & { size: number }) {
  const { t } = useTranslation("timers");
  const [isDebouncing, setIsDebouncing] = useState(false);

  useEffect(() => {
    if (isDebouncing) {
      const timeoutId = setTimeout(() => setIsDebouncing(false), DOUBLE_TAP_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isDebouncing]);

  function handlePress() {
    if (!isDebouncing) {
      setIsDebouncing(true);
      onPress();
    }
  }

  const label = t(`actions.${name}`);
  return (
    <Touchable
      label={label}
      onPress={handlePress}
      style={[styles.slot, isDebouncing && styles.inert]}
    >
      <View aria-hidden style={styles.disc}>
        <BrassDisc size={size} symbol={PRIMARY_SYMBOLS[name]} />
      </View>
      <AppText variant="labelLarge" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

function SecondaryButton({
  action,
  size,
}: {
  action?: SecondaryAction;
  size: number;
}) {
  const { t } = useTranslation("timers");
  const { colors } = useTheme();
  if (!action) {
    return <View style={styles.slot} />;
  }
  const label = t(`actions.${action.name}`);
  return (
    <Touchable
      label={label}
      disabled={action.isDisabled}
      onPress={action.onPress}
      style={styles.slot}
    >
      <View
        style={[
          styles.ring,
          {
            width: size,
            height: size,
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
          },
        ]}
      >
        <Icon name={SECONDARY_ICONS[action.name]} tone="primary" />
      </View>
      <AppText
        variant="labelMedium"
        tone="secondary"
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** One dominant button between two optional smaller ones. */
export function SessionControls({
  left,
  primary,
  right,
}: SessionControlsProps) {
  const { isCompact } = useToolsLayout();
  const secondarySize = isCompact ? 46 : 54;
  return (
    <View style={styles.row}>
      <SecondaryButton action={left} size={secondarySize} />
      <PrimaryButton {...primary} size={isCompact ? 60 : 76} />
      <SecondaryButton action={right} size={secondarySize} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignSelf: "center",
    width: "100%",
    maxWidth: 330,
  },
  slot: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xs,
  },
  inert: { pointerEvents: "none" },
  disc: { borderRadius: radius.pill, boxShadow: "0 3px 6px #2E1F0640" },
  ring: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: 6,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
