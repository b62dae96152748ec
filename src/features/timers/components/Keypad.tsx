import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { useToolsLayout } from "../hooks/useToolsLayout";
import { appendDigits } from "../services/duration";

const MAX_KEY_HEIGHT = 68;
const KEYS = ["1", "2", "3", "4", "5", "6", "7", "8", "9", "00", "0"];

interface KeypadProps {
  digits: string;
  onChange(digits: string): void;
}

export function Keypad({ digits, onChange }: KeypadProps) {
  const { t } = useTranslation("timers");
  const { colors } = useTheme();
  const { isCompact, dialSize } = useToolsLayout();
  const keyStyle = [
    styles.key,
    { height: Math.min(MAX_KEY_HEIGHT, dialSize / 6) },
  ];
  return (
    <View style={[styles.keypad, { gap: isCompact ? spacing.xs : spacing.sm }]}>
      {KEYS.map((key) => (
        <Touchable
          key={key}
          label={key}
          onPress={() => onChange(appendDigits(digits, key))}
          style={[
            keyStyle,
            styles.digitKey,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
            },
          ]}
        >
          <AppText variant="headlineSmall" maxFontSizeMultiplier={1.4}>
            {key}
          </AppText>
        </Touchable>
      ))}
      <Touchable
        label={t("timer.deleteDigit")}
        onPress={() => onChange(digits.slice(0, -1))}
        onLongPress={() => onChange("")}
        style={keyStyle}
      >
        <Icon name="backspace-outline" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignSelf: "center",
    width: "100%",
    maxWidth: 420,
  },
  key: {
    flexBasis: "30%",
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
  },
  digitKey: {
    borderWidth: 1,
    borderBottomWidth: 2,
    borderRadius: radius.control,
  },
});
