/** Planner: ring-bound pages in an oxblood leather cover, with the events written by hand. */
import type { FaceEvent } from "../FaceInput";
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetRect,
  splitIntoRows,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createLinearGradient,
} from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { splitPage } from "../primitives/page";
import { drawMatteGround } from "../primitives/pageGrounds";
import {
  drawFitted,
  drawFittedText,
  splitIntoCells,
  trimRect,
} from "../primitives/pageRegions";
import type { CornerRadii } from "../primitives/paths";
import {
  createCirclePath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { drawText } from "../primitives/text";
import type { GradientStop, Rect, SceneNode } from "../scene";
import type { CalendarPage, CalendarText } from "./parts/defineCalendarFace";
import { defineCalendarFace } from "./parts/defineCalendarFace";
import type { EventListStyle } from "./parts/eventList";
import { drawEventText } from "./parts/eventList";

const PEN = "#1F3C86";
const OXBLOOD = "#8A2430";
const HAND = "Caveat-SemiBold";
const TAB_COLOURS = ["#E9B44C", "#7FB59A", "#E58F86", "#86A8D6"];

function drawCover(bounds: Rect): SceneNode[] {
  return [
    ...drawMatteGround(bounds, "#7C2630", "#3F0F16", 2.2),
    strokePath(createRectPath(insetRect(bounds, 3), 19), "#E7B98A90", 0.6, {
      dash: [2.6, 1.6],
    }),
  ];
}

function drawSheet(sheet: Rect, isBoundAtLeft: boolean): SceneNode[] {
  const shades = ["#D9CFB8", "#FBF6E8", "#FFFCF2", "#FAF4E4"];
  const stops: GradientStop[] = [0, 0.09, 0.5, 1].map((offset, index) => [
    offset,
    shades[index],
  ]);
  const [from, to] = isBoundAtLeft ? [0, 1] : [1, 0];
  const radii: CornerRadii = isBoundAtLeft ? [2, 13, 13, 2] : [13, 2, 2, 13];
  const dots = splitIntoCells(
    insetRect(sheet, 5),
    Math.round(sheet.width / 9),
    Math.round(sheet.height / 9),
  )
    .map((cell) => formatPath`M${getCenter(cell)}h.01`)
    .join("");
  return [
    fillPath(
      createRectPath(offsetRect(sheet, to - 0.5, 1.6), radii),
      "#D8CDB4",
      createDropShadows(1.6, 0.6),
    ),
    fillPath(
      createRectPath(sheet, radii),
      createLinearGradient(
        getRectPoint(sheet, from, 0),
        getRectPoint(sheet, to, 0),
        stops,
      ),
    ),
    strokePath(dots, "#7A8BA640", 0.7, ROUND_STROKE),
  ];
}

function drawRings(x: number, sheet: Rect): SceneNode[] {
  const ringCount = sheet.height > 230 ? 8 : 6;
  const rows = splitIntoRows(insetRect(sheet, 0, 8), ringCount).map(
    (row, index) => getCenter(row).y + (index < ringCount / 2 ? -3 : 3),
  );
  const createArcs = (dy: number, rise: number) =>
    rows.map((y) => formatPath`M${x - 8} ${y + dy}q8 ${-rise} 16 0`).join("");
  return [
    fillPath(
      rows
        .flatMap((y) =>
          [-8, 8].map((dx) => createCirclePath(createPoint(x + dx, y), 2.3)),
        )
        .join(""),
      "#3A1A14",
    ),
    strokePath(createArcs(1.4, -3), "#00000040", 2.6, ROUND_STROKE),
    strokePath(createArcs(0, 5), "#6B4A17", 3, ROUND_STROKE),
    strokePath(createArcs(-0.3, 5), "#D9B25E", 2, ROUND_STROKE),
    strokePath(createArcs(-0.8, 5), "#FFF6D2", 0.6, ROUND_STROKE),
  ];
}

function drawTabs(sheet: Rect): SceneNode[] {
  return splitIntoRows(
    createRect(getRight(sheet) - 4, sheet.y + 16, 10, sheet.height - 32),
    4,
    2,
  ).map((tab, index) =>
    fillRect(tab, TAB_COLOURS[index], 3, createDropShadows(0.8, 0.5)),
  );
}

function drawRibbon(x: number, length: number): SceneNode {
  return fillPath(
    formatPath`M${x} 0h9v${length}l-4.5-5-4.5 5Z`,
    createHorizontalGradient(createRect(x, 0, 9, 1), [
      "#B98A2E",
      "#F0CF7A",
      "#B07E25",
    ]),
    createDropShadows(1, 0.4),
  );
}

function drawHeading(
  { dayText, weekdayName, monthName }: CalendarText,
  frame: Rect,
): SceneNode {
  return drawFitted(frame, 110, 80, [
    drawFittedText(monthName.toUpperCase(), createRect(0, 0, 110, 8), {
      font: "Jost-Medium",
      letterSpacing: 1.6,
      fill: OXBLOOD,
    }),
    drawFittedText(dayText, createRect(0, 15, 110, 40), {
      font: "BodoniModa-Medium",
      fill: "#231C1A",
    }),
    strokePath("M20 71C40 69 70 69.5 92 68", "#FFD84D88", 9),
    drawText(weekdayName, createRect(0, 62, 110, 14), {
      font: HAND,
      size: 21,
      fill: PEN,
    }),
  ]);
}

function drawPage(page: CalendarPage): SceneNode[] {
  const { frame, art, layout } = page;
  const isSpread = layout === "wide";
  const spineX = isSpread ? art.width : 14;
  const sheet = trimRect(frame, 7, 12, 8, spineX + 1.5);
  const headingFrame = isSpread
    ? trimRect(art, 20, 18, 18, 16)
    : trimRect(art, layout === "small" ? 19 : 24, 22, 4, 22);
  return [
    ...drawCover(frame),
    ...(isSpread ? drawSheet(trimRect(art, 7, 1.5, 8, 8), false) : []),
    ...drawTabs(sheet),
    ...drawSheet(sheet, true),
    drawRibbon(isSpread ? 18 : frame.width - 28, layout === "large" ? 64 : 30),
    ...drawRings(spineX, sheet),
    drawHeading(page, headingFrame),
  ];
}

function getListStyle(): EventListStyle {
  const style: EventListStyle = {
    titleFont: HAND,
    titleSize: 19,
    captionFont: "Jost-Medium",
    gridFont: "Jost-Medium",
    ink: PEN,
    accent: OXBLOOD,
    ruleColour: "#7A8BA680",
  };
  const drawEvent = (event: FaceEvent, row: Rect) => [
    strokePath(
      formatPath`M${row.x + 0.4} ${getCenter(row).y - 3}l8-.6 .4 8.4-8.2 .4-.3-9`,
      PEN,
      0.9,
      ROUND_STROKE,
    ),
    ...drawEventText(event, trimRect(row, 0, 0, 0, 14), style),
  ];
  return { ...style, drawEvent };
}

export const plannerFace = defineCalendarFace({
  background: "#FBF6E8",
  getRegions: (page) => {
    const { art, panel } = splitPage(
      page,
      { small: 0.68, wide: 0.44, large: 0.54, tall: 0.45 },
      18,
    );
    return {
      art,
      panel: trimRect(panel, 0, 3, 0, page.layout === "wide" ? 11 : 13),
    };
  },
  drawPage,
  getListStyle,
  drawEmblem: ({ dayText }) => [
    fillPath(
      createRectPath(createRect(9, 3, 47, 54), [2, 8, 8, 2]),
      "#FFFFFF38",
    ),
    strokePath("M4 13h10M4 24h10M4 36h10M4 47h10", WHITE, 2.6, ROUND_STROKE),
    drawFittedText(dayText, createRect(17, 14, 34, 25), {
      font: HAND,
      fill: WHITE,
    }),
    strokePath("M21 48C30 45 40 45 50 45", WHITE, 1.6, ROUND_STROKE),
  ],
  drawWallpaper: (bounds) => {
    const sheet = createRect(42, 208, 136, 190);
    return [
      ...drawMatteGround(bounds, "#7C2630", "#3F0F16", 2.2),
      rotateNodes(getCenter(sheet), -9, [
        ...drawSheet(offsetRect(sheet, -139, 0), false),
        ...drawTabs(sheet),
        ...drawSheet(sheet, true),
        translateNodes(createPoint(0, 208), [drawRibbon(142, 110)]),
        ...drawRings(40.5, sheet),
      ]),
    ];
  },
});
