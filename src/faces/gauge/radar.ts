/** Radar: a green phosphor scope. The heading line shows the hour, and a contact on the outer ring the minute. */
import { padTwoDigits } from "../../core/time/formatting";
import type { CaptionStyle } from "../primitives/captionLayers";
import {
  createCaption,
  createCaptionRow,
  createTimeSuffix,
  hasTimeSuffix,
} from "../primitives/captionLayers";
import type { ClockContext, CompositionPart } from "../primitives/clockFace";
import { defineClockFace } from "../primitives/clockFace";
import { BLACK, WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
  ORIGIN,
} from "../primitives/geometry";
import {
  createConicGradient,
  createRadialGradient,
} from "../primitives/gradients";
import type { Hand } from "../primitives/hands";
import { createHandLayers, getMinuteHandDegrees } from "../primitives/hands";
import {
  createDropShadows,
  createGlow,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import { drawBezel, METALS } from "../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
} from "../primitives/nodes";
import {
  createArcPath,
  createCirclePath,
  createRectPath,
  createSectorPath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { createSubContext, drawAtOrigin } from "../primitives/subStage";
import { drawDialLabels, drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import {
  createFontNumerals,
  createTimeLayers,
} from "../primitives/timeNumerals";
import type { Colour, Layer, Rect, SceneNode, Shadow } from "../scene";
import { drawDialGlass } from "./parts/dial";
import { composeDialLock, LOCK_DIM_COLOUR } from "./parts/lockLayouts";
import {
  drawCornerScrews,
  drawKnob,
  drawSurround,
  drawWindow,
} from "./parts/panel";
import { getHeadingDegrees } from "./parts/readings";

const FONT = "IBMPlexMono-SemiBold";
const PHOSPHOR = "#5CFF9D";
const CONTACT_COLOUR = "#FFE27A";
const SCOPE_RADIUS = 70;
const ORIGINS = {
  small: { scope: { x: 85, y: 85 }, panel: undefined },
  wide: { scope: { x: 92, y: 85 }, panel: { x: 269, y: 85 } },
  tall: { scope: { x: 85, y: 96 }, panel: { x: 85, y: 266, scale: 0.94 } },
};
const TIME_WINDOW = { x: -78, y: -66, width: 156, height: 84 };
const HEADING_WINDOW = { x: -78, y: 32, width: 78, height: 28 };

function drawConsole(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#66705F", "#283027"),
    drawSpeckles(bounds, {
      colour: "#0A100A38",
      count: 1600,
      width: 0.9,
      seed: 6,
    }),
  ];
}

/** Echoes from a coast to the west and an island to the north-east, as short arcs along the sweep. */
function drawCoastReturns(): SceneNode {
  const random = createRandom(11);
  const createEcho = (radius: number, degrees: number) =>
    createArcPath(ORIGIN, radius, degrees, degrees + random(2, 7));
  const coast = createRange(170).map(() => {
    const degrees = random(195, 325);
    const shoreRadius =
      37 + 6 * Math.sin(degrees / 9) + ((degrees - 258) / 15) ** 2;
    return createEcho(shoreRadius + 16 * random() ** 2, degrees);
  });
  const island = createRange(26).map(() =>
    createEcho(random(32, 41), random(48, 66)),
  );
  return strokePath(
    [...coast, ...island].join(""),
    withAlpha(PHOSPHOR, 0.26),
    1.5,
    ROUND_STROKE,
  );
}

function drawScope(): SceneNode[] {
  const rings = [17, 34, 51]
    .map((radius) => createCirclePath(ORIGIN, radius))
    .join("");
  const labels = createRange(12).map((index) => padTwoDigits(index * 3));
  return [
    fillCircle(ORIGIN, 80, BLACK, createDropShadows(3.5, 0.7)),
    fillCircle(
      ORIGIN,
      74,
      createRadialGradient(ORIGIN, 74, [
        "#0D4A2A",
        [0.7, "#062B18"],
        "#02130A",
      ]),
    ),
    drawCoastReturns(),
    strokePath(
      rings + createTickPath(ORIGIN, 0, 51, { count: 12 }),
      withAlpha(PHOSPHOR, 0.3),
      0.45,
    ),
    strokePath(
      createTickPath(ORIGIN, 67, SCOPE_RADIUS, { count: 60 }),
      withAlpha(PHOSPHOR, 0.7),
      0.6,
    ),
    strokePath(
      createTickPath(ORIGIN, 64, SCOPE_RADIUS, { count: 12 }),
      PHOSPHOR,
      1.2,
    ),
    ...drawDialLabels(labels, ORIGIN, 58, {
      font: FONT,
      size: 6.5,
      fill: withAlpha(PHOSPHOR, 0.8),
    }),
    ...drawDialGlass(72, 0.14),
    ...drawBezel(ORIGIN, 80, 8.5, METALS.gunmetal),
    strokePath(
      createTickPath(ORIGIN, 76.5, 79.5, { count: 120 }),
      "#00000080",
      0.9,
    ),
  ];
}

function createHeadingLine(
  length: number,
  colour: Colour,
  shadows?: Shadow[],
): Hand {
  return {
    bounds: createRect(-12, -length - 8, 24, length + 18),
    draw: () => [
      fillPath(
        formatPath`M-1.1 0V${8 - length}h-3.6L0 ${-length}l4.7 8H1.1V0Z` +
          createCirclePath(ORIGIN, 2.8),
        colour,
        shadows,
      ),
    ],
  };
}

function createContact(
  radius: number,
  colour: Colour,
  shadows?: Shadow[],
): Hand {
  const center = createPoint(0, -radius);
  return {
    bounds: createCenteredRect(center, 24),
    draw: () => [
      fillPath(
        formatPath`M${center}m0 -4.5l4.5 4.5l-4.5 4.5l-4.5 -4.5Z`,
        colour,
        shadows,
      ),
    ],
  };
}

/** The beam points up, and its afterglow trails through the quadrant to its left. */
function createSweep(): Hand {
  const afterglow = createConicGradient(ORIGIN, [
    [0.75, withAlpha(PHOSPHOR, 0)],
    [0.92, withAlpha(PHOSPHOR, 0.16)],
    [1, withAlpha(PHOSPHOR, 0.6)],
  ]);
  return {
    bounds: createRect(
      -SCOPE_RADIUS,
      -SCOPE_RADIUS,
      SCOPE_RADIUS + 1,
      SCOPE_RADIUS,
    ),
    draw: () => [
      fillPath(createSectorPath(ORIGIN, 0, SCOPE_RADIUS, -90, 0), afterglow),
      strokePath(`M0 0V${-SCOPE_RADIUS}`, PHOSPHOR, 0.9),
    ],
  };
}

function createPlotLayers(
  { stage, input }: ClockContext,
  headingLine: Hand,
  contact: Hand,
): Layer[] {
  return [
    ...createHandLayers(
      stage,
      "heading",
      headingLine,
      ORIGIN,
      getHeadingDegrees(input.localDateTime),
    ),
    ...createHandLayers(
      stage,
      "contact",
      contact,
      ORIGIN,
      getMinuteHandDegrees(input.localDateTime),
    ),
  ];
}

function drawPanel(): SceneNode[] {
  const glow = drawLightPool(getCenter(TIME_WINDOW), 90, PHOSPHOR, 0.16);
  return [
    ...[TIME_WINDOW, HEADING_WINDOW].flatMap((rect) => [
      ...drawSurround(rect, 5, 3, METALS.gunmetal),
      ...drawWindow(rect, 5, "#03180D", [glow]),
    ]),
    ...["GAIN", "RANGE"].flatMap((label, index) => [
      ...drawKnob(
        createPoint(26 + index * 38, 43),
        12.5,
        METALS.gunmetal,
        index * 95 - 50,
      ),
      drawLabel(label, createPoint(26 + index * 38, 65), {
        font: FONT,
        size: 6.5,
        letterSpacing: 0.8,
        fill: "#E6E9D8",
      }),
    ]),
  ];
}

function createReadout(
  context: ClockContext,
  isOnScope: boolean,
): CompositionPart[] {
  const numerals = {
    ...createFontNumerals(FONT, {
      fill: "#D5FFE4",
      shadows: createGlow(PHOSPHOR, 4, 0.6),
    }),
    colonAspect: 0.45,
    paddingRatio: 0.35,
  };
  const style: CaptionStyle = { font: FONT, fill: PHOSPHOR };
  if (isOnScope) {
    const height = hasTimeSuffix(context) ? 37 : 27;
    // The plate keeps to the half of the scope that the heading line is not in.
    const isHeadingSouth =
      Math.abs(getHeadingDegrees(context.input.localDateTime) - 180) < 90;
    const plate = createRect(
      -39,
      isHeadingSouth ? -12 - height : 12,
      78,
      height,
    );
    return [
      context.stage.createSprite(
        "plate",
        plate,
        (rect) => [
          fillRect(rect, "#02150BEB", 3),
          strokePath(createRectPath(rect, 3), withAlpha(PHOSPHOR, 0.6), 0.6),
        ],
        { padding: 1 },
      ),
      createTimeLayers(context, numerals, {
        frame: createRect(-35, plate.y + 4, 70, 19),
      }),
      createTimeSuffix(context, createPoint(0, plate.y + 30), style),
    ];
  }
  const headingText = `HDG ${String(getHeadingDegrees(context.input.localDateTime)).padStart(3, "0")}°`;
  return [
    createTimeLayers(context, numerals, {
      frame: createRect(-70, -56, 140, 42),
    }),
    createCaptionRow(context, createPoint(-68, 4), 136, { ...style, size: 11 }),
    createCaption(context, "bearing", headingText, getCenter(HEADING_WINDOW), {
      ...style,
      size: 13.5,
    }),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { scope, panel } = ORIGINS[layout];
  const main = createSubContext(context, scope);
  return [
    stage.createBackground("console", () => [
      ...drawConsole(stage.bounds),
      ...(panel
        ? [drawAtOrigin(panel, drawPanel())]
        : drawCornerScrews(stage.bounds, 15, 3.6, METALS.steel)),
      drawAtOrigin(scope, drawScope()),
    ]),
    input.canAnimate
      ? createHandLayers(main.stage, "sweep", createSweep(), ORIGIN, "seconds")
      : [],
    createPlotLayers(
      main,
      createHeadingLine(66, "#E4FFEE", createGlow(PHOSPHOR, 6, 1)),
      createContact(65, CONTACT_COLOUR, createGlow(CONTACT_COLOUR, 6)),
    ),
    ...createReadout(panel ? createSubContext(context, panel) : main, !panel),
  ];
}

function createLockInstrument(context: ClockContext): CompositionPart[] {
  return [
    context.stage.createLayer("scope", createCenteredRect(ORIGIN, 76), () => [
      strokeCircle(ORIGIN, 36, WHITE, 1.2),
      strokePath(
        createCirclePath(ORIGIN, 12) +
          createCirclePath(ORIGIN, 24) +
          createTickPath(ORIGIN, 0, 36, { count: 4 }),
        LOCK_DIM_COLOUR,
        0.8,
      ),
      strokePath(createTickPath(ORIGIN, 32, 36, { count: 12 }), WHITE, 1),
    ]),
    createPlotLayers(
      context,
      createHeadingLine(26, WHITE),
      createContact(30, WHITE),
    ),
  ];
}

export const radarFace = defineClockFace({
  fallbackColours: { background: "#04200F", foreground: PHOSPHOR },
  composeClock,
  composeLock: (context) =>
    composeDialLock(context, FONT, createLockInstrument),
  drawWallpaper: (bounds) => [
    drawLitGround(bounds, "#16261B", "#040A06"),
    drawAtOrigin({ x: 100, y: 320, scale: 1.75 }, [
      ...drawScope(),
      rotateNodes(ORIGIN, 40, createSweep().draw()),
    ]),
  ],
});
