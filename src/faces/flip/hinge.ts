/** Hinge: outlined cards joined by a barrel hinge, for the lock screen. */
import { getTimeParts } from "../../core/time/formatting";
import { composeLockMargin, createLockStage } from "../composition/lockStage";
import { composeWallpaper } from "../composition/wallpaper";
import { defineFace } from "../defineFace";
import type { FaceInput } from "../FaceInput";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createCenteredRect,
  createRect,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawDots } from "../primitives/grids";
import { selectLayout } from "../primitives/layout";
import { createDropShadows, drawLitGround } from "../primitives/lighting";
import { drawScrew, METALS } from "../primitives/metals";
import { fillPath, fillRect, strokePath } from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import { drawText } from "../primitives/text";
import { drawBrushMarks } from "../primitives/textures";
import type { Composition, Rect, SceneNode, Size } from "../scene";
import { createRodGradient, splitLockCard } from "./parts/flaps";
import { drawNumerals } from "./parts/numerals";

const FONT = "BarlowCondensed-SemiBold";
const KNUCKLE_COUNT = 5;

function drawCard(card: Rect, digits: string): SceneNode[] {
  const radius = card.width * 0.13;
  const outline = createRectPath(insetRect(card, 0.8), radius);
  return [
    splitLockCard(
      card,
      [
        fillPath(
          outline,
          createVerticalGradient(card, [
            withAlpha(WHITE, 0.2),
            [0.5, withAlpha(WHITE, 0.08)],
            [0.5, withAlpha(WHITE, 0.18)],
            withAlpha(WHITE, 0.06),
          ]),
        ),
        strokePath(outline, WHITE, card.width > 40 ? 1.6 : 1.1),
        drawNumerals(card, digits, {
          font: FONT,
          fill: WHITE,
          heightFraction: 0.64,
          widthFraction: 0.78,
        }),
      ],
      card.height * 0.026,
    ),
  ];
}

/** Alternate knuckles carry a leaf that is riveted to the left or the right card. */
function drawBarrel(barrel: Rect): SceneNode[] {
  const { width } = barrel;
  const knuckles = splitIntoRows(barrel, KNUCKLE_COUNT, width * 0.2);
  const leaves = knuckles.map((knuckle, index) =>
    createRectPath(
      createCenteredRect(
        getRectPoint(knuckle, index % 2 === 0 ? -0.2 : 1.2, 0.5),
        width * 0.6,
        knuckle.height * 0.55,
      ),
    ),
  );
  const finials = [
    offsetPoint(getRectPoint(barrel, 0.5, 0), 0, -width * 0.5),
    offsetPoint(getRectPoint(barrel, 0.5, 1), 0, width * 0.5),
  ];
  return [
    fillPath(leaves.join(""), withAlpha(WHITE, 0.8)),
    fillPath(
      knuckles.map((knuckle) => createRectPath(knuckle, width * 0.2)).join(""),
      createHorizontalGradient(barrel, [
        withAlpha(WHITE, 0.8),
        [0.3, WHITE],
        withAlpha(WHITE, 0.55),
      ]),
    ),
    drawDots(finials, WHITE, width * 0.66),
  ];
}

function composeLock(input: FaceInput, size: Size): Composition {
  const isWide = selectLayout(size) === "wide";
  const stage = createLockStage(size);
  const { hours, minutes, period } = getTimeParts(
    input.localDateTime,
    input.hour24,
  );
  const row = isWide
    ? createRect(4, 5, period ? 141 : 164, 66)
    : createRect(5, 20, 66, 36);
  const gap = isWide ? 11 : 5;
  const cards = splitIntoColumns(row, 2, gap);
  const barrel = createCenteredRect(
    getCenter(row),
    gap * 0.56,
    row.height * 0.66,
  );
  const periodLayers = isWide
    ? (composeLockMargin({ ...input, showSeconds: false }, stage, FONT)
        ?.layers ?? [])
    : [
        stage.createSprite(
          `period-${period}`,
          createRect(24, 59, 28, 12),
          (frame) => [
            drawText(period, frame, {
              font: FONT,
              size: 11,
              letterSpacing: 1,
              fill: WHITE,
            }),
          ],
        ),
      ];
  return {
    layers: [
      ...[hours, minutes].map((digits, index) =>
        stage.createSprite(
          `card-${digits}`,
          cards[index],
          (card) => drawCard(card, digits),
          { motion: { type: "flip", id: `card-${index}` } },
        ),
      ),
      stage.createLayer("barrel", insetRect(barrel, -gap), () =>
        drawBarrel(barrel),
      ),
      ...periodLayers,
    ],
  };
}

/** A piano hinge joins two sheets of blued steel. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const barrel = createBand(bounds, 288, 310);
  const knuckles = splitIntoColumns(
    insetRect(barrel, -14, 0),
    Math.round(bounds.width / 32),
    1.6,
  );
  return [
    drawLitGround(bounds, "#3A4759", "#0D1219"),
    drawBrushMarks(bounds, {
      colour: withAlpha(WHITE, 0.035),
      count: 900,
      width: 0.3,
      seed: 2,
    }),
    fillRect(
      insetRect(barrel, -10, -34),
      createVerticalGradient(insetRect(barrel, 0, -34), [
        "#9AA3AE",
        "#626B77",
        "#7F8894",
      ]),
      0,
      createDropShadows(2.5, 0.6),
    ),
    fillRect(barrel, "#0B0E12", 0, createDropShadows(6, 0.7)),
    ...knuckles.flatMap((knuckle, index) => [
      fillRect(
        knuckle,
        createRodGradient(knuckle, METALS.chrome, "horizontal"),
        2,
      ),
      ...drawScrew(
        offsetPoint(getCenter(knuckle), 0, index % 2 === 0 ? -29 : 31),
        5,
        METALS.steel,
        index * 50,
      ),
    ]),
  ];
}

export const hingeFace = defineFace({
  fallbackColours: { background: "#1A222D", foreground: WHITE },
  composeLock,
  composeWallpaper: (_input, size) => composeWallpaper(size, drawWallpaper),
});
