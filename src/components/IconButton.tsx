import { StyleSheet } from "react-native";

import type { Tone } from "./AppText";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  label,
  icon,
  tone = "primary",
  isDisabled,
  onPress,
}: IconButtonProps) {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
