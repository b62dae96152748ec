/** Planner: ring-bound pages in an oxblood leather cover, with the events written by hand. */
import { splitPage } from "../composition/page";
import {
  drawFitted,
  drawFittedText,
  trimRect,
} from "../composition/pageRegions";
import type { FaceEvent } from "../FaceInput";
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getCenter,
  insetRect,
  offsetRect,
  ORIGIN,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import { drawMatteGround, drawWoodBoard } from "../primitives/grounds";
import { createDropShadows, drawLightPool } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { drawLabel, drawText } from "../primitives/text";
import type { Rect, SceneNode } from "../scene";
import type { CalendarPage, CalendarText } from "./parts/defineCalendarFace";
import { defineCalendarFace } from "./parts/defineCalendarFace";
import { drawEventText } from "./parts/eventList";
import type { EventListStyle } from "./parts/EventListStyle";
import { drawFountainPen } from "./parts/fountainPen";
import {
  drawBoundSheet,
  drawRibbon,
  drawRings,
  drawTabs,
} from "./parts/ringBinder";

const PEN = "#1F3C86";
const OXBLOOD = "#8A2430";
const HAND = "Caveat-SemiBold";

function drawCover(bounds: Rect): SceneNode[] {
  return [
    ...drawMatteGround(bounds, "#7C2630", "#3F0F16", 2.2),
    strokePath(createRectPath(insetRect(bounds, 3), 19), "#E7B98A90", 0.6, {
      dash: [2.6, 1.6],
    }),
  ];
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
    ...(isSpread ? drawBoundSheet(trimRect(art, 7, 1.5, 8, 8), false) : []),
    ...drawTabs(sheet),
    ...drawBoundSheet(sheet, true),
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

function drawTaskList(): SceneNode[] {
  return [
    "Fresh flowers",
    "Call home",
    "A long walk",
    "Read a chapter",
  ].flatMap((task, index) => {
    const y = 262 + index * 27;
    return [
      strokePath(formatPath`M54 ${y + 12}H166`, "#7A8BA680", 0.4),
      ...(index === 2
        ? [strokePath(formatPath`M70 ${y + 2}l62 -1.5`, "#FFD84D88", 9)]
        : []),
      strokePath(
        formatPath`M56 ${y - 4}l8-.6 .4 8.4-8.2 .4-.3-9`,
        PEN,
        0.8,
        ROUND_STROKE,
      ),
      ...(index < 2
        ? [
            strokePath(
              formatPath`M57 ${y - 1}l3 4 7-11`,
              OXBLOOD,
              1.3,
              ROUND_STROKE,
            ),
          ]
        : []),
      drawLabel(task, createPoint(71, y), {
        font: HAND,
        size: 15,
        fill: PEN,
        align: "left",
      }),
    ];
  });
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const sheet = createRect(36, 204, 140, 190);
  const cover = createRect(-120, 196, 309, 207);
  return [
    drawWoodBoard(insetRect(bounds, -4), "#3E2A1E", 0, 4),
    drawLightPool(createPoint(70, 270), 220, "#FFC98A", 0.2),
    rotateNodes(getCenter(sheet), -9, [
      fillRect(
        cover,
        createDiagonalGradient(cover, ["#8E2C37", "#57161F"]),
        18,
        createDropShadows(6, 0.7),
      ),
      strokePath(createRectPath(insetRect(cover, 3), 15), "#E7B98A90", 0.6, {
        dash: [2.6, 1.6],
      }),
      ...drawBoundSheet(offsetRect(sheet, -143, 0), false),
      ...drawTabs(sheet),
      ...drawBoundSheet(sheet, true),
      drawLabel("THIS WEEK", createPoint(55, 232), {
        font: "Jost-Medium",
        size: 10,
        letterSpacing: 2,
        fill: OXBLOOD,
        align: "left",
      }),
      ...drawTaskList(),
      translateNodes(createPoint(0, 204), [drawRibbon(148, 44)]),
      ...drawRings(34.5, sheet),
    ]),
    translateNodes(createPoint(212, 318), [
      rotateNodes(ORIGIN, 52, drawFountainPen()),
    ]),
  ];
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
  drawWallpaper,
});
