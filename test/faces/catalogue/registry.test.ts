import { FACE_REGISTRY } from "../../../src/faces/faceRegistry";
import { COLLECTIONS, DESIGNS } from "../../../src/models/Design";

test("each collection has its number of designs", () => {
  const counts = COLLECTIONS.map((name) => [
    name,
    DESIGNS.filter(({ collection }) => collection === name).length,
  ]);
  expect(Object.fromEntries(counts)).toEqual({
    flip: 22,
    nixie: 12,
    analog: 32,
    digital: 24,
    calendar: 16,
    city: 60,
    goal: 12,
    gauge: 10,
  });
});

test("every design has a face", () => {
  expect(Object.keys(FACE_REGISTRY)).toEqual(DESIGNS.map(({ id }) => id));
});

test("no two designs share a face", () => {
  expect(
    new Set(Object.values(FACE_REGISTRY).map((getFace) => getFace())).size,
  ).toBe(DESIGNS.length);
});
