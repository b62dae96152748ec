/** Boarding Pass: the goal is the destination, and the countdown is printed on the perforated stub. */
import type { Page, PageRegions } from "../composition/page";
import {
  getBottomStrip,
  getLeftStrip,
  getRightStrip,
  getTopStrip,
  trimRect,
} from "../composition/pageRegions";
import { WHITE } from "../primitives/colours";
import {
  clamp,
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRight,
  insetRect,
  offsetRect,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createCirclePath, createRectPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawText } from "../primitives/text";
import type { Colour, Rect, SceneNode } from "../scene";
import type { GoalPage } from "./parts/defineGoalFace";
import { defineGoalFace } from "./parts/defineGoalFace";
import type { ReadoutFrames } from "./parts/readoutLayout";
import {
  AIRCRAFT,
  drawBarcode,
  drawRoute,
  drawTicket,
  HEADER_HEIGHT,
  NAVY,
  TICKET_FONT,
} from "./parts/ticket";

const ORANGE = "#B93C0B";
const MONO = "IBMPlexMono-SemiBold";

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

function drawDetails(frame: Rect, targetText: string): SceneNode[] {
  return [
    drawText("DEPARTS", getTopStrip(frame, 7), {
      font: TICKET_FONT,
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
            font: TICKET_FONT,
            size: 22,
            fill: NAVY,
            align: "left",
          }),
        ]
      : []),
    ...(details
      ? [
          drawText("DESTINATION", offsetRect(getTopStrip(title, 7), 0, -8), {
            font: TICKET_FONT,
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
    valueFont: TICKET_FONT,
    textFont: TICKET_FONT,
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
