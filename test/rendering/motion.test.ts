import { createNodeRenderer } from "../../scripts/lib/createNodeRenderer";
import { createRect } from "../../src/faces/primitives/geometry";
import { fillRect } from "../../src/faces/primitives/nodes";
import { drawPaintedScene } from "../../src/rendering/drawPaintedScene";
import { getRotationDegrees } from "../../src/rendering/motion";
import { runToCompletion } from "../../src/rendering/paintQueue";
import {
  getDifferenceRatio,
  getInkBounds,
  readPixels,
} from "../support/pixels";

const FRAME = createRect(20, 20, 60, 60);
const [RED, BLUE] = ["#FF0000", "#0000FF"];
let renderer;

beforeAll(async () => {
  renderer = await createNodeRenderer();
});

function createLayer(colour, motion, frame = FRAME) {
  return {
    key: colour,
    frame,
    motion: { id: "layer", ...motion },
    draw: () => [fillRect({ ...frame, x: 0, y: 0 }, colour)],
  };
}

function paintScene(scene) {
  return runToCompletion(renderer.paintSceneInSteps(scene, "motion", 1));
}

function drawFrame(scene, nowMs, transition) {
  const { paintedScene } = paintScene(scene);
  return readPixels(
    renderer.createImage(100, 100, (canvas) =>
      drawPaintedScene(renderer.skia, canvas, paintedScene, nowMs, transition),
    ),
  );
}

function drawTransition(previous, next, elapsedMs) {
  const { paintedScene } = paintScene({ layers: [previous] });
  return drawFrame({ layers: [next] }, 0, {
    previousLayers: paintedScene.layers,
    elapsedMs,
  });
}

describe("flip", () => {
  const drawFlip = (elapsedMs) =>
    drawTransition(
      createLayer(RED, { type: "flip" }),
      createLayer(BLUE, { type: "flip" }),
      elapsedMs,
    );

  test("shows the new top over the old bottom while the card falls", () => {
    const { getPixel } = drawFlip(310);
    expect([getPixel(50, 25)[0], getPixel(50, 75)[2]]).toEqual([0, 0]);
  });

  test("widens the falling card in perspective", () => {
    expect(getInkBounds(drawFlip(260)).left).toBeLessThan(FRAME.x - 1);
  });

  test("ends on the new card", () => {
    expect(drawFlip(700).getPixel(50, 75)).toEqual([0, 0, 255, 255]);
  });

  test("turns the unchanged half of a card whose value has changed", () => {
    const createHalf = (value) =>
      createLayer(RED, { type: "flip", half: { side: "left", value } });
    expect(
      getInkBounds(drawTransition(createHalf("10"), createHalf("11"), 260))
        .left,
    ).toBeLessThan(FRAME.x - 1);
  });
});

test("a fade mixes both images halfway", () => {
  const [red, , blue] = drawTransition(
    createLayer(RED, { type: "fade" }),
    createLayer(BLUE, { type: "fade" }),
    210,
  ).getPixel(50, 50);
  expect(Math.min(red, blue)).toBeGreaterThan(40);
});

test("a slide passes the midpoint halfway", () => {
  const pixels = drawTransition(
    createLayer(RED, { type: "slide" }, { ...FRAME, x: 0 }),
    createLayer(RED, { type: "slide" }),
    325,
  );
  expect(getInkBounds(pixels).left).toBe(10);
});

test("a hand passing 12 takes the short way", () => {
  const createHand = (degrees) => ({
    rotation: { degrees },
    motion: { type: "spring" },
  });
  expect(getRotationDegrees(createHand(0), createHand(354), 0, 0)).toBe(-6);
});

test.each([
  [undefined, 93],
  [60, 90],
])(
  "continuous rotation with stepCount %s is at %d° after 15.5 s",
  (stepCount, expectedDegrees) => {
    expect(
      getRotationDegrees(
        { motion: { type: "rotate", periodMs: 60_000, stepCount } },
        undefined,
        1,
        15_500,
      ),
    ).toBeCloseTo(expectedDegrees);
  },
);

test("seconds text changes on the second", () => {
  const scene = {
    layers: [],
    seconds: { frame: FRAME, font: "Inter-Bold", size: 40, colour: RED },
  };
  const reference = drawFrame(scene, 7000);
  expect(getDifferenceRatio(reference, drawFrame(scene, 7999))).toBe(0);
  expect(getDifferenceRatio(reference, drawFrame(scene, 8000))).toBeGreaterThan(
    0,
  );
});
