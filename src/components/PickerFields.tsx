import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../app/spacing";
import { hour24Atom, localeAtom } from "../atoms/preferenceAtoms";
import type { CalendarDate } from "../core/time/calendarDate";
import { formatDateWithYear, formatTime } from "../core/time/formatting";
import type { TimeOfDay } from "../core/time/zonedTime";
import { useDatePicker, useTimePicker } from "../hooks/usePickers";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";
import { LabelledField } from "./LabelledField";
import { Touchable } from "./Touchable";

interface FieldProps {
  label: string;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface PickerFieldProps<Value> extends FieldProps {
  value: Value;
  onChange(value: Value): void;
}

interface PickerButtonProps extends FieldProps, PropsWithChildren {
  icon: IconName;
  text: string;
  onPress(): void;
}

function PickerButton({
  label,
  hasError,
  style,
  icon,
  text,
  onPress,
  children,
}: PickerButtonProps) {
  const { colors } = useTheme();
  return (
    <View style={style}>
      <LabelledField label={label}>
        <Touchable
          label={`${label}, ${text}`}
          onPress={onPress}
          style={[
            styles.button,
            {
              backgroundColor: colors.surface,
              borderColor: hasError ? colors.error : colors.outlineVariant,
            },
          ]}
        >
          <Icon name={icon} size={18} tone="accent" />
          <AppText style={styles.text}>{text}</AppText>
        </Touchable>
      </LabelledField>
      {children}
    </View>
  );
}

export function DateField({
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<CalendarDate>) {
  const locale = useAtomValue(localeAtom);
  const { picker, openPicker } = useDatePicker(value, onChange);
  return (
    <PickerButton
      {...fieldProps}
      icon="calendar-blank-outline"
      text={formatDateWithYear(value, locale)}
      onPress={openPicker}
    >
      {picker}
    </PickerButton>
  );
}

export function TimeField({
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<TimeOfDay>) {
  const hour24 = useAtomValue(hour24Atom);
  const { picker, openPicker } = useTimePicker(value, onChange);
  return (
    <PickerButton
      {...fieldProps}
      icon="clock-outline"
      text={formatTime(value, hour24)}
      onPress={openPicker}
    >
      {picker}
    </PickerButton>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 50,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
});
