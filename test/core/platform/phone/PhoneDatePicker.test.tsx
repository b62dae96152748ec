import { fireEvent, render, screen } from "@testing-library/react-native";

import { PhoneDatePicker } from "../../../../src/core/platform/phone/PhoneDatePicker";

const VALUE_MS = Date.parse("2027-05-12T08:00:00Z");

function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <PhoneDatePicker
      isVisible
      mode="time"
      valueMs={VALUE_MS}
      timeZone="Asia/Tokyo"
      hour24
      isDarkTheme={false}
      {...handlers}
    />,
  );
  return handlers;
}

beforeEach(() => jest.useFakeTimers());

test("confirms with the instant in milliseconds", () => {
  const { onConfirm } = renderPicker();
  fireEvent.press(screen.getByText("Confirm"));
  expect(onConfirm).toHaveBeenCalledWith(VALUE_MS);
});

test("cancels without confirming", () => {
  const { onCancel, onConfirm } = renderPicker();
  fireEvent.press(screen.getByText("Cancel"));
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
