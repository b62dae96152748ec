/** Days To Go: one huge cut-paper numeral on vermilion, over a scale that fills as the date nears. */
import {
  getBand,
  getBottomStrip,
  getLeftStrip,
  getTopStrip,
  trimRect,
} from "../composition/pageRegions";
import { LOCK_FAINT_COLOUR } from "../composition/pageVariants";
import { getSizeForCapHeight, measureText } from "../fonts";
import { mixColours, WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getRectPoint,
  getRight,
} from "../primitives/geometry";
import { drawSurfaceGrain } from "../primitives/grounds";
import { createDropShadows, createShadow } from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import { createTickPath, formatPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import type { GoalPage } from "./parts/defineGoalFace";
import { defineGoalFace } from "./parts/defineGoalFace";
import type { GoalText } from "./parts/goalStatus";
import type { ReadoutFrames } from "./parts/readoutLayout";

const CREAM = "#FFF6E4";
const GOLD = "#FFE9A8";
const NUMERAL_FONT = "Anton-Regular";
const TICK_COUNT = 40;

/** Rings that spread from `center`, each a slightly raised sheet. */
function drawRipples(bounds: Rect, center: Point, pitch: number): SceneNode[] {
  return [
    fillRect(bounds, "#9C170F"),
    ...createRange(7).map((index) => {
      const radius = pitch * (7 - index);
      return fillCircle(
        center,
        radius,
        mixColours("#A21A11", "#C52C14", index / 6),
        [createShadow("#4A050040", 4, 1, 2)],
      );
    }),
    ...drawSurfaceGrain(bounds, 0.7),
  ];
}

function drawProgressScale(frame: Rect, progress: number): SceneNode[] {
  const createTicks = (count: number) =>
    createRange(count)
      .map(
        (index) =>
          formatPath`M${getRectPoint(frame, index / TICK_COUNT, 1)}v${index % 10 === 0 ? -frame.height : -frame.height * 0.55}`,
      )
      .join("");
  return [
    strokePath(createTicks(TICK_COUNT + 1), "#5C0A04A0", 1.3, ROUND_STROKE),
    strokePath(
      createTicks(Math.round(progress * TICK_COUNT) + 1),
      CREAM,
      1.5,
      ROUND_STROKE,
    ),
  ];
}

function drawPage({
  frame,
  layout,
  progress,
  targetText,
}: GoalPage): SceneNode[] {
  const scale =
    layout === "wide"
      ? createRect(20, frame.height - 20, frame.width - 40, 7)
      : createRect(
          18,
          frame.height - (layout === "small" ? 19 : 26),
          frame.width - 36,
          7,
        );
  return [
    ...drawRipples(
      frame,
      getRectPoint(frame, 0.2, 0.45),
      Math.max(frame.width, frame.height) / 7.6,
    ),
    ...drawProgressScale(scale, progress),
    ...(layout === "large"
      ? [
          drawLabel(
            targetText.toUpperCase(),
            createPoint(getRight(scale), scale.y - 11),
            {
              font: "Inter-SemiBold",
              size: 9,
              letterSpacing: 1,
              fill: CREAM,
              align: "right",
            },
          ),
        ]
      : []),
  ];
}

/** The unit, the detail and the title form a column that starts where the numeral ends. */
function layOutWideReadout(
  art: Rect,
  panel: Rect,
  { value, unit: unitText }: GoalText,
): ReadoutFrames {
  const widthPerCapHeight =
    1.02 *
    measureText(value, NUMERAL_FONT, getSizeForCapHeight(NUMERAL_FONT, 1));
  const count = getLeftStrip(
    art,
    Math.min(art.height * widthPerCapHeight, art.width * 0.5),
  );
  const column = trimRect(panel, 0, 0, 0, count.width + 12);
  const unit = getTopStrip(column, Math.min(24, art.height * 0.2));
  const detailHeight = Math.min(12, art.height * 0.11);
  if (!unitText) {
    return {
      count,
      unit,
      title: getBand(column, 0.1, 0.64),
      detail: getTopStrip(getBand(column, 0.7, 1), detailHeight),
      prompt: panel,
    };
  }
  const body = trimRect(column, unit.height * 1.5);
  return {
    count,
    unit,
    detail: getTopStrip(body, detailHeight),
    title: trimRect(body, detailHeight + 10, 0, -3),
  };
}

function getReadoutFrames(
  { layout, art, panel }: GoalPage,
  text: GoalText,
): ReadoutFrames {
  if (layout === "wide") {
    return layOutWideReadout(art, panel, text);
  }
  if (layout === "tall") {
    return {
      title: getBand(panel, 0.08, 0.28),
      count: getBand(panel, 0.34, 0.68),
      unit: getTopStrip(getBand(panel, 0.73, 1), 15),
      detail: getTopStrip(getBand(panel, 0.83, 1), 15),
    };
  }
  const isSmall = layout === "small";
  const titleHeight = isSmall ? 22 : 36;
  const detailHeight = isSmall ? 10 : 15;
  const gap = isSmall ? 9 : 17;
  return {
    title: getTopStrip(panel, titleHeight),
    count: trimRect(panel, titleHeight + gap, 0, detailHeight + gap),
    detail: getBottomStrip(panel, detailHeight),
  };
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const center = createPoint(100, 310);
  const drawTicks = (count: number, colour: Colour) =>
    strokePath(
      createTickPath(center, 76, 92, { count, stepDegrees: 6 }),
      colour,
      2.2,
      ROUND_STROKE,
    );
  return [
    ...drawRipples(bounds, center, 34),
    drawTicks(60, "#5C0A0470"),
    drawTicks(44, CREAM),
    fillPath(
      "M62 299H106V280L140 310 106 340V321H62Z",
      CREAM,
      createDropShadows(3, 0.5, "#3D0400"),
    ),
  ];
}

export const daysToGoFace = defineGoalFace({
  background: "#BE2A17",
  getRegions: ({ layout, frame }) => {
    if (layout !== "wide") {
      return {
        art: frame,
        panel:
          layout === "small"
            ? trimRect(frame, 9, 14, 28, 17)
            : trimRect(frame, 14, 18, 44, 18),
      };
    }
    const body = trimRect(frame, 20, 16, 33, 20);
    return { art: body, panel: body };
  },
  getReadoutFrames,
  getReadoutStyle: () => ({
    valueFont: NUMERAL_FONT,
    textFont: "Inter-Bold",
    maxTitleSize: 24,
    ink: CREAM,
    accent: GOLD,
    valueShadows: createDropShadows(3.5, 0.5, "#3D0400"),
  }),
  drawPage,
  drawEmblem: ({ progress }) => [
    strokePath(
      createTickPath(createPoint(30, 30), 20, 28, { count: 20 }),
      LOCK_FAINT_COLOUR,
      2.6,
      ROUND_STROKE,
    ),
    strokePath(
      createTickPath(createPoint(30, 30), 20, 28, {
        count: Math.max(1, Math.round(progress * 20)),
        stepDegrees: 18,
      }),
      WHITE,
      2.6,
      ROUND_STROKE,
    ),
    strokePath("M20 30H39M31 22l8 8-8 8", WHITE, 3.6, ROUND_STROKE),
  ],
  drawWallpaper,
});
