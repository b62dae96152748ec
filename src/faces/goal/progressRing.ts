/** Progress Ring: three enamel rings in grooves of white porcelain, for the days, hours and minutes. */
import type { FaceInput } from "../FaceInput";
import { darkenColour, lightenColour, WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getCenter,
  insetRect,
  offsetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { createDropShadows, drawLitGround } from "../primitives/lighting";
import {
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
import { createArcPath } from "../primitives/paths";
import { drawText } from "../primitives/text";
import type { Layer, Rect, SceneNode } from "../scene";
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
import { hasArrived } from "./parts/goalStatus";
import type { ReadoutFrames } from "./parts/readoutLayout";
import { layOutCountColumn } from "./parts/readoutLayout";

const INK = "#1F2140";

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
