import { binaryFace } from "../../../src/faces/digital/binary";
import { getCenter } from "../../../src/faces/primitives/geometry";
import type { Scene } from "../../../src/faces/scene";
import {
  createSceneFactory,
  listLayers,
  listLayerTexts,
} from "../gauge/sceneQueries";

const createScene = createSceneFactory("digital-binary", binaryFace);

function listLampCenters(scene: Scene) {
  return listLayers(scene, "lamp").map(({ frame }) => getCenter(frame));
}

/** Sums the lit lamps above each printed digit. Rows are worth 1, 2, 4 and 8 from the bottom. */
function decodeLamps(scene: Scene) {
  // 17:08 lights a lamp in every row.
  const rowYs = [
    ...new Set(
      listLampCenters(createScene("17:08", { hour24: true })).map(({ y }) => y),
    ),
  ].sort((a, b) => b - a);
  return listLayers(scene, "value")
    .map(({ frame }) =>
      listLampCenters(scene)
        .filter(({ x }) => Math.abs(x - getCenter(frame).x) < 1)
        .reduce((sum, { y }) => sum + 2 ** rowYs.indexOf(y), 0),
    )
    .join("");
}

test.each([
  ["00:00", true, "0000"],
  ["10:09", true, "1009"],
  ["17:37", true, "1737"],
  ["23:58", true, "2358"],
  ["19:46", false, "0746"],
  ["00:05", false, "1205"],
])(
  "at %s with hour24 %s, the lamps and the values beneath read %s",
  (isoTime, hour24, expectedDigits) => {
    const scene = createScene(isoTime, { hour24 });
    expect(decodeLamps(scene)).toBe(expectedDigits);
    expect(listLayerTexts(scene, "value").join("")).toBe(expectedDigits);
  },
);
