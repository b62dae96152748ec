/** Laboratory: a grey bench counter with a red filter window and toggle switches. */
import type { PanelPlans } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getBoundingRect,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createRuledGridPath, createRulingPath } from "../primitives/grids";
import {
  createDropShadows,
  drawGlassReflection,
  drawInnerShadow,
  drawLitGround,
} from "../primitives/lighting";
import {
  fillPathWithHoles,
  fillRect,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
} from "../primitives/nodes";
import {
  createLinePath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import { drawControls, drawLegend } from "./parts/benchControls";
import type { GlowColours } from "./parts/cathodes";
import {
  drawGlowingPath,
  drawLitCathode,
  drawLockCathode,
  drawSpill,
  drawUnlitCathodes,
} from "./parts/cathodes";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace } from "./parts/defineNixieFace";
import { drawSeparatorLamps } from "./parts/separator";

const FONT = "BarlowCondensed-SemiBold";
const GLOW: GlowColours = {
  core: "#FFE0CC",
  sheath: "#FF6A48",
  halo: "#FF1208",
};

/** `accessory` is the row of controls. */
const PLANS: PanelPlans = {
  square: {
    hours: [18, 34, 63, 60],
    minutes: [89, 34],
    caption: [21, 97, 128, 13],
    accessory: [14, 123, 142, 36],
  },
  wide: {
    hours: [38, 26, 134, 82],
    minutes: [192, 26],
    caption: [44, 140, 140, 15],
    accessory: [198, 124, 144, 38],
  },
  tall: {
    hours: [24, 44, 122, 92],
    minutes: [24, 140],
    caption: [24, 236, 122, 14],
    accessory: [12, 272, 146, 42],
  },
  banner: {
    hours: [34, 26, 124, 86],
    minutes: [172, 26],
    caption: [322, 26, 136, 20],
    accessory: [314, 68, 150, 42],
  },
};

function getBox(tube: Rect): Rect {
  return insetRect(tube, 13, tube.height * 0.17);
}

const TUBE_ART: TubeArt = {
  drawRear: (tube) => [
    fillRect(
      insetRect(tube, 2, 1),
      createHorizontalGradient(tube, [
        "#7A141466",
        [0.15, "#1A020288"],
        [0.85, "#1A020288"],
        "#5A0C0C66",
      ]),
      17,
    ),
    strokePath("M7 30Q6 8 24 6", "#FF7A6A44", 1.6, ROUND_STROKE),
    drawUnlitCathodes(getBox(tube), "#C0403030"),
  ],
  drawLit: (tube, digit) => [
    drawSpill(insetRect(tube, -6, -2), GLOW.halo, 0.4),
    ...drawLitCathode(digit, getBox(tube), GLOW, 4.8),
  ],
};

function getWindow({ display, caption, shape }: NixieStage): Rect {
  return insetRect(
    shape === "square" || shape === "tall"
      ? getBoundingRect([display, caption])
      : display,
    -5,
    -4,
  );
}

function drawEnamel(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#DDE0DA", "#A9AFAB"),
    drawSpeckles(bounds, {
      colour: "#2A302C14",
      count: 2200,
      width: 0.8,
      seed: 2,
    }),
  ];
}

/** The blue-grey case around the front panel. It follows a widget's corners, which are 22 points. */
function drawCaseRim(bounds: Rect, scale: number): SceneNode {
  const panel = createRectPath(
    insetRect(bounds, 4),
    Math.max(5, 22 / scale - 4),
  );
  return fillPathWithHoles(
    createRectPath(insetRect(bounds, -8)) + panel,
    createDiagonalGradient(bounds, ["#5F7A8C", "#2F404C"]),
    createDropShadows(1.2, 0.5),
  );
}

function drawFilterWindow(filter: Rect): SceneNode[] {
  const surround = insetRect(filter, -2.6);
  return [
    fillRect(
      surround,
      createDiagonalGradient(surround, ["#4C5156", "#121416"]),
      5,
      createDropShadows(1.4, 0.5),
    ),
    fillRect(
      filter,
      createVerticalGradient(filter, ["#240304", "#48070A", "#2A0305"]),
      3,
    ),
    drawInnerShadow(createRectPath(filter, 3), filter, 2),
  ];
}

