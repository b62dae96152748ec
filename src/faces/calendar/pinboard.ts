/** Pinboard: a date card and handwritten notes, pinned to cork. */
import type { FaceEvent } from "../FaceInput";
import { darkenColour, lightenColour, WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createDropShadows, drawLitGround } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { splitPage } from "../primitives/page";
import {
  drawFitted,
  drawFittedText,
  trimRect,
} from "../primitives/pageRegions";
import { LOCK_FAINT_COLOUR } from "../primitives/pageVariants";
import { formatPath } from "../primitives/paths";
import { drawText } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import type { CalendarPage, CalendarText } from "./parts/defineCalendarFace";
import { defineCalendarFace } from "./parts/defineCalendarFace";
import type { EventListStyle } from "./parts/eventList";
import { drawEventText } from "./parts/eventList";

const INK = "#2A2420";
const MARKER = "#1B2F6E";
const HAND = "Caveat-SemiBold";
const NOTE_COLOURS = ["#FFEE8C", "#FFC9D0", "#BFE8DD"];
const PIN_COLOURS = ["#2563C9", "#1F9A5B", "#F08A1C"];

function drawCork(bounds: Rect): SceneNode[] {
  const count = Math.min(1200, Math.round((bounds.width * bounds.height) / 45));
  const grains: [colour: Colour, width: number][] = [
    ["#E6BC8338", 2.8],
    ["#7A4A1E30", 2.2],
    ["#F5D6A570", 1.4],
    ["#4E2A0E78", 1],
  ];
  return [
    drawLitGround(bounds, "#D2A062", "#B47F45"),
    ...grains.map(([colour, width], seed) =>
      drawSpeckles(bounds, { colour, count, width, seed: seed * 7 }),
    ),
  ];
}

function drawPin(center: Point, colour: Colour, radius = 4): SceneNode[] {
  const head = offsetPoint(center, -radius * 0.2, -radius * 0.3);
  return [
    fillCircle(
      center,
      radius,
      darkenColour(colour, 0.22),
      createDropShadows(radius * 0.5, 0.5),
    ),
    fillCircle(
      head,
      radius * 0.74,
      createRadialGradient(
        offsetPoint(head, -radius * 0.25, -radius * 0.3),
        radius,
        [
          lightenColour(colour, 0.75),
          [0.35, colour],
          darkenColour(colour, 0.2),
        ],
      ),
    ),
  ];
}

/** A slip of paper whose lower right corner lifts off the board. */
function drawSlip(frame: Rect, colour: Colour): SceneNode {
  const { x, y, width, height } = frame;
  return fillPath(
    formatPath`M${x} ${y}h${width}q0 ${height * 0.7} 1 ${height - 1.4}q${-width * 0.3} 2 ${-width - 1} 1.4Z`,
    createDiagonalGradient(frame, [
      lightenColour(colour, 0.3),
      colour,
      darkenColour(colour, 0.05),
    ]),
    createDropShadows(1.8, 0.45, "#2E1604"),
  );
}

/** A leaf of squared paper, torn from a spiral pad. */
function drawSquaredLeaf(leaf: Rect): SceneNode[] {
  const { x, y, width, height } = leaf;
  const outline = formatPath`M${x} ${y}h${width}v${height}H${x}${"v-4h3a2.6 2.6 0 1 0 0-2.4h-3v-4".repeat(Math.round(height / 10.4))}Z`;
  const squares = createRange(16)
    .map(
      (index) =>
        formatPath`M${x + index * 7.4} ${y}v${height}M${x} ${y + index * 7.4}h${width}`,
    )
    .join("");
  return [
    fillPath(
      outline,
      createDiagonalGradient(leaf, [WHITE, "#F0EDE2"]),
      createDropShadows(2, 0.5, "#2E1604"),
    ),
    clipNodes(outline, [strokePath(squares, "#5B93C748", 0.45)]),
  ];
}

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

function getListStyle(): EventListStyle {
  const style: EventListStyle = {
    titleFont: HAND,
    titleSize: 18,
    captionFont: "Nunito-Black",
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
  const drawNote = (note: string, frame: Rect) => {
    const slip = createCenteredRect(
      getCenter(frame),
      Math.min(frame.width - 6, 140),
      Math.min(frame.height - 6, 92),
    );
    return [
      rotateNodes(getCenter(slip), 2, [
        drawSlip(slip, NOTE_COLOURS[0]),
        drawText(note, insetRect(slip, 8, 4), {
          font: HAND,
          size: slip.height > 50 ? 25 : 17,
          fill: INK,
          maxLines: slip.height > 50 ? 2 : 1,
          lineHeight: 1,
        }),
        ...drawPin(
          offsetPoint(getRectPoint(slip, 0.5, 0), 0, slip.height > 50 ? 6 : 0),
          PIN_COLOURS[0],
          3.4,
        ),
      ]),
    ];
  };
  return { ...style, drawEvent, drawNote };
}

/** An instant photograph of the sea, in a box of 70 by 82. */
function drawSnapshot(): SceneNode[] {
  const picture = createRect(5, 5, 60, 58);
  return [
    drawSlip(createRect(0, 0, 70, 82), "#FBFAF5"),
    fillRect(
      picture,
      createVerticalGradient(picture, [
        "#6FA9D6",
        [0.6, "#FFD3A1"],
        [0.6, "#2F7FA3"],
        "#1B5578",
      ]),
    ),
    fillCircle(createPoint(44, 31), 6, "#FFF4D0"),
    fillPath("M5 40V26C14 25 20 33 30 40Z", "#3D5B5A"),
    fillPath("M39 52V40l7 12ZM38 52v-9l-5 9ZM32 53h15l-3 3h-9Z", WHITE),
    ...drawPin(createPoint(35, 3), PIN_COLOURS[1]),
  ];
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
