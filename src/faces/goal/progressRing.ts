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
  offsetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawBevel,
  drawLitGround,
} from "../primitives/lighting";
import {
  fillCircle,
  fillRect,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
} from "../primitives/nodes";
import { splitPage } from "../primitives/page";
import {
  drawFitted,
  getBand,
  getFittedRect,
  getTopStrip,
  trimRect,
} from "../primitives/pageRegions";
import { LOCK_FAINT_COLOUR } from "../primitives/pageVariants";
import {
  createArcPath,
  createCirclePath,
  createTickPath,
} from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import { drawText } from "../primitives/text";
import type { Colour, Layer, Point, Rect, SceneNode, Stroke } from "../scene";
import type { GoalPage } from "./parts/defineGoalFace";
import { defineGoalFace } from "./parts/defineGoalFace";
import { hasArrived } from "./parts/goalStatus";
import type { ReadoutFrames } from "./parts/readoutLayout";
import { layOutCountColumn } from "./parts/readoutLayout";

interface Ring {
  name: string;
  colour: Colour;
  /** As a fraction of the dial's radius. */
  radiusFraction: number;
}

const DAY_RING: Ring = {
  name: "days",
  colour: "#4B3FD6",
  radiusFraction: 0.925,
};
const HOUR_RING: Ring = {
  name: "hours",
  colour: "#0E9AA7",
  radiusFraction: 0.8,
};
const MINUTE_RING: Ring = {
  name: "minutes",
  colour: "#F2803A",
  radiusFraction: 0.675,
};
const RINGS = [DAY_RING, HOUR_RING, MINUTE_RING];
const INK = "#1F2140";
const WIDTH_FRACTION = 0.095;

function getDial(art: Rect): Rect {
  return getFittedRect(
    trimRect(art, 8, 8, art.width > art.height * 1.15 ? 3 : 8, 8),
    1,
    1,
  );
}

/** The count and its detail sit inside the rings. */
function getReadoutFrames({ art, panel, layout }: GoalPage): ReadoutFrames {
  const dial = getDial(art);
  const hub = offsetRect(
    createCenteredRect(getCenter(dial), dial.width * 0.45, dial.width * 0.39),
    0,
    -dial.width * 0.02,
  );
  const title = layout === "wide" ? getBand(panel, 0, 0.6) : panel;
  return { ...layOutCountColumn(hub), title, prompt: title, align: "center" };
}

/** Names each ring beside a bead of its enamel. */
function drawRingLegend(row: Rect): SceneNode[] {
  return splitIntoColumns(row, RINGS.length, 4).flatMap((cell, index) => {
    const { name, colour } = RINGS[index];
    const bead = insetRect(getTopStrip(cell, 5), 4, 0);
    return [
      fillRect(
        bead,
        createVerticalGradient(bead, [
          colour,
          [0.3, lightenColour(colour, 0.35)],
          darkenColour(colour, 0.15),
        ]),
        2.5,
        createDropShadows(0.8, 0.3),
      ),
      drawText(name, trimRect(cell, 8), {
        font: "Nunito-Black",
        size: 10,
        fill: INK,
      }),
    ];
  });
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

function drawDial(dial: Rect): SceneNode[] {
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

function drawPlusSign(dial: Rect): SceneNode {
  return drawFitted(insetRect(dial, dial.width * 0.4), 10, 10, [
    strokePath("M5 0V10M0 5H10", DAY_RING.colour, 1.6, ROUND_STROKE),
  ]);
}

function drawPorcelain(bounds: Rect): SceneNode {
  return drawLitGround(bounds, "#EDEBFF", "#BDBDEB");
}

function drawPage(page: GoalPage): SceneNode[] {
  const dial = getDial(page.art);
  const activeArcs =
    page.state === "active"
      ? [drawArc(dial, DAY_RING, (360 * page.remainingDays) / page.totalDays)]
      : [];
  return [
    drawPorcelain(page.frame),
    ...drawDial(dial),
    ...(page.state === "unset" ? [drawPlusSign(dial)] : []),
    ...(page.layout === "wide"
      ? drawRingLegend(getTopStrip(getBand(page.panel, 0.62, 1), 20))
      : []),
    ...(hasArrived(page)
      ? RINGS.map((ring) => drawArc(dial, ring, 360))
      : activeArcs),
  ];
}

export const progressRingFace = defineGoalFace({
  background: "#ECEDF5",
  getRegions: (page) =>
    splitPage(page, { small: 0.81, wide: 0.48, large: 0.8, tall: 0.66 }, 14),
  getReadoutFrames,
  getReadoutStyle: () => ({
    valueFont: "Nunito-Black",
    textFont: "Nunito-Black",
    maxTitleSize: 22,
    ink: INK,
    valueColour: DAY_RING.colour,
    accent: "#08555E",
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
      ...drawDial(dial),
      ...RINGS.map((ring, index) => drawArc(dial, ring, 290 - index * 65)),
    ];
  },
});
