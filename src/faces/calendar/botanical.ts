/** Botanical: a tinted engraving of a different plant each month, on a foxed plate. */
import { splitPage } from "../composition/page";
import {
  drawFitted,
  drawFittedText,
  getBand,
  getBottomStrip,
  getLeftStrip,
  getRightStrip,
  trimRect,
} from "../composition/pageRegions";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getPolarPoint,
  getRectPoint,
  insetRect,
} from "../primitives/geometry";
import { drawMatteGround } from "../primitives/grounds";
import { drawLightPool } from "../primitives/lighting";
import { fillPath, strokePath } from "../primitives/nodes";
import { createArcPath, createRectPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawLabel, drawText } from "../primitives/text";
import type { Rect, SceneNode } from "../scene";
import type { CalendarPage, CalendarText } from "./parts/defineCalendarFace";
import { defineCalendarFace } from "./parts/defineCalendarFace";
import { drawAtSprout, ENGRAVING_INK } from "./parts/engraving";
import { getPlant, PLANT_SIZE } from "./parts/plants";

const ITALIC = "EBGaramond-MediumItalic";
const SEPIA = "#7A3F1E";

function drawFoxedPaper(bounds: Rect): SceneNode[] {
  const random = createRandom(12);
  return [
    ...drawMatteGround(bounds, "#F4F2DF", "#DFDDBE", 1),
    ...createRange(9).map(() =>
      drawLightPool(
        getRectPoint(bounds, random(), random()),
        random(5, 22),
        "#B58A42",
        0.12,
      ),
    ),
  ];
}

function drawPlant(month: number, frame: Rect): SceneNode {
  return drawFitted(
    frame,
    PLANT_SIZE.width,
    PLANT_SIZE.height,
    getPlant(month).draw(),
  );
}

function drawCaption(
  { dayText, monthName, weekdayName }: CalendarText,
  frame: Rect,
): SceneNode {
  return drawFitted(frame, 64, 74, [
    drawText(weekdayName, createRect(0, 0, 64, 9), {
      font: ITALIC,
      size: 13,
      fill: SEPIA,
    }),
    drawFittedText(dayText, createRect(0, 17, 64, 34), {
      font: "EBGaramond-Medium",
      fill: ENGRAVING_INK,
    }),
    strokePath("M14 58H50", SEPIA, 0.5),
    drawText(monthName.toUpperCase(), createRect(0, 64, 64, 8), {
      font: "EBGaramond-Bold",
      size: 11,
      letterSpacing: 0.5,
      fill: ENGRAVING_INK,
    }),
  ]);
}

function drawPage(page: CalendarPage): SceneNode[] {
  const { frame, art, layout, date } = page;
  const plate = trimRect(
    art,
    12,
    layout === "wide" ? 0 : 13,
    layout === "wide" ? 12 : 2,
    12,
  );
  const hasName = plate.height > 130;
  const isStacked = layout === "tall";
  const figure = isStacked
    ? getBand(plate, 0, 0.68)
    : getLeftStrip(plate, plate.width * 0.56);
  const caption = isStacked
    ? getBand(plate, 0.7, 0.98)
    : insetRect(
        getRightStrip(plate, plate.width * 0.44),
        plate.width * 0.02,
        plate.height * 0.16,
      );
  return [
    ...drawFoxedPaper(frame),
    strokePath(
      createRectPath(insetRect(frame, 5), 17),
      withAlpha(ENGRAVING_INK, 0.7),
      0.9,
    ),
    strokePath(
      createRectPath(insetRect(frame, 7), 15),
      withAlpha(ENGRAVING_INK, 0.5),
      0.35,
    ),
    drawPlant(date.month, trimRect(figure, 0, 0, hasName ? 13 : 0)),
    ...(hasName
      ? [
          drawText(getPlant(date.month).latinName, getBottomStrip(figure, 11), {
            font: ITALIC,
            size: 10,
            fill: SEPIA,
          }),
        ]
      : []),
    drawCaption(page, caption),
  ];
}

function drawEmblem({ dayText }: CalendarText): SceneNode[] {
  const center = createPoint(30, 29);
  const leaves = [-1, 1].flatMap((side) =>
    createRange(6).flatMap((index) => {
      const degrees = side * (160 - index * 25);
      const { x, y } = getPolarPoint(center, 24, degrees);
      return [-28, 32].map((spread) =>
        drawAtSprout(
          [x, y, degrees - side * 90 + spread, 10],
          [fillPath("M0 0C-34-30-26-70 0-100 26-70 34-30 0 0Z", WHITE)],
        ),
      );
    }),
  );
  return [
    strokePath(createArcPath(center, 24, 35, 325), WHITE, 0.9),
    ...leaves,
    drawLabel(dayText, center, {
      font: "EBGaramond-Bold",
      size: 28,
      fill: WHITE,
    }),
  ];
}

export const botanicalFace = defineCalendarFace({
  background: "#ECEAD2",
  getRegions: (page) =>
    splitPage(page, { small: 0.76, wide: 0.56, large: 0.64, tall: 0.64 }, 18),
  drawPage,
  getListStyle: () => ({
    titleFont: ITALIC,
    titleSize: 16,
    captionFont: "EBGaramond-Bold",
    gridFont: "EBGaramond-Medium",
    ink: ENGRAVING_INK,
    accent: SEPIA,
    singleAlign: "center",
    ruleColour: "#2C332340",
  }),
  drawEmblem,
  drawWallpaper: (bounds) => [
    ...drawFoxedPaper(bounds),
    ...[
      [11, -26, 240],
      [8, 76, 196],
      [7, 8, 226],
      [5, 104, 296],
      [2, 10, 326],
    ].map(([month, x, y]) => drawPlant(month, createRect(x, y, 140, 426 - y))),
  ],
});
