import { screen } from "@testing-library/react-native";

import { readSnapshot } from "../fakes/createFakePhone";

/** Returns the FaceInput of the live face in view. */
export function getPreviewInput() {
  return screen.getByTestId("live-face").props.input;
}

export function getThumbnailInputs() {
  return screen
    .queryAllByTestId("face-thumbnail")
    .map(({ props }) => props.input);
}

export function readAssignment(phone, surface) {
  return readSnapshot(phone).assignments.find(
    (assignment) => assignment.surface === surface,
  );
}

/** Silences console.error for one test that provokes a logged failure. */
export function expectLoggedErrors() {
  return jest.spyOn(console, "error").mockImplementation(() => undefined);
}

afterEach(() => {
  console.error.mockRestore?.();
});
