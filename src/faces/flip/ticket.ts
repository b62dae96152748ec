/** Ticket: perforated admission stubs before a velvet curtain, with the date as their serial number. */
import { padTwoDigits } from "../../core/time/formatting";
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import type { FaceInput } from "../FaceInput";
import {
  BLACK,
  darkenColour,
  lightenColour,
  mixColours,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import {
  createBand,
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
  getPolarPoint,
  getRectPoint,
  getRight,
  insetRect,
  offsetRect,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createRulingPath,
  drawDots,
  listGridPoints,
} from "../primitives/grids";
import { createDropShadows, createShadow } from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
} from "../primitives/nodes";
import {
  createPolygonPath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawText } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, GradientStop, Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace } from "./parts/defineFlipFace";
import { drawLockNumerals, drawNumerals } from "./parts/numerals";

const FONT = "Oswald-Medium";
const INK = "#2A0F0C";
const STOCKS = ["#F7C948", "#F6E7CC"];
const TILT_DEGREES = [-2, 1.6];

const PLANS: PanelPlans = {
  square: {
    hours: [12, 10, 142, 62],
    minutes: [16, 79],
    caption: [20, 153, 130, 13],
  },
  wide: {
    hours: [10, 19, 167, 108],
    minutes: [187, 23],
    caption: [70, 151, 224, 14],
  },
  tall: {
    hours: [7, 48, 156, 108],
    minutes: [7, 168],
    caption: [18, 312, 134, 14],
  },
  banner: {
    hours: [8, 16, 166, 96],
    minutes: [178, 18],
    caption: [366, 28, 102, 74],
  },
};

/** Notched corners, and a row of torn perforations down each end. */
function createOutline(ticket: Rect): string {
  const notch = ticket.height * 0.1;
  const holeCount = 7;
  const pitch = (ticket.height - 2 * notch) / holeCount;
  const createEnd = (direction: number) =>
    formatPath`v${direction * pitch * 0.25}a${pitch * 0.25} ${pitch * 0.25} 0 0 0 0 ${direction * pitch * 0.5}v${direction * pitch * 0.25}`.repeat(
      holeCount,
    );
  const createNotch = (dx: number, dy: number) =>
    formatPath`a${notch} ${notch} 0 0 0 ${dx * notch} ${dy * notch}`;
  return formatPath`M${ticket.x + notch} ${ticket.y}H${getRight(ticket) - notch}${createNotch(1, 1)}${createEnd(1)}${createNotch(-1, 1)}H${ticket.x + notch}${createNotch(-1, -1)}${createEnd(-1)}${createNotch(1, -1)}Z`;
}

function drawTicket(
  ticket: Rect,
  stock: Colour,
  serial: string,
  drawMiddle: (middle: Rect) => SceneNode,
): SceneNode[] {
  const stubWidth = Math.min(27, ticket.width * 0.17);
  const middle = insetRect(ticket, stubWidth, ticket.height * 0.07);
  const drawStubText = (text: string, side: number, fill: Colour) => {
    const center = getRectPoint(insetRect(ticket, stubWidth * 0.56), side, 0.5);
    const style = {
      font: side === 0 ? FONT : "IBMPlexMono-SemiBold",
      size: 11.5,
      fill,
    } as const;
    return rotateNodes(center, side === 0 ? -90 : 90, [
      drawText(
        text,
        createCenteredRect(center, ticket.height * 0.76, 12),
        style,
      ),
    ]);
  };
  return [
    fillPath(
      createOutline(ticket),
      createVerticalGradient(ticket, [
        lightenColour(stock, 0.12),
        darkenColour(stock, 0.07),
      ]),
    ),
    drawSpeckles(insetRect(ticket, 6), {
      colour: "#6B3A1024",
      count: 260,
      width: 0.7,
      seed: 3,
    }),
    strokePath(createRectPath(middle, 3), "#B3231C", 1.5),
    strokePath(createRectPath(insetRect(middle, 2.2), 1.5), "#B3231C", 0.45),
    strokePath(
      createRulingPath(
        insetRect(ticket, stubWidth - 3.5, 1),
        ticket.width - 2 * stubWidth + 6.9,
        "vertical",
      ),
      "#3B0A10AA",
      1,
      { cap: "round", dash: [0.01, 2.8] },
    ),
    drawStubText("ADMIT ONE", 0, INK),
    drawStubText(serial, 1, "#A51A14"),
    drawMiddle(middle),
  ];
}

