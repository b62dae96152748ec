/** Boarding Pass: the goal is the destination, and the countdown is printed on the perforated stub. */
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
  interpolate,
  offsetRect,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import type { Page, PageRegions } from "../primitives/page";
import {
  getBottomStrip,
  getLeftStrip,
  getRightStrip,
  getTopStrip,
  trimRect,
} from "../primitives/pageRegions";
import {
  createCirclePath,
  createLinePath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawLabel, drawText } from "../primitives/text";
import type { Colour, Rect, SceneNode } from "../scene";
import type { GoalPage } from "./parts/defineGoalFace";
import { defineGoalFace } from "./parts/defineGoalFace";
import type { ReadoutFrames } from "./parts/readoutLayout";

const NAVY = "#12305E";
const ORANGE = "#B93C0B";
const FONT = "BarlowCondensed-SemiBold";
const MONO = "IBMPlexMono-SemiBold";
const AIRCRAFT =
  "M10 0Q10-1.3 6-1.4H2L-3-9H-5.2L-2.4-1.4H-6.5L-8.4-4H-10L-8.8 0-10 4H-8.4L-6.5 1.4H-2.4L-5.2 9H-3L2 1.4H6Q10 1.3 10 0Z";
const HEADER_HEIGHT = 22;
const MAX_DESCENT_DEGREES = 6;

function getTicketFrame(frame: Rect): Rect {
  return insetRect(frame, frame.height > 200 && frame.width > 200 ? 14 : 9);
}

function getRegions({ frame, layout }: Page): PageRegions {
  const ticket = getTicketFrame(frame);
  if (layout === "wide") {
    const art = getLeftStrip(ticket, ticket.width * 0.61);
    return {
      art,
      panel: trimRect(ticket, HEADER_HEIGHT + 8, 11, 9, art.width + 13),
    };
  }
  const art = getTopStrip(
    ticket,
    ticket.height * (layout === "large" ? 0.58 : 0.55),
  );
  return {
    art,
    panel: trimRect(
      ticket,
      art.height + (layout === "small" ? 9 : 16),
      layout === "tall" ? 12 : ticket.width * 0.22,
      layout === "small" ? 9 : 14,
      12,
    ),
  };
}

/** Returns the room on the main part for the destination, the route and, if there is any left, the details. */
function layOutBody(art: Rect): { title: Rect; route: Rect; details?: Rect } {
  const body = trimRect(art, HEADER_HEIGHT + 6, 12, 8, 12);
  if (body.height < 90) {
    return { title: trimRect(body, 0, 0, 16), route: getBottomStrip(body, 12) };
  }
  const title = getTopStrip(
    trimRect(body, 10),
    clamp(body.height * 0.34, 38, 52),
  );
  return {
    title,
    route: trimRect(body, 10 + title.height, 0, 28),
    details: getBottomStrip(body, 22),
  };
}

function drawSky(bounds: Rect): SceneNode[] {
  const random = createRandom(3);
  const drawCloudBank = (rise: number, colour: Colour) => {
    const top = getBottom(bounds) - rise;
    const puffs = createRange(Math.ceil(bounds.width / 17) + 1).map((index) =>
      createCirclePath(
        createPoint(
          bounds.x + index * 17,
          top + 14 + 9 * Math.sin(index * 0.9 + rise),
        ),
        random(11, 20),
      ),
    );
    return fillPath(
      puffs.join("") + createRectPath(getBottomStrip(bounds, rise - 16)),
      createVerticalGradient(createRect(0, top - 10, 1, 60), [
        colour,
        "#A9D3F2",
      ]),
    );
  };
  return [
    fillRect(bounds, createVerticalGradient(bounds, ["#1F66B8", "#9AD4F5"])),
    drawCloudBank(92, "#D3EAFB"),
    drawCloudBank(60, "#ECF6FE"),
    drawCloudBank(30, WHITE),
  ];
}

