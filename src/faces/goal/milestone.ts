/** Milestone: the title, the days and the hours over a thin bar that ends at a pennant. */
import {
  createLockPage,
  getFallbackColours,
  LOCK_FAINT_COLOUR,
  LOCK_SECONDARY_COLOUR,
} from "../composition/pageVariants";
import { composeWallpaper } from "../composition/wallpaper";
import { defineFace } from "../defineFace";
import type { FaceInput } from "../FaceInput";
import { darkenColour, WHITE } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getBottom,
  getRight,
  interpolate,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createDropShadows, drawLightPool } from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createArcPath, formatPath } from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import type {
  Colour,
  Composition,
  Layer,
  Rect,
  SceneNode,
  Size,
} from "../scene";
import { createCompactCountLayer } from "./parts/defineGoalFace";
import { getGoalStatus, getGoalText } from "./parts/goalStatus";
import { createReadoutLayers } from "./parts/readout";

const FONT = "Inter-SemiBold";
const PENNANT = "M-3.5 0V-13L6-9-2-5.6V0Z";
const STONE = "M-4 0V-7a4 4 0 0 1 8 0V0Z";

function drawBar(progress: number): SceneNode[] {
  const position = createPoint(interpolate(6, 154, progress), 68);
  return [
    strokePath("M6 68H154", LOCK_FAINT_COLOUR, 2.4, ROUND_STROKE),
    strokePath(formatPath`M6 68L${position}`, WHITE, 2.4, ROUND_STROKE),
    fillCircle(position, 3.4, WHITE),
    translateNodes(createPoint(162, 70), [fillPath(PENNANT, WHITE)], 0.9),
  ];
}

function drawGauge(progress: number): SceneNode[] {
  const center = createPoint(38, 38);
  return [
    strokePath(
      createArcPath(center, 34, -140, 140),
      LOCK_FAINT_COLOUR,
      2.6,
      ROUND_STROKE,
    ),
    strokePath(
      createArcPath(center, 34, -140, interpolate(-139, 140, progress)),
      WHITE,
      2.6,
      ROUND_STROKE,
    ),
    translateNodes(createPoint(38, 70), [fillPath(PENNANT, WHITE)], 1.1),
  ];
}

function createRectangularLayers(stage: Stage, input: FaceInput): Layer[] {
  const text = getGoalText(input);
  const frames = {
    title: createRect(6, 5, 160, 21),
    count: createRect(5, 31, 92, 22),
    detail: createRect(100, 44, 68, 9),
    prompt: createRect(6, 14, 160, 36),
  };
  return createReadoutLayers(stage, text, frames, {
    valueFont: FONT,
    textFont: "Inter-Medium",
    maxTitleSize: 15,
    ink: WHITE,
    accent: LOCK_SECONDARY_COLOUR,
  });
}

function composeLock(input: FaceInput, size: Size): Composition {
  const { layout, stage, frame } = createLockPage(size);
  const { progress } = getGoalStatus(input);
  const isWide = layout === "wide";
  return {
    layers: [
      stage.createLayer(`progress-${progress}`, frame, () =>
        isWide ? drawBar(progress) : drawGauge(progress),
      ),
      ...(isWide
        ? createRectangularLayers(stage, input)
        : [
            createCompactCountLayer(
              stage,
              input,
              createRect(10, 30, 56, 14),
              FONT,
            ),
          ]),
    ],
  };
}

/** A lane winds over the downs, past a waymarker. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const drawHill = (y: number, rise: number, colour: Colour) =>
    fillPath(
      formatPath`M${bounds.x} ${y}H-20C40 ${y - rise} 110 ${y + rise} 220 ${y - rise / 2}H${Math.max(220, getRight(bounds))}V${getBottom(bounds)}H${bounds.x}Z`,
      createVerticalGradient(createRect(0, y - 20, 1, 90), [
        colour,
        darkenColour(colour, 0.2),
      ]),
    );
  return [
    fillRect(
      bounds,
      createVerticalGradient(createRect(0, 0, 1, 290), [
        "#3D5F7A",
        "#9DB4B8",
        "#F6DDB0",
      ]),
    ),
    drawLightPool(createPoint(64, 262), 80, "#FFF3CF", 0.9),
    drawHill(272, 22, "#9DB096"),
    drawHill(296, -30, "#6F9272"),
    drawHill(338, 34, "#456F54"),
    fillPath(
      "M118 302C80 316 140 326 104 346S30 380 -6 460H120C96 388 150 366 134 342S96 318 121 302Z",
      "#EBD9AE",
    ),
    translateNodes(
      createPoint(152, 396),
      [
        fillPath(
          STONE,
          createHorizontalGradient(createRect(-4, 0, 8, 1), [
            "#FBF6E8",
            "#B9B4A4",
          ]),
          createDropShadows(0.5),
        ),
        fillPath("M-4-7a4 4 0 0 1 8 0Z", "#C8402A"),
        strokePath("M-2.2-4.8h4.4M-1.5-3h3", "#4A463C", 0.5),
      ],
      4,
    ),
  ];
}

export const milestoneFace = defineFace({
  fallbackColours: getFallbackColours("#2B4436"),
  composeLock,
  composeWallpaper: (_input, size) => composeWallpaper(size, drawWallpaper),
});
