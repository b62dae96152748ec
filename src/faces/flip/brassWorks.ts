/** Brass Works: ivory cards in an open brass frame, beside the gear train that drives them. */
import { memoizeLatest } from "../../core/cache/memoizeLatest";
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createCenteredRect,
  createPoint,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  listCorners,
  offsetPoint,
  offsetRect,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createDropShadows, drawLitGround } from "../primitives/lighting";
import { drawScrew, METALS } from "../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillPathWithHoles,
  fillRect,
  strokePath,
} from "../primitives/nodes";
import { createCirclePath, createRectPath } from "../primitives/paths";
import { drawTimber } from "../primitives/timber";
import type { Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace, getHingeFrame } from "./parts/defineFlipFace";
import {
  createRodGradient,
  drawAxlePins,
  drawFallenCards,
  drawFlapShading,
  splitLockCard,
} from "./parts/flaps";
import { createTeethPath, drawGearTrain, drawWheel } from "./parts/gearTrain";
import { drawLockNumerals, drawNumerals } from "./parts/numerals";

const FONT = "Fraunces-SemiBold";

/** `accessory` is the gear train. */
const PLANS: PanelPlans = {
  square: {
    hours: [18, 64, 64, 64],
    minutes: [88, 64],
    caption: [24, 148, 122, 13],
    accessory: [8, 4, 154, 62],
  },
  wide: {
    hours: [22, 26, 106, 98],
    minutes: [136, 26],
    caption: [34, 147, 196, 14],
    accessory: [252, 0, 104, 164],
  },
  tall: {
    hours: [28, 92, 114, 92],
    minutes: [28, 196],
    caption: [26, 313, 118, 14],
    accessory: [4, 10, 162, 80],
  },
  banner: {
    hours: [16, 17, 106, 90],
    minutes: [130, 17],
    caption: [384, 30, 84, 70],
    accessory: [240, 22, 140, 86],
  },
};

function createOutline(card: Rect): string {
  return createRectPath(card, 4);
}

function drawFrame(display: Rect, floor: number): SceneNode[] {
  const frame = insetRect(offsetRect(display, 0, 2), -8, -9);
  const pillars = [frame.x, getRight(frame)].map((x) =>
    createRect(x - 3, frame.y - 5, 6, floor - frame.y + 5),
  );
  const rails = [frame.y, getBottom(frame)].map((y) =>
    createRect(frame.x, y - 1.8, frame.width, 3.6),
  );
  return [
    ...rails.map((rail) =>
      fillRect(
        rail,
        createRodGradient(rail, METALS.brass, "horizontal"),
        0,
        createDropShadows(2, 0.7),
      ),
    ),
    ...pillars.flatMap((pillar) => [
      fillRect(
        pillar,
        createRodGradient(pillar, METALS.brass, "vertical"),
        0,
        createDropShadows(2, 0.7),
      ),
      fillCircle(
        getRectPoint(pillar, 0.5, 0),
        4,
        createRadialGradient(
          offsetPoint(pillar, 1.6, -1.5),
          6,
          Object.values(METALS.brass),
        ),
      ),
    ]),
    ...listCorners(frame).flatMap((corner, index) =>
      drawScrew(corner, 3.4, METALS.brass, index * 40),
    ),
  ];
}

function drawGround(bounds: Rect): SceneNode {
  return drawLitGround(bounds, "#5A1A1E", "#170608");
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, accessory, display, panels, caption, shape } = stage;
  const base = createBand(bounds, shape === "banner" ? 122 : caption.y - 6);
  const plate = insetRect(caption, -6, -2);
  const axles = panels.map((card) =>
    createCenteredRect(getCenter(card), card.width + 16, 4),
  );
  return [
    drawGround(bounds),
    ...drawGearTrain(accessory),
    ...axles.map((axle) =>
      fillRect(axle, createRodGradient(axle, METALS.steel, "horizontal")),
    ),
    ...drawFrame(display, base.y),
    drawTimber(createRectPath(base), base, {
      light: "#3B2418",
      dark: "#0F0704",
    }),
    fillRect(
      { ...base, height: 1.6 },
      createHorizontalGradient(base, Object.values(METALS.brass)),
    ),
    fillRect(
      plate,
      createVerticalGradient(plate, ["#F2DA96", "#CFA650"]),
      2,
      createDropShadows(1, 0.7),
    ),
    ...panels.flatMap((card) =>
      drawFallenCards(card, createOutline, "#D8CAA8"),
    ),
  ];
}

function drawCard(card: Rect, { digits }: CardContent): SceneNode[] {
  return [
    fillPath(
      createOutline(card),
      createVerticalGradient(card, ["#FAF1D9", "#EADBB6"]),
    ),
    strokePath(
      createRectPath(insetRect(card, 1), 3.2),
      createVerticalGradient(card, ["#E8C877", "#9C732B"]),
      2,
    ),
    drawNumerals(card, digits, {
      font: FONT,
      fill: "#26140E",
      heightFraction: 0.6,
    }),
    drawFlapShading(createOutline(card), card, "#3D2A10"),
  ];
}

const getLockRimPath = memoizeLatest(
  (card: Rect) =>
    createTeethPath(getCenter(card), 33) +
    createCirclePath(getCenter(card), 29.5),
);

function drawLockCard(card: Rect, digits: string): SceneNode[] {
  return [
    fillPathWithHoles(getLockRimPath(card), withAlpha(WHITE, 0.85)),
    splitLockCard(card, [drawLockNumerals(card, digits, FONT, 0.64)], 1.2),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  return [
    drawGround(bounds),
    ...drawWheel(createPoint(168, 262), 70, METALS.bronze),
    ...drawGearTrain(createRect(-20, 330, 250, 110)),
    ...drawWheel(createPoint(62, 276), 52, METALS.brass),
    ...drawWheel(createPoint(134, 296), 23, METALS.steel),
    ...drawWheel(createPoint(176, 312), 22, METALS.copper),
  ];
}

export const brassWorksFace = defineFlipFace({
  backgroundColour: "#350F12",
  plans: PLANS,
  caption: {
    font: "Cinzel-Bold",
    size: 10.5,
    colour: "#2A1705",
    letterSpacing: 0.6,
  },
  drawBackground,
  drawCard,
  hardware: {
    getFrame: getHingeFrame,
    draw: (card) => drawAxlePins(card, METALS.brass, "#3D2A10"),
  },
  drawLockCard,
  drawWallpaper,
});
