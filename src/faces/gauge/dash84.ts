/** Dash 84: a fluorescent instrument cluster. Minutes climb a ramp of bars, and hours fill a row of amber ones. */
import { createCaptionRow } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import {
  createSegmentNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import { lightenColour, WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  splitIntoColumns,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  createGlow,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  groupNodes,
  strokePath,
} from "../primitives/nodes";
import {
  createLinePath,
  createPolygonPath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Layer, Point, Rect, SceneNode } from "../scene";
import { composeStripLock, LOCK_DIM_COLOUR } from "./parts/lockLayouts";
import { createLinearTickPath, drawWindow, getFilledRect } from "./parts/panel";
import { getMinuteFraction, listChannels } from "./parts/readings";

const FONT = "Michroma-Regular";
const DIGIT_FONT = "DSEG7Classic-BoldItalic";
const TEAL = "#3DF5D8";
const AMBER = "#FFB02E";
const PLANS = {
  small: {
    ramp: { x: 17, y: 24, width: 136, height: 62 },
    time: { x: 50, y: 70, width: 104, height: 34 },
    hourBar: { x: 18, y: 118, width: 134, height: 9 },
    captionY: 147,
  },
  wide: {
    ramp: { x: 22, y: 24, width: 320, height: 90 },
    time: { x: 166, y: 68, width: 176, height: 54 },
    hourBar: { x: 24, y: 127, width: 128, height: 8 },
    captionY: 149,
  },
  tall: {
    ramp: { x: 17, y: 36, width: 136, height: 110 },
    time: { x: 46, y: 126, width: 108, height: 150 },
    hourBar: { x: 18, y: 292, width: 134, height: 14 },
    captionY: 330,
  },
};

/** Returns the top of the ramp at `fraction` of its width: it rises steeply, then levels out like a torque curve. */
function getRampPoint(ramp: Rect, fraction: number): Point {
  return getRectPoint(ramp, fraction, 0.72 * (1 - fraction) ** 3.2);
}

function createRampPath(
  ramp: Rect,
  fromIndex: number,
  toIndex: number,
): string {
  return createRange(toIndex - fromIndex)
    .map((offset) => {
      const [left, right] = [0.14, 0.86].map((edge) =>
        getRampPoint(ramp, (fromIndex + offset + edge) / 30),
      );
      const height = ramp.height * (0.28 + (fromIndex + offset) * 0.004);
      return createPolygonPath([
        left,
        right,
        offsetPoint(right, 0, height),
        offsetPoint(left, 0, height),
      ]);
    })
    .join("");
}

function drawRamp(ramp: Rect, isLit: boolean): SceneNode[] {
  const zones: [number, number, Colour][] = [
    [0, 20, TEAL],
    [20, 25, AMBER],
    [25, 30, "#FF4A3D"],
  ];
  return zones.map(([fromIndex, toIndex, colour]) =>
    isLit
      ? fillPath(
          createRampPath(ramp, fromIndex, toIndex),
          lightenColour(colour, 0.2),
          createGlow(colour, 5, 0.7),
        )
      : fillPath(
          createRampPath(ramp, fromIndex, toIndex),
          withAlpha(colour, 0.17),
        ),
  );
}

function createHourBarPath(bar: Rect, count: number): string {
  return splitIntoColumns(bar, count, 24 / count)
    .map((cell) => createRectPath(cell))
    .join("");
}

function drawGraticule(rect: Rect): SceneNode {
  const rows = createRange(Math.ceil(rect.height / 10)).map(
    (index) => formatPath`M${rect.x} ${rect.y + index * 10}h${rect.width}`,
  );
  return strokePath(
    rows.join("") + createLinearTickPath(rect, Math.round(rect.width / 10)),
    "#2C7FD12B",
    0.4,
  );
}

function drawCluster(bounds: Rect, contents: SceneNode[]): SceneNode[] {
  const lens = insetRect(bounds, 6);
  return [
    drawLitGround(bounds, "#3A3B40", "#121215"),
    drawSpeckles(bounds, {
      colour: "#00000059",
      count: 1200,
      width: 0.8,
      seed: 2,
    }),
    ...drawWindow(lens, 16, "#03090D", [
      drawLightPool(getCenter(lens), lens.width * 0.6, "#0C6A72", 0.3),
      drawGraticule(lens),
      ...contents,
    ]),
  ];
}

function drawRampScale(ramp: Rect): SceneNode[] {
  const line = createLinePath(
    ...createRange(31).map((index) =>
      offsetPoint(getRampPoint(ramp, index / 30), -0.5, -2.6),
    ),
  );
  return [
    strokePath(line, withAlpha(TEAL, 0.7), 0.6),
    ...[1, 2, 3, 4, 5].map((index) =>
      drawLabel(
        `${index}0`,
        offsetPoint(getRampPoint(ramp, index / 6), index === 1 ? -4 : -1, -8.5),
        { font: FONT, size: 5.6, fill: "#CFFCF4" },
      ),
    ),
  ];
}

/** A bar is two minutes wide, so the clip lights it half at a time. */
function createRampLayer(
  { stage, input }: ClockContext,
  ramp: Rect,
  draw: () => SceneNode[],
): Layer {
  const clip = insetRect(
    getFilledRect(ramp, getMinuteFraction(input.localDateTime)),
    0,
    -7,
  );
  return stage.createLayer("ramp", insetRect(ramp, -7), draw, { clip });
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { ramp, time, hourBar, captionY } = PLANS[layout];
  const [{ maximum, fraction }] = listChannels(input);
  const numerals = createSegmentNumerals(
    DIGIT_FONT,
    { fill: "#B8FFF3", shadows: createGlow(TEAL, 6) },
    withAlpha(TEAL, 0.08),
  );
  return [
    stage.createBackground(`cluster-${maximum}`, () =>
      drawCluster(stage.bounds, [
        ...drawRamp(ramp, false),
        ...drawRampScale(ramp),
        fillPath(createHourBarPath(hourBar, maximum), withAlpha(AMBER, 0.17)),
        drawLabel(
          "HOUR",
          offsetPoint(hourBar, layout === "wide" ? 38 : 0, -6),
          { font: FONT, size: 5.6, fill: AMBER, align: "left" },
        ),
        drawLabel("MIN", offsetPoint(ramp, 0, -1), {
          font: FONT,
          size: 6.5,
          fill: TEAL,
          align: "left",
        }),
        fillRect(
          createRect(ramp.x, captionY - 10, ramp.width, 0.6),
          withAlpha(TEAL, 0.55),
        ),
      ]),
    ),
    createRampLayer(context, ramp, () => drawRamp(ramp, true)),
    stage.createLayer(
      `hour-bar-${maximum}`,
      insetRect(hourBar, -6),
      () => [
        fillPath(
          createHourBarPath(hourBar, maximum),
          "#FFC65C",
          createGlow(AMBER, 4, 0.7),
        ),
      ],
      { clip: insetRect(getFilledRect(hourBar, fraction), 0, -6) },
    ),
    createTimeLayers(context, numerals, {
      frame: time,
      rowGapRatio: layout === "tall" ? 0.2 : undefined,
    }),
    createCaptionRow(
      context,
      createPoint(ramp.x + 2, captionY),
      ramp.width - 4,
      { font: FONT, size: context.isDetailed ? 7 : 9.5, fill: TEAL },
    ),
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  return composeStripLock(
    context,
    createSegmentNumerals(DIGIT_FONT, { fill: WHITE }, withAlpha(WHITE, 0.1)),
    "Inter-SemiBold",
    (ramp) => [
      context.stage.createLayer("unlit", ramp, () => [
        fillPath(createRampPath(ramp, 0, 30), LOCK_DIM_COLOUR),
      ]),
      createRampLayer(context, ramp, () => [
        fillPath(createRampPath(ramp, 0, 30), WHITE),
      ]),
    ],
  );
}

export const dash84Face = defineClockFace({
  fallbackColours: { background: "#03090D", foreground: TEAL },
  composeClock,
  composeLock,
  drawWallpaper: (bounds) => [
    fillRect(bounds, createVerticalGradient(bounds, ["#020508", "#06222B"])),
    drawGraticule(bounds),
    ...[0.2, 0.5, 1].map((opacity, index) =>
      groupNodes(drawRamp(createRect(0, 200 + index * 52, 200, 116), true), {
        opacity,
      }),
    ),
  ],
});
