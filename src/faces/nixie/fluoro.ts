/** Fluoro: one long vacuum fluorescent tube, with a grid before each teal numeral. */
import type { PanelPlans } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBoundingRect,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetRect,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createRulingPath } from "../primitives/grids";
import {
  createDropShadows,
  createGlow,
  createShadow,
  drawLitGround,
} from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import { clipNodes, fillPath, fillRect, strokePath } from "../primitives/nodes";
import {
  createEllipsePath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import type { Rect, SceneNode } from "../scene";
import { drawSpill } from "./parts/cathodes";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace } from "./parts/defineNixieFace";
import { createHoneycombPath, drawMesh } from "./parts/glassTube";
import { createBarsPath, listSegments } from "./parts/segments";

const PHOSPHOR = "#19F0D2";

const PLANS: PanelPlans = {
  square: {
    hours: [19, 48, 62, 56],
    minutes: [89, 48],
    caption: [18, 143, 134, 15],
  },
  large: {
    hours: [19, 28, 62, 64],
    minutes: [89, 28],
    caption: [18, 126, 134, 11],
    week: [15, 146, 140, 16],
  },
  wide: {
    hours: [56, 30, 114, 84],
    minutes: [190, 30],
    caption: [70, 149, 224, 14],
  },
  tall: {
    hours: [30, 46, 110, 84],
    minutes: [30, 178],
    caption: [18, 309, 134, 15],
  },
  banner: {
    hours: [52, 25, 106, 76],
    minutes: [176, 25],
    caption: [358, 24, 108, 78],
  },
};

function getBox(tube: Rect): Rect {
  return insetRect(tube, 14, 12);
}

function createDigitPath(digit: string, tube: Rect, thickness = 7): string {
  return createBarsPath(listSegments(digit, getBox(tube), 1.1), thickness);
}

function drawPhosphor(path: string): SceneNode {
  return {
    ...fillPath(path, "#B5FFF3", createGlow(PHOSPHOR, 10, 0.95)),
    stroke: { paint: PHOSPHOR, width: 1 },
  };
}

const TUBE_ART: TubeArt = {
  drawRear: (tube) => [
    fillRect(insetRect(tube, 1), "#091214", 2),
    fillPath(createDigitPath("8", tube), "#7F9A9526"),
  ],
  drawLit: (tube, digit) => [
    drawSpill(insetRect(tube, -12), PHOSPHOR, 0.2),
    drawPhosphor(createDigitPath(digit, tube)),
  ],
  drawFront: (tube) => [
    drawMesh(
      createHoneycombPath(insetRect(tube, -3), 1.8),
      createRectPath(insetRect(tube, 2)),
    ),
    strokePath(createRectPath(insetRect(tube, 1.5), 2), "#7E908F88", 0.9),
  ],
};

function getEnvelopeBounds(row: Rect): Rect {
  return insetRect(row, -Math.min(row.width * 0.13, 34), -15);
}

function createEnvelope(glass: Rect): string {
  return createRectPath(
    glass,
    Math.min(glass.height * 0.36, glass.width * 0.12),
  );
}

function drawChassis(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#1B2629", "#06090A"),
    strokePath(createRulingPath(bounds, 5, "horizontal"), "#00000055", 2),
    strokePath(
      createRulingPath(offsetRect(bounds, 0, 1.3), 5, "horizontal"),
      "#FFFFFF0C",
      0.6,
    ),
  ];
}

/** The glass behind `row`, with its leads at the left and its getter at the right. */
function drawEnvelopeRear(row: Rect, bounds: Rect): SceneNode[] {
  const glass = getEnvelopeBounds(row);
  const leads = createRange(9).map(
    (index) =>
      formatPath`M${row.x} ${getRectPoint(row, 0, 0.1 + index * 0.1).y}H${glass.x - 3}q-8 0-12 ${(4 - index) * 2.4}H${Math.min(bounds.x, glass.x - 16)}`,
  );
  const getter = createCenteredRect(
    createPoint(getRight(glass) - 2, getCenter(glass).y),
    (getRight(glass) - getRight(row)) * 1.5,
    glass.height * 0.62,
  );
  const clips = [0.16, 0.84].map((fractionX) =>
    createCenteredRect(
      getRectPoint(glass, fractionX, 0.5),
      12,
      glass.height + 12,
    ),
  );
  return [
    ...clips.map((clip) =>
      fillRect(
        clip,
        createHorizontalGradient(clip, Object.values(METALS.steel)),
        3,
        createDropShadows(2, 0.7),
      ),
    ),
    fillRect(
      createCenteredRect(getRectPoint(glass, 1, 0.5), 18, 9),
      "#9FC4C055",
      4.5,
    ),
    fillPath(
      createEnvelope(glass),
      createVerticalGradient(glass, [
        "#27393B",
        [0.16, "#070D0E"],
        [0.84, "#061011"],
        "#12504A",
      ]),
      [
        createShadow(withAlpha(PHOSPHOR, 0.3), 22, 0, 6),
        ...createDropShadows(3, 0.7),
      ],
    ),
    strokePath(leads.join(""), "#B08A58", 0.9),
    clipNodes(createEnvelope(glass), [
      fillPath(
        createEllipsePath(
          getCenter(getter),
          getter.width / 2,
          getter.height / 2,
        ),
        createVerticalGradient(getter, [
          "#2C2A28",
          [0.25, "#C9CCCB"],
          [0.5, "#44484A"],
          "#191817",
        ]),
      ),
    ]),
  ];
}

