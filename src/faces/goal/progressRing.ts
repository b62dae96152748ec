/** Progress Ring: three enamel rings in a gilt dial on cobalt, for the days, hours and minutes. */
import { splitPage } from "../composition/page";
import {
  drawFitted,
  getBottomStrip,
  getFittedRect,
  getTopStrip,
  trimRect,
} from "../composition/pageRegions";
import { LOCK_FAINT_COLOUR } from "../composition/pageVariants";
import type { FaceInput } from "../FaceInput";
import { darkenColour, lightenColour, WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
  getPolarPoint,
  getRectPoint,
  insetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import {
  fillRect,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
} from "../primitives/nodes";
import {
  createArcPath,
  createCirclePath,
  createTickPath,
} from "../primitives/paths";
import { drawText } from "../primitives/text";
import type { Layer, Point, Rect, SceneNode } from "../scene";
import type { GoalPage } from "./parts/defineGoalFace";
import { defineGoalFace } from "./parts/defineGoalFace";
import {
  createArcLayers,
  DAY_RING,
  drawArc,
  drawDial,
  HOUR_RING,
  MINUTE_RING,
  RINGS,
} from "./parts/enamelRings";
import type { GoalText } from "./parts/goalStatus";
import { hasArrived } from "./parts/goalStatus";
import type { ReadoutFrames } from "./parts/readoutLayout";

const NAVY = "#14205C";
const CREAM = "#FFF8E8";

function getDial(art: Rect): Rect {
  return getFittedRect(
    trimRect(art, 9, 8, art.width > art.height * 1.15 ? 2 : 9, 8),
    1,
    1,
  );
}

/** The count and its unit sit inside the rings. */
function getReadoutFrames(
  { art, panel, layout }: GoalPage,
  text: GoalText,
): ReadoutFrames {
  const dial = getDial(art);
  const getHubFrame = (y: number, width: number, height: number) =>
    createCenteredRect(
      getRectPoint(dial, 0.5, y),
      dial.width * width,
      dial.width * height,
    );
  const block = layout === "wide" ? trimRect(panel, 31, 0, 6) : panel;
  const detail = getBottomStrip(block, layout === "small" ? 8 : 12);
  return {
    count: getHubFrame(text.unit ? 0.455 : 0.47, 0.39, 0.2),
    unit: getHubFrame(0.635, 0.36, 0.06),
    title: trimRect(
      block,
      layout === "small" ? 0 : 5,
      0,
      detail.height + (layout === "small" ? 5 : 8),
    ),
    detail,
    prompt: block,
    align: "center",
  };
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
        fill: CREAM,
      }),
    ];
  });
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

/** Translucent enamel over rays and rings that are engraved around `dial`. */
function drawCobalt(bounds: Rect, dial: Rect): SceneNode[] {
  const center = getCenter(dial);
  const reach = Math.hypot(bounds.width, bounds.height);
  return [
    fillRect(
      bounds,
      createRadialGradient(center, reach * 0.7, [
        "#3A66F0",
        [0.45, "#1F3FC0"],
        "#101F78",
      ]),
    ),
    strokePath(
      createTickPath(center, dial.width / 2, reach, { count: 120 }),
      "#050A301C",
      1.2,
    ),
    strokePath(
      createRange(Math.ceil(reach / 9))
        .map((index) => createCirclePath(center, dial.width / 2 + index * 9))
        .join(""),
      "#FFFFFF12",
      0.6,
    ),
  ];
}

function drawRosette(center: Point, radius: number): SceneNode {
  const loops = createRange(36).map((index) =>
    createCirclePath(
      getPolarPoint(center, radius * 0.56, index * 10),
      radius * 0.44,
    ),
  );
  return strokePath(loops.join(""), METALS.brass.base, 0.4);
}

function drawPage(page: GoalPage): SceneNode[] {
  const dial = getDial(page.art);
  const activeArcs =
    page.state === "active"
      ? [drawArc(dial, DAY_RING, (360 * page.remainingDays) / page.totalDays)]
      : [];
  return [
    ...drawCobalt(page.frame, dial),
    ...drawDial(dial),
    ...(page.state === "unset" ? [drawPlusSign(dial)] : []),
    ...(page.layout === "wide"
      ? drawRingLegend(getTopStrip(trimRect(page.panel, 6), 20))
      : []),
    ...(hasArrived(page)
      ? RINGS.map((ring) => drawArc(dial, ring, 360))
      : activeArcs),
  ];
}

export const progressRingFace = defineGoalFace({
  background: "#1F3FC0",
  getRegions: (page) =>
    splitPage(page, { small: 0.72, wide: 0.47, large: 0.73, tall: 0.62 }, 14),
  getReadoutFrames,
  getReadoutStyle: () => ({
    valueFont: "Nunito-Black",
    textFont: "Nunito-Black",
    maxTitleSize: 22,
    ink: CREAM,
    valueColour: NAVY,
    unitColour: NAVY,
    accent: "#FFD978",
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
      ...drawCobalt(bounds, dial),
      ...drawDial(dial),
      ...RINGS.map((ring, index) => drawArc(dial, ring, 290 - index * 65)),
      drawRosette(getCenter(dial), dial.width * 0.22),
    ];
  },
});