function drawBarcode(frame: Rect): SceneNode {
  const random = createRandom(17);
  const dash = createRange(40).map(() => Math.ceil(random(0, 3)) * 0.7);
  return frame.width > frame.height
    ? strokePath(
        createLinePath(
          getRectPoint(frame, 0, 0.5),
          getRectPoint(frame, 1, 0.5),
        ),
        "#141821",
        frame.height,
        { dash },
      )
    : strokePath(
        createLinePath(
          getRectPoint(frame, 0.5, 0),
          getRectPoint(frame, 0.5, 1),
        ),
        "#141821",
        frame.width,
        { dash },
      );
}

/** Two rounded cards that meet along a perforation, so that their corners form its notches. */
function drawTicket(ticket: Rect, main: Rect): SceneNode[] {
  const isStubAtRight = main.width < ticket.width;
  const stub = isStubAtRight
    ? trimRect(ticket, 0, 0, 0, main.width)
    : trimRect(ticket, main.height);
  const outline =
    createRectPath(main, isStubAtRight ? [13, 6, 6, 13] : [13, 13, 6, 6]) +
    createRectPath(stub, isStubAtRight ? [6, 13, 13, 6] : [6, 6, 13, 13]);
  const header = getTopStrip(ticket, HEADER_HEIGHT);
  return [
    fillPath(
      outline,
      createDiagonalGradient(ticket, [WHITE, "#F1EEE4"]),
      createDropShadows(2.6, 0.4, "#08254A"),
    ),
    clipNodes(outline, [
      fillRect(stub, "#F7C94826"),
      strokePath(
        createRange(9)
          .map((index) =>
            createCirclePath(getRectPoint(main, 0.95, 0.9), 12 + index * 9),
          )
          .join(""),
        "#2C7CCB14",
        0.7,
      ),
      fillRect(header, createHorizontalGradient(header, [NAVY, "#1E4F96"])),
      fillRect(
        createRect(ticket.x, getBottom(header), ticket.width, 1.8),
        "#F2762E",
      ),
    ]),
    strokePath(
      formatPath`M${stub.x} ${stub.y}${isStubAtRight ? formatPath`m0 7v${stub.height - 14}` : formatPath`m7 0h${stub.width - 14}`}`,
      "#6F9CC9",
      1.5,
      { cap: "round", dash: [0.01, 3.6] },
    ),
    drawLabel("BOARDING PASS", createPoint(ticket.x + 12, ticket.y + 11.5), {
      font: FONT,
      size: 11.5,
      letterSpacing: 1.4,
      fill: WHITE,
      align: "left",
    }),
    translateNodes(
      createPoint(getRight(ticket) - 19, ticket.y + 11.5),
      [fillPath(AIRCRAFT, WHITE)],
      0.7,
    ),
  ];
}

/** An arched flight path, with the aircraft at `progress` along it. */
function drawRoute(frame: Rect, progress: number): SceneNode[] {
  const room = trimRect(frame, 8, 3, 4, 3);
  const track = createCenteredRect(
    getCenter(room),
    room.width,
    Math.min(room.height, room.width * 0.11),
  );
  const getPosition = (fraction: number) =>
    getRectPoint(track, fraction, (2 * fraction - 1) ** 2);
  const createLeg = (from: number, to: number) =>
    createLinePath(
      ...createRange(21).map((index) =>
        getPosition(interpolate(from, to, index / 20)),
      ),
    );
  const fraction = interpolate(0.1, 0.9, progress);
  const aircraft = getPosition(fraction);
  const pitchDegrees =
    (Math.atan2(4 * (2 * fraction - 1) * track.height, track.width) * 180) /
    Math.PI;
  return [
    strokePath(createLeg(fraction, 1), "#12305E90", 1, {
      cap: "round",
      dash: [0.01, 3],
    }),
    strokePath(createLeg(0, fraction), "#F2762E", 1.5),
    fillCircle(getPosition(0), 2.6, "#F2762E"),
    strokeCircle(getPosition(1), 2.6, NAVY, 1.2),
    rotateNodes(aircraft, Math.min(pitchDegrees, MAX_DESCENT_DEGREES), [
      translateNodes(
        aircraft,
        [fillPath(AIRCRAFT, NAVY)],
        clamp(frame.height / 20, 0.7, 1.1),
      ),
    ]),
  ];
}

