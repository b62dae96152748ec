import { TextInput } from "react-native";

import {
  formatPickerValue,
  parsePickerValue,
} from "../../dev/standIns/pickerValue";

/** Changing the text to "YYYY-MM-DD" or "HH:mm" confirms it, and a blur cancels. */
export function FakeDatePicker(props) {
  return props.isVisible ? (
    <TextInput
      aria-label="Picker value"
      value={formatPickerValue(props)}
      onChangeText={(text) => props.onConfirm(parsePickerValue(props, text))}
      onBlur={props.onCancel}
    />
  ) : null;
}
