/** Bell Jar: four bare cathode stacks on brass stems, under one glass dome. */
import type { ClockPlans } from "../primitives/clockStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  offsetRect,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawLitGround,
} from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import {
  createArcPath,
  createRectPath,
  createSectorPath,
  formatPath,
} from "../primitives/paths";
import {
  createBand,
  drawDots,
  listGridPoints,
} from "../primitives/surfaceLayout";
import { drawWoodGrain } from "../primitives/textures";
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
import { drawSeparatorLamps } from "./parts/separator";

const GLOW: GlowColours = {
  core: "#FFFBE0",
  sheath: "#FFC94A",
  halo: "#FF8A0A",
};

/** `accessory` is the dome. */
const PLANS: ClockPlans = {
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

function getShoulderRadius(dome: Rect): number {
  return Math.min(dome.width / 2, dome.height * 0.62);
}

function createDomePath(dome: Rect): string {
  const radius = getShoulderRadius(dome);
  return createRectPath(dome, [radius, radius, 0, 0]);
}

function drawWallpaperPattern(bounds: Rect): SceneNode[] {
  const motifs = listGridPoints(insetRect(bounds, -14), 28, 21, 14).map(
    (point) =>
      formatPath`M${point}q5 5 0 11q-5-6 0-11m0 12q-3-6-7-5q2 5 7 5q3-6 7-5q-2 5-7 5l1.5 3-1.5 2-1.5-2Z`,
  );
  return [
    drawLitGround(bounds, "#17404F", "#061419"),
    fillPath(motifs.join(""), "#8FC2C41C"),
  ];
}

function drawStand(dome: Rect, height: number): SceneNode[] {
  const ring = createRect(dome.x - 4, getBottom(dome) - 1, dome.width + 8, 5);
  const block = createRect(
    dome.x - 8,
    getBottom(ring),
    dome.width + 16,
    height,
  );
  const brass = createHorizontalGradient(ring, [
    METALS.brass.shade,
    [0.2, METALS.brass.highlight],
    [0.5, METALS.brass.base],
    METALS.brass.shade,
  ]);
  return [
    fillRect(
      block,
      createHorizontalGradient(block, [
        "#A9A398",
        [0.2, "#FAF6EC"],
        [0.7, "#DDD6C8"],
        "#8C867A",
      ]),
      3,
      createDropShadows(3, 0.7),
    ),
    clipNodes(createRectPath(block, 3), [
      rotateNodes(getCenter(block), -18, [
        drawWoodGrain(insetRect(block, -10, -50), {
          colour: "#6B675E26",
          count: 14,
          width: 0.7,
          seed: 5,
        }),
      ]),
    ]),
    fillRect(ring, brass, 2, createDropShadows(1)),
    fillRect(
      { ...offsetRect(insetRect(block, -2, 0), 0, height - 1), height: 3.4 },
      brass,
      1.7,
    ),
  ];
}

function drawDomeInterior(dome: Rect): SceneNode[] {
  const knob = offsetPoint(getRectPoint(dome, 0.5, 0), 0, -5.5);
  return [
    fillPath(createDomePath(dome), "#050B0EDD", [
      createShadow(withAlpha(GLOW.halo, 0.3), 16),
    ]),
    clipNodes(createDomePath(dome), [
      strokePath(
        createDomePath(dome),
        createVerticalGradient(dome, [
          withAlpha(GLOW.halo, 0.08),
          withAlpha(GLOW.halo, 0.4),
        ]),
        5,
      ),
    ]),
    fillCircle(
      knob,
      6,
      createRadialGradient(offsetPoint(knob, -1, -2), 8, [
        "#FFFFFF10",
        [0.6, "#FFFFFF30"],
        "#FFD38ACC",
      ]),
    ),
    drawDots([offsetPoint(knob, -2, -2.4)], "#FFFFFFDD", 2),
  ];
}

function drawDomeGlass(dome: Rect): SceneNode[] {
  const radius = getShoulderRadius(dome);
  const shoulder = offsetPoint(dome, radius, radius);
  const fade = createVerticalGradient({ ...dome, height: radius * 1.1 }, [
    "#FFFFFF99",
    "#FFFFFF08",
  ]);
  return [
    fillPath(
      createDomePath(dome),
      createHorizontalGradient(dome, [
        "#FFFFFF30",
        [0.03, "#FFFFFF08"],
        [0.1, "#FFFFFF14"],
        [0.24, "#FFFFFF00"],
        [0.94, "#FFFFFF00"],
        "#FFFFFF24",
      ]),
    ),
    strokePath(
      createDomePath(dome),
      createDiagonalGradient(dome, ["#FFFFFFBB", "#FFFFFF33", "#FFFFFF55"]),
      0.8,
    ),
    fillPath(
      createSectorPath(shoulder, radius - 12, radius - 5, 284, 312) +
        createSectorPath(shoulder, radius - 12, radius - 5, 314, 340),
      fade,
    ),
    strokePath(
      createArcPath(
        createPoint(getRight(dome) - radius, shoulder.y),
        radius - 5,
        35,
        80,
      ),
      fade,
      1.2,
      ROUND_STROKE,
    ),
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
    ...drawWallpaperPattern(bounds),
    ...drawDomeInterior(dome),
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
    ...drawWallpaperPattern(bounds),
    ...drawDomeInterior(dome),
    ...drawGlowingPath(`M100 372V232${fronds.join("")}`, GLOW, 1.5),
    ...drawDomeGlass(dome),
    ...drawStand(dome, 22),
  ];
}

/** The outer digits carry the shoulders of the dome. */
function drawLockTube(tube: Rect, digit: string, index: number): SceneNode[] {
  const isRow = tube.height > 90;
  const edges = isRow
    ? [
        `M-3 ${tube.height}V40Q-3-3 44-3H64`,
        "M-1-3H68",
        "M-8-3H61",
        `M63 ${tube.height}V40Q63-3 16-3H-4`,
      ]
    : ["M-6 84V40Q-6-10 64-10", "M66 84V40Q66-10-4-10", "M-6 0V80", "M66 0V80"];
  const base =
    isRow || index > 1
      ? [fillRect(createRect(-8, tube.height - 3, 76, 6), WHITE)]
      : [];
  return [
    strokePath(edges[index], withAlpha(WHITE, 0.75), 2),
    ...base,
    drawLockCathode(
      digit,
      offsetRect(getLockCathodeBox(tube), index % 2 === 0 ? 3 : -3, 0),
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
  drawLockTube,
  drawWallpaper,
});
