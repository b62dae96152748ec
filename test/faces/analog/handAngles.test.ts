import { blueprintFace } from "../../../src/faces/analog/blueprint";
import { ivoryChapterFace } from "../../../src/faces/analog/ivoryChapter";
import { pandaFace } from "../../../src/faces/analog/panda";
import { twentyFourFace } from "../../../src/faces/analog/twentyFour";
import { createFaceInput } from "../../../src/faces/createFaceInput";
import { parseSnapshot } from "../../../src/models/parseSnapshot";

function listRotations(face, timestamp, keyPrefix) {
  const input = createFaceInput(
    parseSnapshot(null),
    "widget_s",
    Date.parse(timestamp),
    "UTC",
  );
  return face(input, { width: 170, height: 170 }, "colour")
    .layers.filter(({ key }) => key.startsWith(keyPrefix))
    .map(({ rotation }) => rotation);
}

function listDegrees(face, timestamp, keyPrefix) {
  return listRotations(face, timestamp, keyPrefix).map(
    ({ degrees }) => degrees,
  );
}

test("the hour hand turns about the centre of a square widget", () => {
  expect(listRotations(ivoryChapterFace, "2027-07-15T15:30Z", "hour@")).toEqual(
    [{ degrees: 105, pivot: { x: 85, y: 85 } }],
  );
});

test.each([
  ["12:00", 0],
  ["18:00", 90],
  ["00:00", 180],
  ["06:30", 277.5],
])("Twenty-Four turns its hour hand at %s to %d degrees", (time, degrees) => {
  expect(listDegrees(twentyFourFace, `2027-07-15T${time}Z`, "hour@")).toEqual([
    degrees,
  ]);
});

test("Panda's weekday register starts at Monday", () => {
  expect(listDegrees(pandaFace, "2027-07-12T10:00Z", "weekday@")).toEqual([0]);
});

test.each([
  ["10:30", [180]],
  ["10:31", [180, 186]],
])(
  "Blueprint's minute arc at %s has half arcs at %j degrees",
  (time, degrees) => {
    expect(listDegrees(blueprintFace, `2027-07-15T${time}Z`, "arc-57")).toEqual(
      degrees,
    );
  },
);
