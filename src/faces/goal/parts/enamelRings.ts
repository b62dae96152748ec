/** Three enamel rings in the grooves of a porcelain dial. */
import {
  darkenColour,
  lightenColour,
  mixColours,
  WHITE,
} from "../../primitives/colours";
import {
  createCenteredRect,
  getCenter,
  getPolarPoint,
  insetRect,
  interpolate,
  splitIntoColumns,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createRadialGradient,
} from "../../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawBevel,
} from "../../primitives/lighting";
import { fillCircle, strokeCircle, strokePath } from "../../primitives/nodes";
import {
  createArcPath,
  createCirclePath,
  createTickPath,
} from "../../primitives/paths";
import type { Stage } from "../../primitives/stage";
import type {
  Colour,
  Layer,
  Point,
  Rect,
  SceneNode,
  Stroke,
} from "../../scene";

export interface Ring {
  name: string;
  colour: Colour;
  /** As a fraction of the dial's radius. */
  radiusFraction: number;
}
export const DAY_RING: Ring = {
  name: "days",
  colour: "#4B3FD6",
  radiusFraction: 0.925,
};
export const HOUR_RING: Ring = {
  name: "hours",
  colour: "#0E9AA7",
  radiusFraction: 0.8,
};
export const MINUTE_RING: Ring = {
  name: "minutes",
  colour: "#F2803A",
  radiusFraction: 0.675,
};
export const RINGS = [DAY_RING, HOUR_RING, MINUTE_RING];
const WIDTH_FRACTION = 0.095;

/** Strokes `path`, an arc of `radius` about `center`, as a rounded bead of enamel. */
function drawEnamel(
  path: string,
  center: Point,
  radius: number,
  width: number,
  colour: Colour,
  cap: Stroke["cap"],
): SceneNode {
  const outerRadius = radius + width / 2;
  const innerOffset = 1 - width / outerRadius;
  const paint = createRadialGradient(center, outerRadius, [
    [innerOffset, darkenColour(colour, 0.18)],
    [interpolate(innerOffset, 1, 0.35), colour],
    [interpolate(innerOffset, 1, 0.66), lightenColour(colour, 0.3)],
    [1, darkenColour(colour, 0.08)],
  ]);
  return strokePath(path, paint, width, { cap });
}

export function drawArc(
  dial: Rect,
  { colour, radiusFraction }: Ring,
  degrees: number,
  cap: Stroke["cap"] = "round",
): SceneNode {
  const center = getCenter(dial);
  const radius = (dial.width / 2) * radiusFraction;
  return drawEnamel(
    createArcPath(center, radius, 0, Math.max(0.5, degrees)),
    center,
    radius,
    (dial.width / 2) * WIDTH_FRACTION,
    colour,
    cap,
  );
}

function drawGroove(dial: Rect, { colour, radiusFraction }: Ring): SceneNode[] {
  const center = getCenter(dial);
  const radius = (dial.width / 2) * radiusFraction;
  const width = (dial.width / 2) * (WIDTH_FRACTION + 0.015);
  return [
    strokeCircle(center, radius, mixColours("#DADBEA", colour, 0.16), width),
    drawBevel(
      createCirclePath(center, radius + width / 2),
      dial,
      width * 0.13,
      -0.45,
    ),
    drawBevel(
      createCirclePath(center, radius - width / 2),
      createCenteredRect(center, 2 * radius),
      width * 0.13,
      0.45,
    ),
  ];
}

export function drawDial(dial: Rect): SceneNode[] {
  const center = getCenter(dial);
  const radius = dial.width / 2;
  return [
    fillCircle(
      center,
      radius * 1.02,
      createDiagonalGradient(dial, [WHITE, "#E7E8F0"]),
      [
        ...createDropShadows(radius * 0.06, 0.3, "#2A2A60"),
        createShadow(WHITE, radius * 0.12, -radius * 0.04, -radius * 0.05),
      ],
    ),
    ...RINGS.flatMap((ring) => drawGroove(dial, ring)),
    fillCircle(
      center,
      radius * 0.6,
      createDiagonalGradient(insetRect(dial, radius * 0.4), ["#E9EAF3", WHITE]),
      createDropShadows(radius * 0.02, 0.25, "#2A2A60"),
    ),
    strokePath(
      createTickPath(center, radius * 0.555, radius * 0.58, { count: 60 }),
      "#1F214040",
      radius * 0.007,
    ),
  ];
}

/** Shows an arc with one half-ring image, turned behind a clip on each side, so that no minute paints anything new. */
export function createArcLayers(
  stage: Stage,
  dial: Rect,
  ring: Ring,
  degrees: number,
): Layer[] {
  const center = getCenter(dial);
  const box = createCenteredRect(
    center,
    dial.width * (ring.radiusFraction + WIDTH_FRACTION / 2) + 2,
  );
  const [leftHalf, rightHalf] = splitIntoColumns(box, 2);
  const capFrame = createCenteredRect(
    getPolarPoint(center, (dial.width / 2) * ring.radiusFraction, 0),
    dial.width * WIDTH_FRACTION * 0.5 + 4,
  );
  const createHalf = (endDegrees: number, clip: Rect) =>
    stage.createLayer(
      `${ring.name}-half`,
      insetRect(rightHalf, -1),
      () => [drawArc(dial, ring, 180, "butt")],
      { rotation: { degrees: endDegrees - 180, pivot: center }, clip },
    );
  const createCap = (capDegrees: number) =>
    stage.createLayer(
      `${ring.name}-cap`,
      capFrame,
      () => [drawArc(dial, ring, 0)],
      { rotation: { degrees: capDegrees, pivot: center } },
    );
  return [
    createHalf(Math.min(degrees, 180), rightHalf),
    ...(degrees > 180 ? [createHalf(degrees, leftHalf), createCap(180)] : []),
    createCap(0),
    createCap(degrees),
  ];
}
