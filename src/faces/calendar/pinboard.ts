/** Pinboard: a date card and handwritten notes, pinned to cork. */
import { splitPage } from "../composition/page";
import {
  drawFitted,
  drawFittedText,
  trimRect,
} from "../composition/pageRegions";
import { LOCK_FAINT_COLOUR } from "../composition/pageVariants";
import type { FaceEvent } from "../FaceInput";
import { WHITE } from "../primitives/colours";
import {
  clamp,
  createCenteredRect,
  createPoint,
  createRect,
  getCenter,
  getRectPoint,
  offsetPoint,
} from "../primitives/geometry";
import { createDropShadows } from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { drawText } from "../primitives/text";
import type { Rect, SceneNode } from "../scene";
import type { CalendarPage, CalendarText } from "./parts/defineCalendarFace";
import { defineCalendarFace } from "./parts/defineCalendarFace";
import { drawEventText } from "./parts/eventList";
import type { EventListStyle } from "./parts/EventListStyle";
import { drawDefaultFiller } from "./parts/filler";
import type { CalendarDay } from "./parts/monthGrid";
import {
  drawCork,
  drawPin,
  drawSlip,
  drawSnapshot,
  drawSquaredLeaf,
  PIN_COLOURS,
} from "./parts/stationery";

const INK = "#2A2420";
const MARKER = "#1B2F6E";
const HAND = "Caveat-SemiBold";
const NOTE_COLOURS = ["#FFEE8C", "#FFC9D0", "#BFE8DD"];

function drawDateCard({
  dayText,
  weekdayName,
  monthName,
}: CalendarText): SceneNode[] {
  const leaf = createRect(10, 7, 112, 104);
  return [
    rotateNodes(getCenter(leaf), 3, [
      ...drawSquaredLeaf(leaf),
      drawFittedText(dayText, createRect(30, 36, 68, 39), {
        font: HAND,
        fill: MARKER,
        stroke: { paint: MARKER, width: 1.4, join: "round" },
      }),
      strokePath(
        "M98 33C76 21 30 28 27 56 25 82 66 88 92 78 116 68 114 34 80 28",
        "#D8342AD8",
        2.2,
        ROUND_STROKE,
      ),
      drawText(weekdayName, createRect(22, 91, 92, 12), {
        font: HAND,
        size: 21,
        fill: INK,
      }),
      ...drawPin(createPoint(112, 15), "#D8342A", 5),
    ]),
    rotateNodes(createPoint(40, 12), -7, [
      fillPath(
        "M0 4H84l-2 3 2 3-2 3 2 3-2 3 2 3H0l2-3-2-3 2-3-2-3 2-3Z",
        "#16706BF2",
        createDropShadows(0.6, 0.4),
      ),
      drawText(monthName.toUpperCase(), createRect(5, 8, 74, 10), {
        font: "Nunito-Black",
        size: 11.5,
        letterSpacing: 1.2,
        fill: WHITE,
      }),
    ]),
  ];
}

function drawNote(note: string, row: Rect): SceneNode[] {
  const slip = createCenteredRect(
    getCenter(row),
    Math.min(row.width - 6, 134),
    clamp(row.height - 6, 20, 28),
  );
  return [
    rotateNodes(getCenter(slip), 1.5, [
      drawSlip(slip, NOTE_COLOURS[0]),
      drawText(note, trimRect(slip, 2, 4, 2, 14), {
        font: HAND,
        size: 16,
        fill: INK,
      }),
      ...drawPin(
        offsetPoint(getRectPoint(slip, 0, 0.5), 7.5, -2),
        PIN_COLOURS[0],
        3.4,
      ),
    ]),
  ];
}

/** A printed index card. */
function drawFiller(
  today: CalendarDay,
  frame: Rect,
  style: EventListStyle,
): SceneNode[] {
  const card = createCenteredRect(
    getCenter(frame),
    frame.width,
    Math.min(frame.height - 2, 180),
  );
  return [
    rotateNodes(getCenter(card), -160 / card.width, [
      drawSlip(card, "#FFFCF2"),
      ...drawDefaultFiller(today, trimRect(card, 4, 5, 3, 5), style),
      ...drawPin(getRectPoint(card, 0.43, 0), PIN_COLOURS[1], 3.4),
    ]),
  ];
}

function getListStyle(): EventListStyle {
  const style: EventListStyle = {
    titleFont: HAND,
    titleSize: 18,
    captionFont: "Nunito-Black",
    gridFont: "Nunito-Black",
    ink: INK,
    accent: "#7E1F16",
  };
  const drawEvent = (event: FaceEvent, row: Rect, index: number) => {
    const slip = createCenteredRect(
      getCenter(row),
      row.width,
      Math.min(row.height - 3, 54),
    );
    return [
      rotateNodes(getCenter(slip), ((index % 2 ? 1 : -1) * 220) / slip.width, [
        drawSlip(slip, NOTE_COLOURS[index]),
        ...drawEventText(event, trimRect(slip, -1, 5, 1, 16), style),
        ...drawPin(
          offsetPoint(getRectPoint(slip, 0, 0.5), 7.5, -3),
          PIN_COLOURS[index],
          3.4,
        ),
      ]),
    ];
  };
  return { ...style, drawEvent, drawNote, drawFiller };
}

function drawPage(page: CalendarPage): SceneNode[] {
  const { frame, art, layout } = page;
  const hasSnapshot = layout === "large";
  return [
    ...drawCork(frame),
    ...(hasSnapshot
      ? [
          rotateNodes(getRectPoint(art, 0.8, 0.5), 8, [
            drawFitted(trimRect(art, 36, 14, 22, 186), 70, 82, drawSnapshot()),
          ]),
        ]
      : []),
    drawFitted(
      trimRect(art, 10, hasSnapshot ? 104 : 6, layout === "wide" ? 10 : 2, 8),
      130,
      114,
      drawDateCard(page),
    ),
  ];
}

export const pinboardFace = defineCalendarFace({
  background: "#CF9D5F",
  getRegions: (page) =>
    splitPage(page, { small: 0.73, wide: 0.47, large: 0.57, tall: 0.46 }, 14),
  drawPage,
  getListStyle,
  drawEmblem: ({ dayText }) => [
    rotateNodes(createPoint(30, 30), -6, [
      fillPath("M6 9H54V47Q52 55 44 57H6Z", LOCK_FAINT_COLOUR),
      fillCircle(createPoint(30, 9), 5, WHITE),
      drawFittedText(dayText, createRect(9, 22, 42, 25), {
        font: "Nunito-Black",
        fill: WHITE,
      }),
    ]),
  ],
  drawWallpaper: (bounds) => [
    ...drawCork(bounds),
    ...[
      [16, 222, -7],
      [112, 322, 6],
      [24, 316, 4],
    ].map(([x, y, degrees], index) =>
      rotateNodes(createPoint(x + 33, y + 33), degrees, [
        drawSlip(createRect(x, y, 66, 66), NOTE_COLOURS[index]),
        ...drawPin(createPoint(x + 33, y + 6), PIN_COLOURS[index]),
      ]),
    ),
    rotateNodes(createPoint(140, 260), 8, [
      translateNodes(createPoint(102, 214), drawSnapshot(), 1.1),
    ]),
  ],
});
