/** Motel: a walnut-veneer clock radio with a tuning scale and an amber pilot lamp. */
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createPoint,
  createRect,
  getBottom,
  getBoundingRect,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { createRulingPath } from "../primitives/grids";
import { createDropShadows, drawBevel } from "../primitives/lighting";
import { createPolishedGradient, METALS } from "../primitives/metals";
import { fillPath, fillRect, strokePath } from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import { drawTimber, TIMBERS } from "../primitives/timber";
import type { Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace } from "./parts/defineFlipFace";
import {
  createRodGradient,
  drawFallenCards,
  drawFlapShading,
  splitLockCard,
} from "./parts/flaps";
import { drawNumerals } from "./parts/numerals";
import {
  drawKnob,
  drawPilotLamp,
  drawSpeakerCloth,
  drawTuningScale,
} from "./parts/radioControls";

const FONT = "Jost-Medium";

/** `accessory` is the tuning scale. */
const PLANS: PanelPlans = {
  square: {
    hours: [20, 29, 63, 58],
    minutes: [87, 29],
    caption: [22, 94, 126, 13],
    accessory: [16, 120, 106, 29],
  },
  wide: {
    hours: [28, 29, 103, 88],
    minutes: [137, 29],
    caption: [34, 129, 200, 14],
    accessory: [260, 22, 86, 36],
  },
  tall: {
    hours: [26, 30, 118, 88],
    minutes: [26, 128],
    caption: [26, 225, 118, 14],
    accessory: [18, 254, 102, 30],
  },
  banner: {
    hours: [22, 22, 100, 84],
    minutes: [128, 22],
    caption: [236, 24, 76, 84],
    accessory: [332, 16, 134, 34],
  },
};

function createOutline(card: Rect): string {
  return createRectPath(card, 3);
}

function drawControls({ shape, accessory: scale }: PanelStage): SceneNode[] {
  if (shape === "square" || shape === "tall") {
    const knobCenter = offsetPoint(getRectPoint(scale, 1, 0.5), 22, 0);
    return [
      ...(shape === "tall"
        ? drawSpeakerCloth(createRect(18, 293, 134, 32))
        : []),
      ...drawKnob(knobCenter, 11),
      ...drawPilotLamp(offsetPoint(knobCenter, -15, -12)),
    ];
  }
  const knobY = shape === "wide" ? 135 : 102;
  return [
    ...drawSpeakerCloth(
      createRect(
        scale.x,
        getBottom(scale) + 7,
        scale.width,
        knobY - getBottom(scale) - 26,
      ),
    ),
    ...[scale.x + 15, getRight(scale) - 15].flatMap((x) =>
      drawKnob(createPoint(x, knobY), 13),
    ),
    ...drawPilotLamp(createPoint(getCenter(scale).x, knobY)),
  ];
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, display, caption, panels } = stage;
  const fascia = insetRect(getBoundingRect([display, caption]), -7, -6);
  const fasciaOutline = createRectPath(fascia, 7);
  const trim = createRectPath(insetRect(bounds, 5), 12);
  return [
    drawTimber(createRectPath(bounds), bounds, TIMBERS.walnut, 7),
    drawBevel(trim, bounds, 1.6, -0.5),
    drawBevel(createRectPath(bounds, 10), bounds, 6, 0.25),
    fillPath(fasciaOutline, "#0C0A09", createDropShadows(1.5, 0.6)),

    strokePath(
      fasciaOutline,
      createPolishedGradient(fascia, METALS.chrome),
      2.4,
    ),
    ...panels.flatMap((card) =>
      drawFallenCards(card, createOutline, "#5C4326"),
    ),
    ...drawTuningScale(stage.accessory),
    ...drawControls(stage),
  ];
}

function drawCard(card: Rect, { digits }: CardContent): SceneNode[] {
  return [
    fillPath(
      createOutline(card),
      createVerticalGradient(card, ["#34302C", [0.6, "#2B2622"], "#3F2E1B"]),
    ),
    drawNumerals(card, digits, {
      font: FONT,
      fill: createVerticalGradient(card, ["#FFF7E4", "#FFD48A"]),
      heightFraction: 0.66,
      widthFraction: 0.86,
    }),
    drawFlapShading(createOutline(card), card, "#050302"),
  ];
}

function drawLockCard(card: Rect, digits: string, index: number): SceneNode[] {
  const face = { ...card, height: 48 };
  return [
    splitLockCard(face, [
      drawNumerals(face, digits, {
        font: FONT,
        fill: WHITE,
        heightFraction: 0.88,
        widthFraction: 0.92,
      }),
    ]),
    strokePath(
      createRulingPath(createRect(1, 55, 75, 4), 3.7, "vertical"),
      withAlpha(WHITE, 0.7),
      1,
    ),
    strokePath(
      createRulingPath(createRect(1, 52, 75, 8), 18.5, "vertical"),
      WHITE,
      1.3,
    ),
    ...(index === 1 ? [fillPath("M44 50h8l-3 5v8h-2v-8Z", WHITE)] : []),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  return [
    drawTimber(createRectPath(bounds), bounds, TIMBERS.walnut, 7),
    fillRect(
      bounds,
      createVerticalGradient(bounds, ["#12080399", "#12080300"]),
    ),
    ...drawSpeakerCloth(createBand(insetRect(bounds, -6), 296)),
    fillRect(
      createBand(bounds, 293, 297),
      createRodGradient(
        createBand(bounds, 293, 297),
        METALS.brass,
        "horizontal",
      ),
    ),
    ...drawTuningScale(createRect(48, 238, 104, 34)),
    ...[26, 174].flatMap((x) => drawKnob(createPoint(x, 255), 14)),
    ...drawPilotLamp(createPoint(100, 222)),
  ];
}

export const motelFace = defineFlipFace({
  backgroundColour: "#3D2413",
  plans: PLANS,
  caption: { font: FONT, size: 10.5, colour: "#FFCB7A" },
  drawBackground,
  drawCard,
  drawLockCard,
  drawWallpaper,
});
