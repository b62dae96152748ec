/** Broadsheet: a newspaper's front page, with the weekday as its masthead and the events as headlines. */
import type { Page, PageRegions } from "../composition/page";
import {
  drawFittedText,
  getBottomStrip,
  getLeftStrip,
  getTopStrip,
  splitIntoCells,
  trimRect,
} from "../composition/pageRegions";
import { LOCK_SECONDARY_COLOUR } from "../composition/pageVariants";
import { WHITE } from "../primitives/colours";
import {
  clamp,
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawMatteGround } from "../primitives/grounds";
import {
  fillPath,
  fillRect,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import {
  createRectPath,
  formatPath,
  roundCoordinate,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawLabel, drawText } from "../primitives/text";
import type { Rect, SceneNode } from "../scene";
import type { CalendarPage, CalendarText } from "./parts/defineCalendarFace";
import { defineCalendarFace } from "./parts/defineCalendarFace";

const INK = "#1B1916";
const RED = "#9E1F17";
const DISPLAY_FONT = "BodoniModa-ExtraBold";

function drawNewsprint(bounds: Rect): SceneNode[] {
  const fold = createCenteredRect(getCenter(bounds), bounds.width, 14);
  return [
    ...drawMatteGround(bounds, "#FBE9D7", "#EBCFB6", 1.3),
    fillRect(
      fold,
      createVerticalGradient(fold, [
        "#5A3A1A00",
        [0.5, "#5A3A1A1C"],
        [0.5, "#FFFFFF40"],
        "#FFFFFF00",
      ]),
    ),
  ];
}

/** Columns of print too small to read. */
function drawBodyCopy(
  frame: Rect,
  columnCount: number,
  seed: number,
): SceneNode[] {
  const random = createRandom(seed);
  return splitIntoColumns(frame, columnCount, 5).flatMap((column) =>
    createRange(3).map((phase) => {
      const lines = createRange(Math.floor(column.height / 3.1) + 1).filter(
        (index) => index % 3 === phase,
      );
      const path = lines
        .map(
          (index) =>
            formatPath`M${column.x} ${column.y + index * 3.1}h${column.width * (random() < 0.14 ? random(0.3, 0.7) : 1)}`,
        )
        .join("");
      return strokePath(path, "#1B191678", 1.15, {
        dash: createRange(10).map((index) =>
          roundCoordinate(index % 2 ? 1 : random(1.5, 7)),
        ),
      });
    }),
  );
}

/** A halftone of a sunrise behind the page's main figure. */
function drawHalftone(frame: Rect, pitch: number): SceneNode[] {
  const cells = splitIntoCells(
    frame,
    Math.round(frame.width / pitch),
    Math.round(frame.height / pitch),
  );
  const sun = getRectPoint(frame, 0.85, 1.05);
  const getTone = (cell: Rect) =>
    clamp(
      Math.floor(
        5 -
          (5.5 * Math.hypot(cell.x - sun.x, cell.y - sun.y)) /
            Math.hypot(frame.width, frame.height),
      ),
      0,
      4,
    );
  return [
    fillRect(frame, INK),
    ...createRange(5).map((tone) =>
      strokePath(
        cells
          .filter((cell) => getTone(cell) === tone)
          .map((cell) => formatPath`M${getCenter(cell)}h.01`)
          .join(""),
        "#B8543F",
        pitch * (0.22 + tone * 0.17),
        ROUND_STROKE,
      ),
    ),
  ];
}

function drawMasthead(
  { weekdayName, monthName, date }: CalendarText,
  frame: Rect,
): SceneNode[] {
  const strap = getBottomStrip(frame, 14);
  const style = {
    font: "EBGaramond-Bold",
    size: 10,
    letterSpacing: 0.6,
    fill: INK,
  } as const;
  return [
    drawFittedText(
      `The ${weekdayName}`,
      trimRect(frame, 0, 0, 14 + (frame.height - 14) * 0.3),
      {
        font: DISPLAY_FONT,
        fill: INK,
      },
    ),
    fillPath(
      createRectPath(getTopStrip(strap, 1.6)) +
        createRectPath(getBottomStrip(strap, 0.6)),
      INK,
    ),
    drawText(`${monthName.toUpperCase()} ${date.year}`, trimRect(strap, 1), {
      ...style,
      align: "left",
    }),
    drawText(
      frame.width > 200 ? "MORNING EDITION" : `No. ${date.day}`,
      trimRect(strap, 1),
      { ...style, align: "right" },
    ),
  ];
}

function getMastheadFrame({ frame, layout }: Page): Rect {
  return createRect(
    14,
    frame.height < 140 ? 8 : 14,
    frame.width - 28,
    { small: 35, wide: frame.height < 140 ? 33 : 40, large: 50, tall: 40 }[
      layout
    ],
  );
}

function drawPage(page: CalendarPage): SceneNode[] {
  const { frame, art, layout, dayText } = page;
  const picture = getLeftStrip(
    art,
    Math.min(art.width * (layout === "tall" ? 1 : 0.62), art.height * 1.35),
  );
  const copy = trimRect(art, 1, 0, 0, picture.width + 5);
  return [
    ...drawNewsprint(frame),
    ...drawMasthead(page, getMastheadFrame(page)),
    ...drawHalftone(picture, Math.max(2.8, picture.width / 34)),
    drawFittedText(
      dayText,
      insetRect(picture, picture.width * 0.1, picture.height * 0.17),
      { font: DISPLAY_FONT, fill: "#FFF3E4" },
    ),
    ...(copy.width > 10
      ? drawBodyCopy(copy, Math.max(1, Math.round(copy.width / 48)), 3)
      : []),
    fillRect(
      layout === "wide"
        ? createRect(getRight(art) + 5, art.y, 0.6, art.height)
        : createRect(art.x, getBottom(art) + 4, art.width, 0.6),
      INK,
    ),
  ];
}

function getRegions(page: Page): PageRegions {
  const body = trimRect(
    page.frame,
    getBottom(getMastheadFrame(page)) + 5,
    14,
    11,
    14,
  );
  if (page.layout === "wide") {
    const art = getLeftStrip(body, body.width * 0.48);
    return { art, panel: trimRect(body, -3, 0, -2, art.width + 12) };
  }
  const art = getTopStrip(
    body,
    body.height * (page.layout === "small" ? 0.63 : 0.47),
  );
  return { art, panel: trimRect(body, art.height + 6) };
}

export const broadsheetFace = defineCalendarFace({
  background: "#F5DFCA",
  getRegions,
  drawPage,
  getListStyle: () => ({
    titleFont: "Fraunces-Black",
    titleSize: 14.5,
    captionFont: "Oswald-Medium",
    ink: INK,
    accent: RED,
    ruleColour: "#1B191690",
    gridFont: "EBGaramond-Bold",
  }),
  drawEmblem: ({ dayText }) => [
    strokePath("M4 5H56", WHITE, 3),
    strokePath(
      "M4 9.5H56M4 46H28M32 46H56M4 50.5H28M32 50.5H56M4 55H22M32 55H50",
      LOCK_SECONDARY_COLOUR,
      1.2,
    ),
    drawFittedText(dayText, createRect(4, 15, 52, 25), {
      font: DISPLAY_FONT,
      fill: WHITE,
    }),
  ],
  drawWallpaper: (bounds) => [
    ...drawNewsprint(bounds),
    rotateNodes(createPoint(100, 320), -8, [
      drawLabel("Late Edition", createPoint(100, 210), {
        font: DISPLAY_FONT,
        size: 28,
        fill: INK,
      }),
      strokePath("M-30 230H230", INK, 2.4),
      ...drawHalftone(createRect(14, 238, 116, 92), 3.4),
      ...drawBodyCopy(createRect(135, 239, 90, 90), 2, 4),
      ...drawBodyCopy(createRect(-34, 337, 259, 110), 5, 6),
    ]),
  ],
});
