import { useState } from "react";
import type { Control } from "react-hook-form";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { useTheme } from "react-native-paper";

import { FONT_FAMILIES } from "../../../app/typography";
import { FieldError } from "../../../components/FieldError";
import { LabelledField } from "../../../components/LabelledField";
import { Stepper } from "../../../components/Stepper";
import { useInputColours } from "../../../hooks/useInputColours";
import type { PomodoroPrefs } from "../../../models/PomodoroPrefs";
import { POMODORO_RANGES } from "../../../models/PomodoroPrefs";
import { parseWholeNumber } from "../services/parseWholeNumber";

interface LengthFieldProps {
  control: Control<PomodoroPrefs>;
  name: keyof PomodoroPrefs;
}

export function LengthField({ control, name }: LengthFieldProps) {
  const { t } = useTranslation("timers", { keyPrefix: "pomodoro" });
  const { colors } = useTheme();
  const inputColours = useInputColours();
  const { field, fieldState } = useController({ control, name });
  // The form holds the parsed number, and this holds what was typed.
  const [text, setText] = useState(String(field.value));
  const label = t(`fields.${name}`);
  const range = POMODORO_RANGES[name];

  function changeText(typedText: string) {
    setText(typedText);
    field.onChange(parseWholeNumber(typedText) ?? 0);
  }

  return (
    <LabelledField label={label}>
      <Stepper
        value={field.value}
        range={range}
        decreaseLabel={t("decrease", { field: label })}
        increaseLabel={t("increase", { field: label })}
        hasError={fieldState.invalid}
        onChange={(value) => changeText(String(value))}
      >
        <TextInput
          ref={field.ref}
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          {...inputColours}
          value={text}
          onChangeText={changeText}
          style={[styles.input, { color: colors.onSurface }]}
        />
      </Stepper>
      <FieldError message={fieldState.error && t("outOfRange", range)} />
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  input: {
    width: "100%",
    minHeight: 48,
    padding: 0,
    textAlign: "center",
    fontFamily: FONT_FAMILIES.serif,
    fontSize: 22,
  },
});