function drawEnvelopeFront(row: Rect): SceneNode[] {
  const glass = getEnvelopeBounds(row);
  const streak = createRect(glass.x + 14, glass.y + 4.5, glass.width - 30, 3.4);
  return [
    strokePath(
      createRulingPath(
        insetRect(row, -3, row.height * 0.3),
        row.height * 0.399,
        "horizontal",
      ),
      "#B4553066",
      0.4,
    ),
    fillPath(
      createEnvelope(glass),
      createVerticalGradient(glass, [
        "#FFFFFF30",
        [0.05, "#FFFFFF08"],
        [0.16, "#FFFFFF1C"],
        [0.34, "#FFFFFF00"],
        [0.92, "#FFFFFF00"],
        "#FFFFFF22",
      ]),
    ),
    fillRect(
      streak,
      createHorizontalGradient(streak, [
        "#FFFFFF00",
        [0.07, "#FFFFFFCC"],
        [0.6, "#FFFFFF44"],
        "#FFFFFF11",
      ]),
      1.7,
    ),
    strokePath(
      createEnvelope(glass),
      createVerticalGradient(glass, [
        "#FFFFFF99",
        "#FFFFFF22",
        withAlpha(PHOSPHOR, 0.6),
      ]),
      0.8,
    ),
  ];
}

function drawBackground({
  bounds,
  rows,
  display,
  caption,
}: NixieStage): SceneNode[] {
  const colon =
    rows.length === 1
      ? [0.34, 0.66].map((fractionY) =>
          createRectPath(
            createCenteredRect(
              getRectPoint(display, 0.5, fractionY),
              display.width * 0.022,
            ),
          ),
        )
      : [];
  const plate = insetRect(caption, -5, -2);
  return [
    ...drawChassis(bounds),
    ...rows.flatMap((row) => drawEnvelopeRear(row, bounds)),
    ...colon.map(drawPhosphor),
    fillRect(plate, "#040909", 3, [createShadow("#FFFFFF30", 0.5, 0, 0.7)]),
  ];
}

/** A level meter in the same glass. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const row = createRect(28, 250, 144, 100);
  const levels = [5, 8, 11, 14, 12, 9, 10, 7, 4];
  const createBars = (counts: number[]) =>
    splitIntoColumns(row, levels.length, 3)
      .flatMap((column, index) =>
        splitIntoRows(column, 15, 3)
          .slice(-counts[index])
          .map((bar) => createRectPath(bar)),
      )
      .join("");
  return [
    ...drawChassis(bounds),
    ...drawEnvelopeRear(row, bounds),
    fillPath(createBars(levels.map(() => 15)), "#7F9A9526"),
    drawPhosphor(createBars(levels)),
    ...drawEnvelopeFront(row),
  ];
}

export const fluoroFace = defineNixieFace({
  backgroundColour: "#0A1213",
  plans: PLANS,
  gapFraction: 0.02,
  caption: {
    font: "IBMPlexMono-SemiBold",
    size: 11,
    colour: "#7DF5E3",
    letterSpacing: 1,
  },
  tubeArt: TUBE_ART,
  drawBackground,
  cover: {
    getFrame: ({ rows }) =>
      insetRect(getBoundingRect(rows.map(getEnvelopeBounds)), -1),
    draw: ({ rows }) => rows.flatMap(drawEnvelopeFront),
  },
  lock: {
    drawLockTube: (tube, digit) => [
      strokePath(
        createRectPath(insetRect(tube, 1), 3),
        withAlpha(WHITE, 0.45),
        1.4,
      ),
      fillPath(createDigitPath("8", tube, 9), withAlpha(WHITE, 0.12)),
      fillPath(createDigitPath(digit, tube, 9), WHITE),
    ],
  },
  drawWallpaper,
});
