import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { Pressable, StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "../app/spacing";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: a label, a minimum size, and pressed and disabled states. */
export function Touchable({
  label,
  style,
  onPress,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
