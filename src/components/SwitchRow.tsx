import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import type { RowText } from "./RowContent";
import { RowContent } from "./RowContent";
import { Touchable } from "./Touchable";

interface SwitchRowProps extends Omit<RowText, "value"> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, so the switch itself only displays the state. */
export function SwitchRow({ isOn, onChange, ...text }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      label={text.title}
      accessibilityHint={text.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...text}>
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: "none" } });
