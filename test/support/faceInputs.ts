import { createFaceInput } from "../../src/faces/createFaceInput";
import {
  createDefaultAssignment,
  EMPTY_SNAPSHOT,
} from "../../src/models/parseSnapshot";

/** Returns a snapshot with `designId` on `surface`. Other options override the assignment or the snapshot. */
export function createSnapshot(
  designId,
  { surface = "widget_m", assignment = {}, ...overrides } = {},
) {
  return {
    ...EMPTY_SNAPSHOT,
    locale: "en-GB",
    assignments: [
      {
        ...createDefaultAssignment(surface, true),
        designId,
        showEvents: true,
        ...assignment,
      },
    ],
    ...overrides,
  };
}

export function createInput(
  designId,
  timestamp,
  { timeZone = "Europe/London", ...options } = {},
) {
  return createFaceInput(
    createSnapshot(designId, options),
    options.surface ?? "widget_m",
    Date.parse(timestamp),
    timeZone,
  );
}
