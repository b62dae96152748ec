/** Horizon: thin numerals over a calm sea, under a sky whose colours and sun follow the hour. */
import type { CaptionStyle } from "../composition/captionLayers";
import {
  createCaptionRow,
  createDateCaption,
  createTimeSuffix,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import {
  createFontNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import {
  darkenColour,
  lightenColour,
  mixColours,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getRectPoint,
  offsetPoint,
  ORIGIN,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createSectorPath, formatPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawBrushMarks, drawSpeckles } from "../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../scene";

const FONT = "Jost-Light";
type Sky = [zenith: Colour, middle: Colour, horizon: Colour];
/** Ascending hours. The upper two colours keep a contrast of 4.5:1 with white. */
const SKIES: [hour: number, sky: Sky][] = [
  [0, ["#050A1F", "#0D1A40", "#24386B"]],
  [4, ["#0A1030", "#1D2555", "#5A4A7F"]],
  [6, ["#27336E", "#7A5590", "#FFB27A"]],
  [8, ["#1A56A6", "#3474BC", "#FBE3C0"]],
  [12, ["#0B50AE", "#2172CC", "#BFE8FA"]],
  [16, ["#16509E", "#3A72B5", "#FFE2B0"]],
  [18, ["#34306F", "#A8486F", "#FFAE52"]],
  [20, ["#10143C", "#35296A", "#B9587A"]],
  [22, ["#060B24", "#111C47", "#2F3B72"]],
  [24, ["#050A1F", "#0D1A40", "#24386B"]],
];
const PLANS = {
  small: {
    time: { frame: { x: 15, y: 26, width: 140, height: 44 } },
    horizonY: 120,
    caption: { x: 20, y: 154, width: 130 },
  },
  wide: {
    time: { frame: { x: 62, y: 17, width: 240, height: 60 } },
    horizonY: 124,
    caption: { x: 24, y: 155, width: 316 },
  },
  tall: {
    time: {
      frame: { x: 25, y: 30, width: 120, height: 132 },
      rowGapRatio: 0.25,
    },
    horizonY: 262,
    caption: { x: 20, y: 338, width: 130 },
  },
};

function getSky(hour: number): Sky {
  const index = SKIES.findIndex(([skyHour]) => skyHour > hour);
  const [[fromHour, from], [toHour, to]] = [SKIES[index - 1], SKIES[index]];
  const mixBand = (band: number) =>
    mixColours(from[band], to[band], (hour - fromHour) / (toHour - fromHour));
  return [mixBand(0), mixBand(1), mixBand(2)];
}

function drawGlitter(center: Point, sea: Rect, colour: Colour): SceneNode {
  const random = createRandom(3);
  const ripples = createRange(70).map(() => {
    const depth = random() ** 1.6;
    const length = random(2, 7) * (1 + depth * 1.5);
    return formatPath`M${center.x + random(-1, 1) * (7 + 17 * depth) - length / 2} ${sea.y + 1 + depth * sea.height * 0.62}h${length}`;
  });
  return strokePath(
    ripples.join(""),
    createVerticalGradient(sea, [colour, [0.64, withAlpha(colour, 0)]]),
    0.6,
    ROUND_STROKE,
  );
}

function drawHeadland(
  origin: Point,
  direction: number,
  height: number,
  colour: Colour,
): SceneNode {
  return translateNodes(
    origin,
    [
      fillPath(
        "M-60 0V-10L0 -10Q8 -11.5 15 -8.5T30 -6.5Q37 -6 43 -3T62 0Z",
        colour,
      ),
    ],
    direction,
    height / 10,
  );
}

/** The sun is up from 6 to 18, and the moon takes the same path through the night. */
function drawSeascape(
  bounds: Rect,
  horizonY: number,
  hour: number,
): SceneNode[] {
  const [zenith, middle, horizon] = getSky(hour);
  const sky = { ...bounds, height: horizonY - bounds.y };
  const sea = { ...bounds, y: horizonY, height: getBottom(bounds) - horizonY };
  const isDay = hour >= 6 && hour <= 18;
  const progress = isDay ? (hour - 6) / 12 : ((hour + 6) % 24) / 12;
  const disc = createPoint(
    getRectPoint(bounds, 0.26 + 0.48 * progress, 0).x,
    horizonY -
      3 -
      Math.min(48, sky.height * 0.19) * Math.sin(Math.PI * progress),
  );
  const light = isDay ? lightenColour(horizon, 0.7) : "#E6ECFF";
  return [
    fillRect(
      bounds,
      createVerticalGradient(sky, [zenith, [0.62, middle], horizon]),
    ),
    ...(isDay
      ? []
      : [0.5, 0.9].map((width, seed) =>
          drawSpeckles(
            { ...sky, height: sky.height * 0.85 },
            {
              colour: "#FFFFFF8C",
              count: Math.round(sky.width / (3 + seed * 7)),
              width,
              seed,
            },
          ),
        )),
    drawLightPool(disc, isDay ? 46 : 26, light, isDay ? 0.6 : 0.3),
    fillCircle(disc, isDay ? 9.5 : 6.5, isDay ? "#FFFBEA" : light),
    drawHeadland(
      getRectPoint(sea, 1, 0),
      -1.1,
      9,
      mixColours(middle, horizon, 0.4),
    ),
    drawHeadland(sea, 0.9, 15, mixColours(zenith, horizon, 0.28)),
    drawHeadland(offsetPoint(sea, -14, 0), 0.8, 10, darkenColour(zenith, 0.15)),
    fillRect(
      sea,
      createVerticalGradient(sea, [
        mixColours(middle, horizon, 0.45),
        [0.35, darkenColour(middle, 0.18)],
        darkenColour(zenith, 0.4),
      ]),
    ),
    drawBrushMarks(
      { ...sea, height: sea.height * 0.55 },
      { colour: withAlpha(horizon, 0.13), count: 26, width: 0.45, seed: 4 },
    ),
    drawGlitter(disc, sea, light),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { time, horizonY, caption } = PLANS[layout];
  const { hour } = input.localDateTime;
  return [
    stage.createBackground(
      `seascape-${hour}`,
      () => drawSeascape(stage.bounds, horizonY, hour),
      { motion: { type: "fade", id: "seascape" } },
    ),
    createTimeLayers(context, createFontNumerals(FONT, { fill: WHITE }), time),
    createCaptionRow(context, caption, caption.width, {
      font: "Jost-Medium",
      fill: WHITE,
      letterSpacing: 1,
    }),
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  const isWide = context.layout === "wide";
  const sun = isWide ? createPoint(86, 60) : createPoint(38, 56);
  const reach = isWide ? 82 : 28;
  const style: CaptionStyle = { font: "Jost-Medium", size: 10.5, fill: WHITE };
  return [
    context.stage.createLayer(
      "sunrise",
      createCenteredRect(sun, 2 * reach + 2, 28),
      () => [
        fillPath(createSectorPath(sun, 0, 10, -90, 90), WHITE),
        strokePath(
          formatPath`M${sun}m${-reach} 0h${2 * reach}M${sun}m-10 4h20m-15 4h10`,
          withAlpha(WHITE, 0.75),
          1.1,
          ROUND_STROKE,
        ),
      ],
    ),
    createTimeLayers(
      context,
      createFontNumerals(isWide ? FONT : "Jost-Medium", { fill: WHITE }),
      { frame: isWide ? createRect(6, 5, 160, 38) : createRect(9, 20, 58, 19) },
    ),
    ...(isWide
      ? [
          createDateCaption(context, createPoint(6, 68), {
            ...style,
            align: "left",
          }),
          createTimeSuffix(context, createPoint(166, 68), {
            ...style,
            align: "right",
          }),
        ]
      : []),
  ];
}

export const horizonFace = defineClockFace({
  fallbackColours: { background: "#1D2555", foreground: WHITE },
  composeClock,
  composeLock,
  drawWallpaper: (bounds) => [
    translateNodes(
      ORIGIN,
      drawSeascape(
        createRect(
          bounds.x / 1.5,
          bounds.y / 1.5,
          bounds.width / 1.5,
          bounds.height / 1.5,
        ),
        196,
        18,
      ),
      1.5,
    ),
  ],
});
