/** Bell Jar: four bare cathode stacks on brass stems, under one glass dome. */
import type { PanelPlans } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getRectPoint,
  insetRect,
  offsetPoint,
  offsetRect,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createRadialGradient,
} from "../primitives/gradients";
import { drawDots, listGridPoints } from "../primitives/grids";
import { createDropShadows, drawLitGround } from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Rect, SceneNode } from "../scene";
import type { GlowColours } from "./parts/cathodes";
import {
  drawGlowingPath,
  drawLitCathode,
  drawLockCathode,
  drawSpill,
  drawUnlitCathodes,
} from "./parts/cathodes";
import { getLockCathodeBox } from "./parts/composeTubeLock";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace } from "./parts/defineNixieFace";
import {
  createDomePath,
  drawDomeGlass,
  drawDomeInterior,
  drawStand,
} from "./parts/dome";
import { drawSeparatorLamps } from "./parts/separator";

const GLOW: GlowColours = {
  core: "#FFFBE0",
  sheath: "#FFC94A",
  halo: "#FF8A0A",
};

/** `accessory` is the dome. */
const PLANS: PanelPlans = {
  square: {
    hours: [21, 58, 59, 64],
    minutes: [90, 58],
    caption: [24, 146, 122, 13],
    accessory: [12, 15, 146, 118],
  },
  wide: {
    hours: [62, 44, 112, 84],
    minutes: [190, 44],
    caption: [82, 150, 200, 13],
    accessory: [38, 13, 288, 125],
  },
  tall: {
    hours: [32, 84, 106, 88],
    minutes: [32, 190],
    caption: [24, 308, 122, 14],
    accessory: [16, 26, 138, 268],
  },
  banner: {
    hours: [56, 32, 102, 76],
    minutes: [172, 32],
    caption: [346, 24, 116, 80],
    accessory: [28, 12, 274, 104],
  },
};

function getBox(tube: Rect): Rect {
  return createRect(11, 6, 38, tube.height - 22);
}

const TUBE_ART: TubeArt = {
  drawRear: (tube) => {
    const box = getBox(tube);
    const stem = createRect(28.5, getBottom(box) + 5, 3, 34);
    return [
      fillRect(
        stem,
        createHorizontalGradient(stem, Object.values(METALS.brass)),
      ),
      strokePath(
        formatPath`M4 ${box.y + box.height * 0.5}V${stem.y - 8}q0 8 8 8H48q8 0 8-8V${box.y + box.height * 0.5}`,
        createHorizontalGradient(tube, ["#8F7238", "#5C4218", "#765A28"]),
        1.3,
      ),
      drawDots(
        [4, 56].map((x) => createPoint(x, box.y + box.height * 0.5)),
        "#E9CD88",
        3.4,
      ),
      fillCircle(
        createPoint(30, stem.y),
        3.6,
        createRadialGradient(
          createPoint(29, stem.y - 1),
          5,
          Object.values(METALS.brass),
        ),
      ),
      drawUnlitCathodes(box, "#C9B48A2E"),
    ];
  },
  drawLit: (tube, digit) => [
    drawSpill(insetRect(tube, -12), GLOW.halo, 0.24),
    ...drawLitCathode(digit, getBox(tube), GLOW, 4.6),
  ],
};

function drawDamask(bounds: Rect): SceneNode[] {
  const motifs = listGridPoints(insetRect(bounds, -14), 28, 21, 14).map(
    (point) =>
      formatPath`M${point}q5 5 0 11q-5-6 0-11m0 12q-3-6-7-5q2 5 7 5q3-6 7-5q-2 5-7 5l1.5 3-1.5 2-1.5-2Z`,
  );
  return [
    drawLitGround(bounds, "#17404F", "#061419"),
    fillPath(motifs.join(""), "#8FC2C41C"),
  ];
}

function drawBackground(stage: NixieStage): SceneNode[] {
  const { bounds, accessory: dome, caption, shape } = stage;
  const plaque =
    shape === "banner"
      ? [
          fillRect(
            insetRect(caption, 0, -2),
            "#EFE9DC",
            4,
            createDropShadows(2, 0.6),
          ),
        ]
      : [];
  return [
    ...drawDamask(bounds),
    ...drawDomeInterior(dome, GLOW.halo),
    ...plaque,
    ...drawSeparatorLamps(stage, GLOW),
  ];
}

/** A fern of glowing wire under the dome. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const dome = createRect(38, 196, 124, 176);
  const fronds = createRange(8).map((index) => {
    const reach = 36 - index * 4;
    return [-1, 1]
      .map(
        (side) =>
          formatPath`M100 ${346 - index * 14}q${side * reach * 0.7} 0 ${side * reach} ${-reach * 0.55}q${-side * reach * 0.7} 0 ${-side * reach} ${reach * 0.55}`,
      )
      .join("");
  });
  return [
    ...drawDamask(bounds),
    ...drawDomeInterior(dome, GLOW.halo),
    ...drawGlowingPath(`M100 372V232${fronds.join("")}`, GLOW, 1.5),
    ...drawDomeGlass(dome),
    ...drawStand(dome, 22),
  ];
}

function drawLockSurround(display: Rect): SceneNode[] {
  const dome = createBand(
    insetRect(display, -2, 0),
    display.y - 1,
    getBottom(display) - 3,
  );
  return [
    fillPath(createDomePath(dome), withAlpha(WHITE, 0.1)),
    strokePath(createDomePath(dome), withAlpha(WHITE, 0.8), 1.1),
    fillCircle(offsetPoint(getRectPoint(dome, 0.5, 0), 0, -2.8), 2.4, WHITE),
    fillRect(
      createBand(insetRect(dome, -1, 0), getBottom(dome), getBottom(dome) + 3),
      WHITE,
      1.5,
    ),
  ];
}

export const bellJarFace = defineNixieFace({
  backgroundColour: "#0C242D",
  plans: PLANS,
  gapFraction: 0.02,
  caption: {
    font: "EBGaramond-Bold",
    size: 13,
    colour: "#2B2114",
    isMixedCase: true,
    letterSpacing: 0.3,
  },
  tubeArt: TUBE_ART,
  drawBackground,
  cover: {
    getFrame: ({ accessory, bounds }) =>
      createBand(insetRect(accessory, -12), accessory.y - 2, getBottom(bounds)),
    draw: ({ accessory, shape }) => [
      ...drawDomeGlass(accessory),
      ...drawStand(
        accessory,
        { square: 29, wide: 26, tall: 32, banner: 10 }[shape],
      ),
    ],
  },
  lock: {
    drawLockTube: (tube, digit, index) => [
      drawLockCathode(
        digit,
        offsetRect(getLockCathodeBox(tube), index % 2 === 0 ? 5 : -5, 0),
      ),
    ],
    drawLockSurround,
  },
  drawWallpaper,
});
