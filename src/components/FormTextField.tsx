import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { useController } from "react-hook-form";

import { TextField } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  placeholder?: string;
  autoFocus?: boolean;
  /** The text for each error code of `createTextSchema`. */
  messages: { required: string; tooLong: string };
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  messages,
  ...textFieldProps
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const errorCode =
    fieldState.error?.message === "tooLong" ? "tooLong" : "required";
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      returnKeyType="done"
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error && messages[errorCode]}
    />
  );
}
