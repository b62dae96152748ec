import { createPortal } from "react-dom";

import type { DatePickerProps } from "../../src/core/platform/types";
import { formatPickerValue, parsePickerValue } from "../standIns/pickerValue";

export function BrowserDatePicker(props: DatePickerProps) {
  if (!props.isVisible) {
    return null;
  }
  return createPortal(
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="date-picker"
      style={{ colorScheme: props.isDarkTheme ? "dark" : "light" }}
      onCancel={props.onCancel}
    >
      <form
        action={(form) =>
          props.onConfirm(parsePickerValue(props, String(form.get("value"))))
        }
      >
        <input
          required
          name="value"
          aria-label="Picker value"
          type={props.mode}
          defaultValue={formatPickerValue(props)}
        />
        <button type="button" onClick={props.onCancel}>
          Cancel
        </button>
        <button>OK</button>
      </form>
    </dialog>,
    document.body,
  );
}
