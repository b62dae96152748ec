/** Vellum: backlit translucent sheets in a paper lantern, with the next numeral faint behind each. */
import { getTimeParts } from "../../core/time/formatting";
import { getCaptionBand } from "../composition/panelCaption";
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import type { FaceInput } from "../FaceInput";
import { TRANSPARENT, WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createPoint,
  createRange,
  getCenter,
  getPolarPoint,
  getRectPoint,
  insetRect,
  offsetPoint,
  offsetRect,
} from "../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createRulingPath } from "../primitives/grids";
import { createShadow, drawSoftShape } from "../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawTimber } from "../primitives/timber";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace } from "./parts/defineFlipFace";
import { drawFlapShading, splitLockCard } from "./parts/flaps";
import { drawLockNumerals, drawNumerals } from "./parts/numerals";

const FONT = "Fraunces-Regular";
const INK = "#3A1D0C";

const PLANS: PanelPlans = {
  square: {
    hours: [9, 26, 74, 96],
    minutes: [87, 26],
    caption: [18, 144, 134, 14],
  },
  large: {
    hours: [9, 14, 74, 104],
    minutes: [87, 14],
    caption: [18, 135, 134, 11],
    week: [15, 150, 140, 16],
  },
  wide: {
    hours: [48, 11, 130, 122],
    minutes: [186, 11],
    caption: [70, 151, 224, 14],
  },
  tall: {
    hours: [22, 18, 126, 128],
    minutes: [22, 158],
    caption: [18, 312, 134, 14],
  },
  banner: {
    hours: [24, 9, 132, 110],
    minutes: [164, 9],
    caption: [356, 24, 108, 82],
  },
};

function drawFibres(area: Rect, count: number, colour: Colour): SceneNode {
  const random = createRandom(11);
  const fibres = createRange(count).map(
    () =>
      formatPath`M${getRectPoint(area, random(), random())}q${random(-5, 5)} ${random(-5, 5)} ${random(-9, 9)} ${random(-9, 9)}`,
  );
  return clipNodes(createRectPath(area), [
    strokePath(fibres.join(""), colour, 0.3),
  ]);
}

/** The shadow of a bamboo stem that grows up from `root`. */
function drawBambooShadow(
  root: Point,
  height: number,
  direction: number,
): SceneNode {
  const random = createRandom(height);
  const joints = createRange(Math.ceil(height / 42)).map((index) =>
    offsetPoint(root, direction * index * 3, -index * 42),
  );
  const stem = joints.map(
    (joint) =>
      formatPath`M${joint}l${direction * 3} -40.5h3.5l${-direction * 3} 40.5Z`,
  );
  const leaves = joints.flatMap((joint) =>
    createRange(4).map((index) => {
      const degrees = direction * (50 + index * 26 + random(-10, 10));
      const base = offsetPoint(joint, direction * 5, -42);
      const length = random(26, 44);
      return formatPath`M${base}Q${getPolarPoint(base, length * 0.4, degrees - 18)} ${getPolarPoint(base, length, degrees)}Q${getPolarPoint(base, length * 0.4, degrees + 18)} ${base}Z`;
    }),
  );
  return drawSoftShape([...stem, ...leaves].join(""), "#3A1504B0", 0.8);
}

function drawLantern(bounds: Rect, lamp: Point): SceneNode[] {
  return [
    fillRect(
      bounds,
      createRadialGradient(lamp, Math.max(bounds.width, bounds.height) * 0.72, [
        "#FFCF78",
        [0.4, "#DE8429"],
        [0.8, "#7A3210"],
        "#4A1C08",
      ]),
    ),
    drawFibres(bounds, 420, "#FFF3D23A"),
    drawBambooShadow(
      offsetPoint(getRectPoint(bounds, 0, 1), 8, 10),
      Math.min(bounds.height, 230),
      1,
    ),
    drawBambooShadow(
      offsetPoint(getRectPoint(bounds, 1, 1), -12, 30),
      Math.min(bounds.height, 200),
      -1,
    ),
  ];
}

