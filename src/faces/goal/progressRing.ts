/** Progress Ring: three enamel rings in grooves of white porcelain, for the days, hours and minutes. */
import type { FaceInput } from "../FaceInput";
import {
  darkenColour,
  lightenColour,
  mixColours,
  WHITE,
} from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getCenter,
  getPolarPoint,
  insetRect,
  interpolate,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createRadialGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawBevel,
  drawLitGround,
} from "../primitives/lighting";
import {
  fillCircle,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { LOCK_FAINT_COLOUR, splitPage } from "../primitives/page";
import { getFittedRect, trimRect } from "../primitives/pageRegions";
import { createArcPath, createCirclePath } from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import type { Colour, Layer, Point, Rect, SceneNode, Stroke } from "../scene";
import type { GoalPage } from "./parts/defineGoalFace";
import { defineGoalFace } from "./parts/defineGoalFace";
import { hasArrived } from "./parts/goalStatus";

interface Ring {
  name: string;
  colour: Colour;
  /** As a fraction of the dial's radius. */
  radiusFraction: number;
}

const DAY_RING: Ring = {
  name: "days",
  colour: "#4B3FD6",
  radiusFraction: 0.88,
};
const HOUR_RING: Ring = {
  name: "hours",
  colour: "#0E9AA7",
  radiusFraction: 0.665,
};
const MINUTE_RING: Ring = {
  name: "minutes",
  colour: "#F2803A",
  radiusFraction: 0.45,
};
const RINGS = [DAY_RING, HOUR_RING, MINUTE_RING];
const WIDTH_FRACTION = 0.15;

function getDial(art: Rect): Rect {
  return getFittedRect(
    trimRect(art, 11, 8, art.height > art.width * 0.7 ? 11 : 4, 11),
    1,
    1,
  );
}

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

function drawArc(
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
    strokeCircle(center, radius, mixColours("#D9DBE6", colour, 0.12), width),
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

function drawDial(dial: Rect, isComplete: boolean): SceneNode[] {
  const center = getCenter(dial);
  const radius = dial.width / 2;
  const symbol = isComplete ? "M-9 1l6 6 12-14" : "M-6 11V-10H9L4-4.5 9 1H-6";
  return [
    fillCircle(
      center,
      radius * 1.02,
      createDiagonalGradient(dial, [WHITE, "#E7E8F0"]),
      [
        ...createDropShadows(radius * 0.06, 0.26, "#2A2A60"),
        createShadow(WHITE, radius * 0.12, -radius * 0.04, -radius * 0.05),
      ],
    ),
    ...RINGS.flatMap((ring) => drawGroove(dial, ring)),
    translateNodes(
      center,
      [strokePath(symbol, DAY_RING.colour, 3, ROUND_STROKE)],
      radius / 68,
    ),
  ];
}

/** Shows an arc with one half-ring image, turned behind a clip on each side, so that no minute paints anything new. */
function createArcLayers(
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

function createLiveLayers(
  { stage, art }: GoalPage,
  { countdown }: FaceInput,
): Layer[] {
  if (countdown?.state !== "active") {
    return [];
  }
  return [
    ...createArcLayers(
      stage,
      getDial(art),
      HOUR_RING,
      countdown.remainingHours * 15,
    ),
    ...createArcLayers(
      stage,
      getDial(art),
      MINUTE_RING,
      countdown.remainingMinutes * 6,
    ),
  ];
}

function drawPorcelain(bounds: Rect): SceneNode {
  return drawLitGround(bounds, "#F7F7FC", "#D9DBEA");
}

function drawPage(page: GoalPage): SceneNode[] {
  const dial = getDial(page.art);
  const activeArcs =
    page.state === "active"
      ? [drawArc(dial, DAY_RING, (360 * page.remainingDays) / page.totalDays)]
      : [];
  return [
    drawPorcelain(page.frame),
    ...drawDial(dial, hasArrived(page)),
    ...(hasArrived(page)
      ? RINGS.map((ring) => drawArc(dial, ring, 360))
      : activeArcs),
  ];
}

export const progressRingFace = defineGoalFace({
  background: "#ECEDF5",
  getRegions: (page) =>
    splitPage(page, { small: 0.6, wide: 0.48, large: 0.65, tall: 0.56 }),
  getReadoutStyle: ({ layout }) => ({
    valueFont: "Nunito-Black",
    textFont: "Nunito-SemiBold",
    ink: "#1F2140",
    valueColour: DAY_RING.colour,
    accent: "#0A6670",
    align: layout === "wide" ? "left" : "center",
  }),
  drawPage,
  createLiveLayers,
  drawEmblem: ({ state, remainingDays, totalDays }) => {
    const center = createPoint(30, 30);
    const degrees =
      state === "active" ? Math.max(1, (360 * remainingDays) / totalDays) : 360;
    return [
      ...[26, 17.5, 9].map((radius) =>
        strokeCircle(center, radius, LOCK_FAINT_COLOUR, 6),
      ),
      ...(state === "unset"
        ? []
        : [
            strokePath(
              createArcPath(center, 26, 0, degrees),
              WHITE,
              6,
              ROUND_STROKE,
            ),
          ]),
    ];
  },
  drawWallpaper: (bounds) => {
    const dial = createRect(16, 208, 168, 168);
    return [
      drawPorcelain(bounds),
      ...drawDial(dial, false),
      ...RINGS.map((ring, index) => drawArc(dial, ring, 290 - index * 65)),
    ];
  },
});
