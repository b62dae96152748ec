/** The card, barcode and flight path of a boarding pass. */
import { getTopStrip, trimRect } from "../../composition/pageRegions";
import { WHITE } from "../../primitives/colours";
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
  interpolate,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
} from "../../primitives/gradients";
import { createDropShadows } from "../../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import {
  createCirclePath,
  createLinePath,
  createRectPath,
  formatPath,
} from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import { drawLabel } from "../../primitives/text";
import type { Rect, SceneNode } from "../../scene";

export const NAVY = "#12305E";
export const TICKET_FONT = "BarlowCondensed-SemiBold";
export const AIRCRAFT =
  "M10 0Q10-1.3 6-1.4H2L-3-9H-5.2L-2.4-1.4H-6.5L-8.4-4H-10L-8.8 0-10 4H-8.4L-6.5 1.4H-2.4L-5.2 9H-3L2 1.4H6Q10 1.3 10 0Z";
export const HEADER_HEIGHT = 22;
const MAX_DESCENT_DEGREES = 6;

export function drawBarcode(frame: Rect): SceneNode {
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
export function drawTicket(ticket: Rect, main: Rect): SceneNode[] {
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
      font: TICKET_FONT,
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
export function drawRoute(frame: Rect, progress: number): SceneNode[] {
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
