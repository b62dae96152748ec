import { wordsFace } from "../../../src/faces/digital/words";
import type { Scene } from "../../../src/faces/scene";
import {
  createSceneFactory,
  getLayer,
  listLayers,
  listLayerTexts,
} from "../gauge/sceneQueries";

const createScene = createSceneFactory("digital-words", wordsFace);
const GRID_SIZES = [
  { width: 170, height: 170 },
  { width: 364, height: 170 },
  { width: 393, height: 852 },
];

/** Returns the lit words in the order of their positions on the grid. */
function readLitWords(scene: Scene) {
  const layers = listLayers(scene, "word").sort(
    (a, b) => a.frame.y - b.frame.y || a.frame.x - b.frame.x,
  );
  return listLayerTexts({ ...scene, layers }, "word").join(" ");
}

test.each([
  ["10:00", "IT IS TEN OCLOCK"],
  ["10:04", "IT IS TEN OCLOCK"],
  ["05:05", "IT IS FIVE PAST FIVE"],
  ["22:10", "IT IS TEN PAST TEN"],
  ["00:15", "IT IS QUARTER PAST TWELVE"],
  ["07:25", "IT IS TWENTY FIVE PAST SEVEN"],
  ["07:34", "IT IS HALF PAST SEVEN"],
  ["07:35", "IT IS TWENTY FIVE TO EIGHT"],
  ["12:45", "IT IS QUARTER TO ONE"],
  ["23:58", "IT IS FIVE TO TWELVE"],
])("%s lights %s", (isoTime, expectedText) => {
  expect(readLitWords(createScene(isoTime))).toBe(expectedText);
});

test.each([
  ["10:00", 0],
  ["10:01", 1],
  ["10:09", 4],
  ["23:58", 3],
])("%s lights %i dots", (isoTime, expectedCount) => {
  const drawing = JSON.stringify(getLayer(createScene(isoTime), "dots").draw());
  expect(drawing.match(/"fill":"#\w{6}ff"/gi) ?? []).toHaveLength(
    expectedCount,
  );
});

describe.each(GRID_SIZES)("the grid for $width×$height", (size) => {
  const scenes = Array.from({ length: 144 }, (_, index) =>
    createScene(new Date(index * 300_000).toISOString().slice(11, 16), {
      size,
    }),
  );

  test("has every five-minute step in reading order", () => {
    expect(scenes.map(readLitWords)).toEqual(
      scenes.map((scene) => listLayerTexts(scene, "word").join(" ")),
    );
  });

  test("keeps every word on one row", () => {
    const layers = scenes.flatMap((scene) => listLayers(scene, "word"));
    expect(layers.filter(({ frame }) => !(frame.width > frame.height))).toEqual(
      [],
    );
  });
});