function drawCurtain(bounds: Rect): SceneNode[] {
  const random = createRandom(4);
  const foldCount = Math.round(bounds.width / 26);
  const stops = createRange(foldCount).flatMap((index): GradientStop[] => [
    [index / foldCount, "#2B0309"],
    [
      (index + random(0.25, 0.4)) / foldCount,
      mixColours("#8C0F20", "#C0202F", random()),
    ],
    [(index + random(0.6, 0.75)) / foldCount, "#680A17"],
  ]);
  return [
    fillRect(
      bounds,
      createHorizontalGradient(bounds, [...stops, [1, "#2B0309"]]),
    ),
    fillRect(
      bounds,
      createVerticalGradient(bounds, [
        "#12000499",
        [0.4, "#12000400"],
        "#12000455",
      ]),
    ),
  ];
}

function drawMarquee(sign: Rect): SceneNode[] {
  const bulbs = listGridPoints({ ...sign, height: 0 }, 11);
  return [
    fillRect(sign, "#14080A", 0, [createShadow(BLACK, 5)]),
    strokePath(createRectPath(sign), METALS.brass.base, 1.6),
    drawDots(bulbs, "#FFC35A44", 7),
    drawDots(bulbs, "#FFF2C4", 3),
  ];
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, panels, caption, shape } = stage;
  return [
    ...drawCurtain(bounds),
    ...drawMarquee(
      shape === "banner"
        ? createRect(360, 20, 110, 90)
        : createBand(insetRect(bounds, -3), caption.y - 4),
    ),
    ...panels.map((ticket, index) =>
      rotateNodes(getCenter(ticket), TILT_DEGREES[index], [
        fillPath(
          createOutline(offsetRect(ticket, 0.5, 1.3)),
          darkenColour(STOCKS[index], 0.4),
          createDropShadows(3, 0.6),
        ),
      ]),
    ),
  ];
}

function formatSerialNumber({
  localDateTime: { year, month, day },
}: FaceInput): string {
  return [year % 100, month, day].map(padTwoDigits).join("");
}

function drawCard(
  card: Rect,
  { digits, index, cardState }: CardContent,
): SceneNode[] {
  return drawTicket(card, STOCKS[index], cardState, (middle) =>
    drawNumerals(middle, digits, {
      font: "Inter-Black",
      fill: INK,
      heightFraction: 0.7,
      widthFraction: 0.86,
      minScaleX: 0.8,
    }),
  );
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const drawStar = (middle: Rect) =>
    fillPath(
      createPolygonPath(
        createRange(10).map((index) =>
          getPolarPoint(
            getCenter(middle),
            index % 2 === 0 ? 19 : 8,
            index * 36,
          ),
        ),
      ),
      "#B3231C",
    );
  const strips = [
    { y: 286, degrees: 16 },
    { y: 322, degrees: -20 },
  ].map(({ y, degrees }, stripIndex) =>
    rotateNodes(
      createPoint(100, y),
      degrees,
      listGridPoints(createBand(insetRect(bounds, -80), y, y), 112).flatMap(
        (corner, index) => {
          const ticket = createRect(corner.x, corner.y, 112, 58);
          return [
            fillPath(createOutline(ticket), INK, createDropShadows(3, 0.5)),
            ...drawTicket(
              ticket,
              STOCKS[stripIndex],
              String(407215 + index),
              drawStar,
            ),
          ];
        },
      ),
    ),
  );
  return [...drawCurtain(bounds), clipNodes(createRectPath(bounds), strips)];
}

export const ticketFace = defineFlipFace({
  backgroundColour: "#5C0A16",
  plans: PLANS,
  caption: { font: FONT, size: 11, colour: "#FFE7AE", letterSpacing: 1.4 },
  tiltDegrees: TILT_DEGREES,
  getCardState: formatSerialNumber,
  drawBackground,
  drawCard,
  drawLockCard: (card, digits) => [
    fillPath(createOutline(card), withAlpha(WHITE, 0.26)),
    strokePath("M9 3v54M67 3v54", WHITE, 1.4, {
      cap: "round",
      dash: [0.01, 3.6],
    }),
    drawLockNumerals(card, digits, "Inter-Black", 0.72),
  ],
  drawWallpaper,
});
