/** Console's desk, fader tracks, caps and light ladders. */
import {
  darkenColour,
  isLightColour,
  lightenColour,
  WHITE,
  withAlpha,
} from "../../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  offsetRect,
} from "../../primitives/geometry";
import type { Stops } from "../../primitives/gradients";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { createDropShadows, drawLitGround } from "../../primitives/lighting";
import { METALS } from "../../primitives/metals";
import { fillPath, fillRect, strokePath } from "../../primitives/nodes";
import {
  createPolygonPath,
  createRectPath,
  createTickPath,
} from "../../primitives/paths";
import { drawSpeckles } from "../../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { drawKnob, drawLinearLabels, drawWindow } from "./panel";
import { listScaleLabels } from "./readings";

export const FONT = "BarlowCondensed-SemiBold";
const LEGEND_COLOUR = "#DCE6EE";

/** A fader that runs for `length` from `start`, upwards or to the right. */
export interface Track {
  start: Point;
  length: number;
  isVertical: boolean;
}

/** Returns the rectangle that spans `along` on the track's axis, and `across` to its right or below it. */
export function getTrackRect(
  { start, isVertical }: Track,
  along: [number, number],
  across: [number, number],
): Rect {
  const length = along[1] - along[0];
  const breadth = across[1] - across[0];
  return isVertical
    ? createRect(start.x + across[0], start.y - along[1], breadth, length)
    : createRect(start.x + along[0], start.y + across[0], length, breadth);
}

export function drawLadder(track: Track, isLit: boolean): SceneNode[] {
  const lampCount = track.length > 100 ? 24 : 12;
  const pitch = track.length / lampCount;
  return createRange(lampCount).flatMap((index) => {
    const lamp = getTrackRect(
      track,
      [index * pitch + 0.9, (index + 1) * pitch - 0.9],
      [18, 27],
    );
    const colour = [
      "#46F06E",
      "#46F06E",
      "#46F06E",
      "#FFC72E",
      "#FFC72E",
      "#FF4633",
    ][Math.floor((index * 6) / lampCount)];
    return isLit
      ? [
          fillRect(lamp, colour, 1),
          fillRect(insetRect(lamp, 1.5), lightenColour(colour, 0.6), 1),
        ]
      : [fillRect(lamp, darkenColour(colour, 0.76), 1)];
  });
}

export function drawTrack(track: Track, maximum: number): SceneNode[] {
  const { length } = track;
  const ticks = createRange(13).map((index) => {
    const reach = index % 2 === 0 ? 12 : 8;
    return createRectPath(
      getTrackRect(
        track,
        [(index * length) / 12 - 0.3, (index * length) / 12 + 0.3],
        [-reach, reach],
      ),
    );
  });
  const [from, to] = [0, length].map((along) =>
    getTrackRect(track, [along, along], [-20, -20]),
  );
  return [
    fillPath(ticks.join(""), withAlpha(LEGEND_COLOUR, 0.7)),
    ...drawLinearLabels(
      listScaleLabels(maximum, length > 100 ? 6 : 3),
      from,
      to,
      { font: FONT, size: 8.5, fill: LEGEND_COLOUR },
    ),
    ...drawWindow(getTrackRect(track, [-5, length + 5], [-2, 2]), 2, "#04060A"),
    ...drawWindow(
      getTrackRect(track, [-1.5, length + 1.5], [16, 29]),
      2,
      "#06080B",
      drawLadder(track, false),
    ),
  ];
}

export function drawFaderCap(
  cap: Rect,
  colour: Colour,
  isVertical: boolean,
): SceneNode[] {
  const createGradient = isVertical
    ? createVerticalGradient
    : createHorizontalGradient;
  const dish: Stops = [
    lightenColour(colour, 0.5),
    [0.16, colour],
    [0.18, darkenColour(colour, 0.38)],
    [0.78, lightenColour(colour, 0.25)],
    [0.82, darkenColour(colour, 0.2)],
    darkenColour(colour, 0.5),
  ];
  const line = createCenteredRect(
    getCenter(cap),
    isVertical ? cap.width : 1.4,
    isVertical ? 1.4 : cap.height,
  );
  return [
    fillRect(cap, createGradient(cap, dish), 2, createDropShadows(3, 0.65)),
    fillRect(line, isLightColour(colour) ? "#15171B" : WHITE),
  ];
}

export function drawDesk(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#44688A", "#1A2C40"),
    drawSpeckles(bounds, {
      colour: "#FFFFFF0F",
      count: 1400,
      width: 0.6,
      seed: 9,
    }),
  ];
}

export function drawSeam(seam: Rect): SceneNode[] {
  return [
    fillRect(offsetRect(seam, 0.7, 0.7), "#FFFFFF2B"),
    fillRect(seam, "#0A121B"),
  ];
}

export function drawMaskingTape(tape: Rect): SceneNode {
  const createTornEnd = (side: number) =>
    createRange(7).map((index) =>
      offsetPoint(
        getRectPoint(tape, side, side === 1 ? index / 6 : 1 - index / 6),
        (index % 2) * 1.8,
        0,
      ),
    );
  return fillPath(
    createPolygonPath([...createTornEnd(0), ...createTornEnd(1)]),
    createVerticalGradient(tape, ["#F4E9C6", "#E2D2A2"]),
    createDropShadows(0.8, 0.5),
  );
}

export function drawKnobRow(y: number): SceneNode[] {
  return [28, 64, 106, 142].flatMap((x, index) => [
    strokePath(
      createTickPath(createPoint(x, y), 13.5, 15.5, {
        count: 9,
        startDegrees: -140,
        stepDegrees: 35,
      }),
      LEGEND_COLOUR,
      0.7,
    ),
    ...drawKnob(
      createPoint(x, y),
      11,
      index % 2 === 0 ? METALS.gunmetal : METALS.steel,
      index * 55 - 80,
    ),
  ]);
}
