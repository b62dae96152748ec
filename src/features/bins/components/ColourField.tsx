import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius } from "../../../app/spacing";
import { LabelledField } from "../../../components/LabelledField";
import { Touchable } from "../../../components/Touchable";
import { BIN_COLOURS } from "../services/binDrafts";

interface ColourFieldProps {
  value: string;
  onChange(colour: string): void;
}

export function ColourField({ value, onChange }: ColourFieldProps) {
  const { t } = useTranslation("bins");
  const { colors } = useTheme();
  return (
    <LabelledField label={t("editor.colour")}>
      <View
        role="radiogroup"
        aria-label={t("editor.colour")}
        style={styles.swatches}
      >
        {BIN_COLOURS.map(({ name, hex }) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`colours.${name}`)}
            aria-checked={hex === value}
            onPress={() => onChange(hex)}
            style={styles.target}
          >
            <View
              style={[
                styles.ring,
                hex === value && { borderColor: colors.primary },
              ]}
            >
              <View
                style={[
                  styles.swatch,
                  {
                    backgroundColor: hex,
                    borderColor: `${colors.onSurface}40`,
                  },
                ]}
              />
            </View>
          </Touchable>
        ))}
      </View>
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap" },
  target: { width: "20%", alignItems: "center", justifyContent: "center" },
  ring: {
    padding: 3,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radius.pill,
  },
  swatch: { width: 30, height: 30, borderWidth: 1, borderRadius: radius.pill },
});
