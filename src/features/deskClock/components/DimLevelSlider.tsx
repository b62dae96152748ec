import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { GestureResponderEvent } from "react-native";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { MIN_TOUCH_SIZE } from "../../../app/spacing";
import { IconButton } from "../../../components/IconButton";

/** Each step is 0.05, the lowest dim level. */
const STEP_COUNT = 20;
const STEPS = Array.from({ length: STEP_COUNT }, (_, index) => index + 1);

interface DimLevelSliderProps {
  dimLevel: number;
  isActive: boolean;
  onChange(dimLevel: number): void;
}

/** A slider drawn as a row of bars. The system's slider has parts that cannot be coloured red. */
export function DimLevelSlider({
  dimLevel,
  isActive,
  onChange,
}: DimLevelSliderProps) {
  const { t } = useTranslation("deskClock");
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const originXRef = useRef(0);
  const currentStep = Math.round(dimLevel * STEP_COUNT);
  const litColour = isActive ? colors.primary : colors.outline;

  function selectStep(step: number) {
    const clampedStep = Math.min(STEP_COUNT, Math.max(1, step));
    if (clampedStep !== currentStep || !isActive) {
      onChange(clampedStep / STEP_COUNT);
    }
  }

  // On Android, `locationX` of a move is relative to whichever view is under the finger, so a drag uses `pageX`.
  function selectTouchedStep({ nativeEvent }: GestureResponderEvent) {
    const offsetX = nativeEvent.pageX - originXRef.current;
    selectStep(Math.ceil((offsetX / width) * STEP_COUNT));
  }

  function startDrag(event: GestureResponderEvent) {
    originXRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    selectTouchedStep(event);
  }

  return (
    <View style={styles.row}>
      <IconButton
        label={t("dimmer")}
        icon="brightness-4"
        tone="secondary"
        onPress={() => selectStep(currentStep - 1)}
      />
      <View
        accessible
        // iOS gives role="slider" no adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t("dimLevel")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(dimLevel * 100)}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectStep(
            currentStep + (nativeEvent.actionName === "increment" ? 1 : -1),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
        onResponderMove={selectTouchedStep}
        style={styles.slider}
      >
        {STEPS.map((step) => (
          <View
            key={step}
            style={[
              styles.bar,
              {
                height: 8 + step,
                backgroundColor:
                  step <= currentStep ? litColour : colors.outlineVariant,
              },
            ]}
          />
        ))}
      </View>
      <IconButton
        label={t("brighter")}
        icon="brightness-7"
        tone="secondary"
        onPress={() => selectStep(currentStep + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  slider: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-around",
    height: MIN_TOUCH_SIZE,
  },
  bar: { width: 4, borderRadius: 2, pointerEvents: "none" },
});