function drawDetails(frame: Rect, targetText: string): SceneNode[] {
  return [
    drawText("DEPARTS", getTopStrip(frame, 7), {
      font: FONT,
      size: 9,
      letterSpacing: 1,
      fill: ORANGE,
      align: "left",
    }),
    drawText(targetText.toUpperCase() || "OPEN", getBottomStrip(frame, 10), {
      font: MONO,
      size: 11,
      fill: NAVY,
      align: "left",
    }),
    drawBarcode(getRightStrip(frame, frame.width - 80)),
  ];
}

function drawPage({
  frame,
  art,
  panel,
  layout,
  progress,
  targetText,
  state,
}: GoalPage): SceneNode[] {
  const ticket = getTicketFrame(frame);
  const { title, route, details } = layOutBody(art);
  return [
    ...drawSky(frame),
    ...drawTicket(ticket, art),
    ...drawRoute(route, progress),
    ...(state === "unset"
      ? [
          drawText("Open ticket", title, {
            font: FONT,
            size: 22,
            fill: NAVY,
            align: "left",
          }),
        ]
      : []),
    ...(details
      ? [
          drawText("DESTINATION", offsetRect(getTopStrip(title, 7), 0, -8), {
            font: FONT,
            size: 9,
            letterSpacing: 1,
            fill: ORANGE,
            align: "left",
          }),
          ...drawDetails(details, targetText),
        ]
      : []),
    ...(layout === "small" || layout === "large"
      ? [
          drawBarcode(
            createRect(
              getRight(panel) + 6,
              panel.y,
              ticket.width * 0.22 - 17,
              panel.height,
            ),
          ),
        ]
      : []),
  ];
}

function getReadoutFrames({ art, panel }: GoalPage): ReadoutFrames {
  const block = createCenteredRect(
    getCenter(panel),
    panel.width,
    Math.min(panel.height, panel.width * 0.62),
  );
  const detailHeight = clamp(block.height * 0.15, 8, 12);
  return {
    title: trimRect(layOutBody(art).title, 3, 0, 2),
    count: trimRect(block, 0, 0, detailHeight * 1.8),
    detail: getBottomStrip(block, detailHeight),
  };
}

export const boardingPassFace = defineGoalFace({
  background: "#FAF8F2",
  getRegions,
  getReadoutFrames,
  getReadoutStyle: () => ({
    valueFont: FONT,
    textFont: FONT,
    textScale: 1.12,
    maxTitleSize: 27,
    ink: NAVY,
    accent: ORANGE,
  }),
  drawPage,
  drawEmblem: () => [
    strokePath(
      "M6 11H54Q58 11 58 15V25a5 5 0 0 0 0 10V45Q58 49 54 49H6Q2 49 2 45V35a5 5 0 0 0 0-10V15Q2 11 6 11Z",
      WHITE,
      2,
    ),
    strokePath("M45 15V46", WHITE, 1.6, { cap: "round", dash: [0.01, 4.2] }),
    translateNodes(createPoint(26, 30), [fillPath(AIRCRAFT, WHITE)], 1.35),
  ],
  drawWallpaper: (bounds) => [
    ...drawSky(bounds),
    strokePath(
      "M-20 400C60 390 120 350 96 316 78 294 46 322 72 338 104 354 140 290 150 244",
      WHITE,
      1.4,
      { cap: "round", dash: [3, 4.5] },
    ),
    rotateNodes(createPoint(155, 222), -76, [
      translateNodes(
        createPoint(155, 222),
        [fillPath(AIRCRAFT, WHITE, createDropShadows(1, 0.3, NAVY))],
        2,
      ),
    ]),
    rotateNodes(createPoint(120, 390), -12, [
      ...drawTicket(createRect(50, 362, 170, 80), createRect(50, 362, 116, 80)),
      drawBarcode(createRect(62, 394, 90, 18)),
    ]),
  ],
});
