/** Radar: a green phosphor scope. The heading line shows the hour, and a contact on the outer ring the minute. */
import type { CaptionStyle } from "../composition/captionLayers";
import {
  createCaption,
  createCaptionRow,
  createTimeSuffix,
  hasTimeSuffix,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { createSubContext, defineClockFace } from "../composition/clockFace";
import {
  createFontNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getCenter,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import { createConicGradient } from "../primitives/gradients";
import type { Hand } from "../primitives/hands";
import { createHandLayers, getMinuteHandDegrees } from "../primitives/hands";
import { createGlow, drawLitGround } from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  rotateNodes,
  strokeCircle,
  strokePath,
} from "../primitives/nodes";
import {
  createCirclePath,
  createRectPath,
  createSectorPath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import { drawAtOrigin } from "../primitives/subStage";
import type { Colour, Layer, Shadow } from "../scene";
import { composeDialLock, LOCK_DIM_COLOUR } from "./parts/lockLayouts";
import { drawCornerScrews } from "./parts/panel";
import {
  drawConsole,
  drawPanel,
  drawScope,
  FONT,
  HEADING_WINDOW,
  PHOSPHOR,
  SCOPE_RADIUS,
} from "./parts/radarArt";
import { getHeadingDegrees } from "./parts/readings";

const CONTACT_COLOUR = "#FFE27A";
const ORIGINS = {
  small: { scope: { x: 85, y: 85 }, panel: undefined },
  wide: { scope: { x: 92, y: 85 }, panel: { x: 269, y: 85 } },
  tall: { scope: { x: 85, y: 96 }, panel: { x: 85, y: 266, scale: 0.94 } },
};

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
    // The dial runs off the edge of the screen.
    clipNodes(createRectPath(insetRect(bounds, -2)), [
      drawAtOrigin({ x: 100, y: 320, scale: 1.75 }, [
        ...drawScope(),
        rotateNodes(ORIGIN, 40, createSweep().draw()),
      ]),
    ]),
  ],
});
