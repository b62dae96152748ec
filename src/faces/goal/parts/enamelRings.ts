/** Three enamel rings between the gold wires of a dial. */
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
import { createDropShadows, drawBevel } from "../../primitives/lighting";
import { createTurnedGradient, METALS } from "../../primitives/metals";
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
  colour: "#E8452C",
  radiusFraction: 0.87,
};
export const HOUR_RING: Ring = {
  name: "hours",
  colour: "#F5B021",
  radiusFraction: 0.735,
};
export const MINUTE_RING: Ring = {
  name: "minutes",
  colour: "#19B8A6",
  radiusFraction: 0.6,
};
export const RINGS = [DAY_RING, HOUR_RING, MINUTE_RING];
const WIDTH_FRACTION = 0.112;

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

function drawGroove(dial: Rect, { colour, radiusFraction }: Ring): SceneNode {
  const dialRadius = dial.width / 2;
  return strokeCircle(
    getCenter(dial),
    dialRadius * radiusFraction,
    mixColours("#0A1240", colour, 0.17),
    dialRadius * (WIDTH_FRACTION + 0.012),
  );
}

export function drawDial(dial: Rect): SceneNode[] {
  const center = getCenter(dial);
  const radius = dial.width / 2;
  return [
    fillCircle(
      center,
      radius,
      createTurnedGradient(center, METALS.brass),
      createDropShadows(radius * 0.07, 0.6, "#050A30"),
    ),
    strokePath(
      createTickPath(center, radius * 0.955, radius * 0.99, { count: 120 }),
      "#4A321088",
      radius * 0.012,
    ),
    drawBevel(createCirclePath(center, radius), dial, radius * 0.018, 0.7),
    ...RINGS.map((ring) => drawGroove(dial, ring)),
    fillCircle(
      center,
      radius * 0.52,
      createDiagonalGradient(insetRect(dial, radius * 0.5), [WHITE, "#EFE6D0"]),
    ),
    strokePath(
      createTickPath(center, radius * 0.485, radius * 0.51, { count: 60 }),
      "#14205C55",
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
