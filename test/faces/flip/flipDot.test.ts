import { flipDotFace } from "../../../src/faces/flip/flipDot";
import {
  getBoundingRect,
  getCenter,
} from "../../../src/faces/primitives/geometry";
import { SURFACE_SIZES } from "../../../src/models/Surface";
import { createSceneFactory } from "../gauge/sceneQueries";

const createScene = createSceneFactory("flip-flip-dot", flipDotFace);

test.each(["07:41", "10:09"])("%s is centred to within one disc", (isoTime) => {
  const strips = createScene(isoTime, { surface: "widget_m" })
    .layers.filter(({ motion }) => motion?.type === "flip")
    .map(({ frame }) => frame);
  const offset =
    getCenter(getBoundingRect(strips)).x - SURFACE_SIZES.widget_m.width / 2;
  expect(Math.abs(offset)).toBeLessThan(strips[0].height);
});