function drawBackground(stage: NixieStage): SceneNode[] {
  const { bounds, accessory, caption, shape } = stage;
  const filter = getWindow(stage);
  const isRackMounted = shape === "wide" || shape === "banner";
  const handles = isRackMounted
    ? [bounds.x + 11, getRight(bounds) - 17].map((x) =>
        createRect(x, 30, 6, getBottom(stage.frame) - 60),
      )
    : [];
  return [
    ...drawEnamel(bounds),
    drawCaseRim(bounds, stage.scale),
    drawLegend(
      "ELECTRONIC COUNTER · TYPE 60",
      offsetPoint(getRectPoint(filter, 0.5, 0), 0, -9.5),
      7.5,
    ),
    ...handles.map((handle) =>
      fillRect(
        handle,
        createHorizontalGradient(handle, ["#6B7279", [0.3, WHITE], "#3B4047"]),
        3,
        createDropShadows(3.4, 0.5),
      ),
    ),
    ...drawFilterWindow(filter),
    ...(isRackMounted ? drawFilterWindow(insetRect(caption, -5, -2)) : []),
    ...drawControls(accessory),
    ...drawSeparatorLamps(stage, GLOW),
  ];
}

/** The instrument shows a damped wave. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const filter = createRect(20, 222, 160, 96);
  const wave = createRange(121).map((step) =>
    getRectPoint(
      insetRect(filter, 8),
      step / 120,
      0.5 - 0.5 * Math.exp(-step / 55) * Math.sin(step / 3.4),
    ),
  );
  return [
    ...drawEnamel(bounds),
    fillRect(
      createBand(bounds, bounds.y, 196),
      createVerticalGradient(createBand(bounds, bounds.y, 196), [
        "#2B3B47",
        "#506878",
      ]),
      0,
      createDropShadows(2, 0.5),
    ),
    strokePath(
      createRulingPath(createRect(20, 170, 160, 14), 8, "vertical"),
      "#141C22",
      3,
      ROUND_STROKE,
    ),
    ...drawFilterWindow(filter),
    strokePath(createRuledGridPath(filter, 16), "#FF5A4030", 0.5),
    ...drawGlowingPath(createLinePath(...wave), GLOW, 1.6),
    drawGlassReflection(createRectPath(filter, 3), filter),
    ...drawControls(createRect(16, 338, 168, 42)),
  ];
}

function drawLockTube(tube: Rect, digit: string, index: number): SceneNode[] {
  const filter = createBand(
    tube,
    0,
    tube.height > 90 ? tube.height - 24 : tube.height,
  );
  const toggle = createPoint(30, tube.height - 8);
  return [
    fillRect(insetRect(filter, -2, 0), withAlpha(WHITE, 0.2), 2),
    ...(tube.height > 90
      ? [
          strokeCircle(toggle, 7, withAlpha(WHITE, 0.7), 2),
          strokePath(
            formatPath`M${toggle}v${index % 2 === 0 ? -10 : 10}`,
            WHITE,
            4.5,
            ROUND_STROKE,
          ),
        ]
      : []),
    drawLockCathode(digit, insetRect(filter, 13, 13)),
  ];
}

export const laboratoryFace = defineNixieFace({
  backgroundColour: "#2A0305",
  plans: PLANS,
  gapFraction: 0.02,
  caption: { font: FONT, size: 12.5, colour: "#FFA48E", letterSpacing: 1.4 },
  tubeArt: TUBE_ART,
  drawBackground,
  cover: {
    getFrame: getWindow,
    draw: (stage) => [
      drawGlassReflection(
        createRectPath(getWindow(stage), 3),
        getWindow(stage),
        0.17,
      ),
    ],
  },
  lock: { drawLockTube },
  drawWallpaper,
});