function drawCedarRail(rail: Rect): SceneNode[] {
  return [
    fillRect(rail, INK, 0, [createShadow("#FFD78A", 4)]),
    drawTimber(createRectPath(rail), rail, {
      light: "#3F2312",
      dark: "#150A04",
    }),
  ];
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, display, panels } = stage;
  const rail = getCaptionBand(stage, 6);
  return [
    ...drawLantern(bounds, getCenter(display)),
    ...panels.flatMap((card) => [
      strokePath(
        formatPath`M${bounds.x} ${getCenter(card).y}h${bounds.width}`,
        INK,
        1,
      ),
      ...[-2.4, 1.8].map((degrees) =>
        rotateNodes(getCenter(card), degrees, [
          fillRect(insetRect(card, 0, -1.5), "#FFE9B877", 1, [
            createShadow("#FFD98A55", 7),
          ]),
        ]),
      ),
    ]),
    ...drawCedarRail(rail),
  ];
}

/** Each half of the minutes card previews the next value of its own digit. */
function getNextMinuteDigits(digits: string): string {
  return [...digits]
    .map((digit, index) =>
      digit === " " ? digit : (Number(digit) + 1) % (index === 0 ? 6 : 10),
    )
    .join("");
}

function getNextHours(
  { localDateTime, hour24 }: FaceInput,
  index: number,
): string {
  return index === 0
    ? getTimeParts({ hour: (localDateTime.hour + 1) % 24, minute: 0 }, hour24)
        .hours
    : "";
}

function drawCard(
  card: Rect,
  { digits, index, cardState }: CardContent,
): SceneNode[] {
  const outline = createRectPath(card, 1);
  const style = {
    font: FONT,
    heightFraction: 0.58,
    widthFraction: 0.88,
    minScaleX: 0.8,
  } as const;
  return [
    fillPath(
      outline,
      createVerticalGradient(card, [
        "#FFE3AA",
        [0.45, "#FFFDF2"],
        [0.55, "#FFFDF2"],
        "#FDD896",
      ]),
    ),
    drawNumerals(
      offsetRect(card, 0, card.height * 0.13),
      index === 0 ? cardState : getNextMinuteDigits(digits),
      {
        ...style,
        fill: TRANSPARENT,
        shadows: [createShadow("#C9782E55", 1.6)],
      },
    ),
    drawFibres(card, 90, "#B877304A"),
    strokePath(createRectPath(insetRect(card, 1.2)), "#D9974A66", 2.4),
    drawNumerals(card, digits, { ...style, fill: INK }),
    drawFlapShading(outline, card, "#C98B45", 0.14),
  ];
}

function drawLockCard(card: Rect, digits: string): SceneNode[] {
  return [
    ...[-6, 0, 5].map((degrees) =>
      rotateNodes(getCenter(card), degrees, [
        fillRect(insetRect(card, 2, 1), withAlpha(WHITE, 0.11), 1),
      ]),
    ),
    splitLockCard(card, [drawLockNumerals(card, digits, FONT)], 1),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const lattice =
    createRulingPath(offsetRect(bounds, 200 / 6, 0), 200 / 3, "vertical") +
    createRulingPath(createBand(bounds, 190), 70, "horizontal");
  return [
    ...drawLantern(bounds, createPoint(100, 320)),
    strokePath(
      lattice,
      createVerticalGradient(bounds, [
        [0.1, "#3A1D0C22"],
        [0.5, INK],
      ]),
      2,
    ),
    ...drawCedarRail(createBand(bounds, 400)),
  ];
}

export const vellumFace = defineFlipFace({
  backgroundColour: "#F6CD87",
  plans: PLANS,
  caption: {
    font: FONT,
    size: 12,
    colour: "#FFE2A8",
    isMixedCase: true,
    letterSpacing: 0.5,
  },
  getCardState: getNextHours,
  drawBackground,
  drawCard,
  drawLockCard,
  drawWallpaper,
});
