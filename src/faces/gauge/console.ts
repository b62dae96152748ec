/** Console: two channels of a mixing desk. Each has a fader, a ladder of lights and a readout. */
import { createCaptionRow } from "../primitives/captionLayers";
import type { ClockContext, CompositionPart } from "../primitives/clockFace";
import { defineClockFace } from "../primitives/clockFace";
import {
  darkenColour,
  isLightColour,
  lightenColour,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import { createDigitSprites } from "../primitives/digits";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  offsetRect,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import type { Stops } from "../primitives/gradients";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createGlow,
  drawLitGround,
} from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import { clipNodes, fillPath, fillRect, strokePath } from "../primitives/nodes";
import {
  createPolygonPath,
  createRectPath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import { drawSpeckles } from "../primitives/textures";
import {
  createFontNumerals,
  createSegmentNumerals,
} from "../primitives/timeNumerals";
import type { Colour, Layer, Point, Rect, SceneNode } from "../scene";
import { composeStripLock } from "./parts/lockLayouts";
import {
  createLinearTickPath,
  drawKnob,
  drawLinearLabels,
  drawWindow,
} from "./parts/panel";
import type { Channel } from "./parts/readings";
import { listChannels, listScaleLabels } from "./parts/readings";

const FONT = "BarlowCondensed-SemiBold";
const LEGEND_COLOUR = "#DCE6EE";
const CAP_COLOURS = { hours: "#E8452F", minutes: "#F2F0E8" };
const PLANS = {
  small: {
    length: 70,
    isVertical: true,
    tape: { x: 14, y: 145, width: 142, height: 18 },
    tracks: [
      { x: 42, y: 131 },
      { x: 120, y: 131 },
    ],
    windows: [
      { x: 14, y: 10, width: 65, height: 38 },
      { x: 91, y: 10, width: 65, height: 38 },
    ],
  },
  wide: {
    length: 226,
    isVertical: false,
    tape: { x: 18, y: 143, width: 328, height: 19 },
    tracks: [
      { x: 114, y: 36 },
      { x: 114, y: 102 },
    ],
    windows: [
      { x: 16, y: 14, width: 80, height: 52 },
      { x: 16, y: 80, width: 80, height: 52 },
    ],
  },
  tall: {
    length: 182,
    isVertical: true,
    tape: { x: 14, y: 326, width: 142, height: 21 },
    tracks: [
      { x: 41, y: 304 },
      { x: 121, y: 304 },
    ],
    windows: [
      { x: 12, y: 66, width: 68, height: 42 },
      { x: 90, y: 66, width: 68, height: 42 },
    ],
  },
};

/** A fader that runs for `length` from `start`, upwards or to the right. */
interface Track {
  start: Point;
  length: number;
  isVertical: boolean;
}

/** Returns the rectangle that spans `along` on the track's axis, and `across` to its right or below it. */
function getTrackRect(
  { start, isVertical }: Track,
  along: [number, number],
  across: [number, number],
): Rect {
  const length = along[1] - along[0];
  const breadth = across[1] - across[0];
  return isVertical
    ? createRect(start.x + across[0], start.y - along[1], breadth, length)
    : createRect(start.x + along[0], start.y + across[0], length, breadth);
}

function getCapRect(track: Track, fraction: number): Rect {
  const along = track.length * fraction;
  const [width, height] = track.isVertical ? [24, 16] : [16, 24];
  return createCenteredRect(
    getTrackRect(track, [along, along], [0, 0]),
    width,
    height,
  );
}

function drawLadder(track: Track, isLit: boolean): SceneNode[] {
  const lampCount = track.length > 100 ? 24 : 12;
  const pitch = track.length / lampCount;
  return createRange(lampCount).flatMap((index) => {
    const lamp = getTrackRect(
      track,
      [index * pitch + 0.9, (index + 1) * pitch - 0.9],
      [18, 27],
    );
    const colour = [
      "#46F06E",
      "#46F06E",
      "#46F06E",
      "#FFC72E",
      "#FFC72E",
      "#FF4633",
    ][Math.floor((index * 6) / lampCount)];
    return isLit
      ? [
          fillRect(lamp, colour, 1),
          fillRect(insetRect(lamp, 1.5), lightenColour(colour, 0.6), 1),
        ]
      : [fillRect(lamp, darkenColour(colour, 0.76), 1)];
  });
}

function drawTrack(track: Track, maximum: number): SceneNode[] {
  const { length } = track;
  const ticks = createRange(13).map((index) => {
    const reach = index % 2 === 0 ? 12 : 8;
    return createRectPath(
      getTrackRect(
        track,
        [(index * length) / 12 - 0.3, (index * length) / 12 + 0.3],
        [-reach, reach],
      ),
    );
  });
  const [from, to] = [0, length].map((along) =>
    getTrackRect(track, [along, along], [-20, -20]),
  );
  return [
    fillPath(ticks.join(""), withAlpha(LEGEND_COLOUR, 0.7)),
    ...drawLinearLabels(
      listScaleLabels(maximum, length > 100 ? 6 : 3),
      from,
      to,
      { font: FONT, size: 8.5, fill: LEGEND_COLOUR },
    ),
    ...drawWindow(getTrackRect(track, [-5, length + 5], [-2, 2]), 2, "#04060A"),
    ...drawWindow(
      getTrackRect(track, [-1.5, length + 1.5], [16, 29]),
      2,
      "#06080B",
      drawLadder(track, false),
    ),
  ];
}

function drawFaderCap(
  cap: Rect,
  colour: Colour,
  isVertical: boolean,
): SceneNode[] {
  const createGradient = isVertical
    ? createVerticalGradient
    : createHorizontalGradient;
  const dish: Stops = [
    lightenColour(colour, 0.5),
    [0.16, colour],
    [0.18, darkenColour(colour, 0.38)],
    [0.78, lightenColour(colour, 0.25)],
    [0.82, darkenColour(colour, 0.2)],
    darkenColour(colour, 0.5),
  ];
  const line = createCenteredRect(
    getCenter(cap),
    isVertical ? cap.width : 1.4,
    isVertical ? 1.4 : cap.height,
  );
  return [
    fillRect(cap, createGradient(cap, dish), 2, createDropShadows(3, 0.65)),
    fillRect(line, isLightColour(colour) ? "#15171B" : WHITE),
  ];
}

function createFaderLayers(
  stage: Stage,
  track: Track,
  { name, fraction }: Channel,
): Layer[] {
  const along = track.length * fraction;
  const cap = getCapRect(track, fraction);
  return [
    stage.createLayer(
      `${name}-ladder`,
      getTrackRect(track, [0, track.length], [17, 28]),
      () => drawLadder(track, true),
      { clip: getTrackRect(track, [0, along], [17, 28]) },
    ),
    stage.createSprite(
      `${name}-cap`,
      cap,
      (localCap) => drawFaderCap(localCap, CAP_COLOURS[name], track.isVertical),
      { padding: 9, motion: { type: "slide", id: `${name}-cap` } },
    ),
  ];
}

function drawDesk(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#44688A", "#1A2C40"),
    drawSpeckles(bounds, {
      colour: "#FFFFFF0F",
      count: 1400,
      width: 0.6,
      seed: 9,
    }),
  ];
}

function drawSeam(seam: Rect): SceneNode[] {
  return [
    fillRect(offsetRect(seam, 0.7, 0.7), "#FFFFFF2B"),
    fillRect(seam, "#0A121B"),
  ];
}

function drawMaskingTape(tape: Rect): SceneNode {
  const createTornEnd = (side: number) =>
    createRange(7).map((index) =>
      offsetPoint(
        getRectPoint(tape, side, side === 1 ? index / 6 : 1 - index / 6),
        (index % 2) * 1.8,
        0,
      ),
    );
  return fillPath(
    createPolygonPath([...createTornEnd(0), ...createTornEnd(1)]),
    createVerticalGradient(tape, ["#F4E9C6", "#E2D2A2"]),
    createDropShadows(0.8, 0.5),
  );
}

function drawKnobRow(y: number): SceneNode[] {
  return [28, 64, 106, 142].flatMap((x, index) => [
    strokePath(
      createTickPath(createPoint(x, y), 13.5, 15.5, {
        count: 9,
        startDegrees: -140,
        stepDegrees: 35,
      }),
      LEGEND_COLOUR,
      0.7,
    ),
    ...drawKnob(
      createPoint(x, y),
      11,
      index % 2 === 0 ? METALS.gunmetal : METALS.steel,
      index * 55 - 80,
    ),
  ]);
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { length, isVertical, tape, tracks: starts, windows } = PLANS[layout];
  const tracks = starts.map((start) => ({ start, length, isVertical }));
  const channels = listChannels(input);
  const numerals = createSegmentNumerals(
    "DSEG7Classic-Bold",
    { fill: "#FFB63D", shadows: createGlow("#FF8A00", 3) },
    "#FFB63D17",
  );
  const { bounds } = stage;
  return [
    stage.createBackground(`desk-${input.hour24}`, () => [
      ...drawDesk(bounds),
      ...drawSeam(
        isVertical
          ? { ...bounds, x: 84.5, width: 1 }
          : { ...bounds, y: 72.5, height: 1 },
      ),
      ...(layout === "tall" ? drawKnobRow(34) : []),
      ...channels.flatMap(({ maximum }, index) => [
        ...drawTrack(tracks[index], maximum),
        ...drawWindow(windows[index], 4, "#120A04"),
      ]),
      drawMaskingTape(tape),
    ]),
    ...channels.flatMap((channel, index) => {
      const digitHeight = windows[index].height * 0.7;
      const cells = splitIntoColumns(
        createCenteredRect(
          getCenter(windows[index]),
          digitHeight * 1.7,
          digitHeight,
        ),
        2,
      );
      return [
        createDigitSprites(
          stage,
          "readout",
          [...channel.text.padStart(2, " ")],
          cells,
          numerals.drawGlyph,
          { padding: 5 },
        ),
        createFaderLayers(stage, tracks[index], channel),
      ];
    }),
    createCaptionRow(
      context,
      offsetPoint(getRectPoint(tape, 0, 0.5), 9, 0),
      tape.width - 18,
      {
        font: "Caveat-SemiBold",
        size: layout === "wide" ? 16 : 14.5,
        fill: "#1D2433",
      },
    ),
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  const { stage, input } = context;
  return composeStripLock(
    context,
    createFontNumerals(FONT, { fill: WHITE }),
    FONT,
    (frame) =>
      splitIntoRows(frame, 2, 3).map((row, index) => {
        const { name, fraction } = listChannels(input)[index];
        const rail = insetRect(row, 4, row.height * 0.3);
        const cap = createCenteredRect(
          getRectPoint(rail, fraction, 0.5),
          7,
          row.height,
        );
        return [
          stage.createLayer(`${name}-rail`, row, () => [
            strokePath(
              createLinearTickPath(rail, 12) +
                formatPath`M${getRectPoint(rail, 0, 0.5)}h${rail.width}`,
              withAlpha(WHITE, 0.6),
              1.2,
            ),
          ]),
          stage.createSprite("cap", cap, (localCap) =>
            splitIntoColumns(localCap, 2, 1).map((half) =>
              fillRect(half, WHITE, 1),
            ),
          ),
        ];
      }),
  );
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  return [
    ...drawDesk(bounds),
    ...[0.7, 0.35, 0.55].flatMap((fraction, index) => {
      const track = {
        start: createPoint(31 + index * 66, 392),
        length: 170,
        isVertical: true,
      };
      const along = fraction * track.length;
      return [
        ...drawSeam({ ...bounds, x: 1 + index * 66, width: 1 }),
        ...drawKnob(
          createPoint(35 + index * 66, 192),
          11,
          METALS.gunmetal,
          index * 70 - 60,
        ),
        ...drawTrack(track, 12),
        clipNodes(
          createRectPath(getTrackRect(track, [0, along], [17, 28])),
          drawLadder(track, true),
        ),
        ...drawFaderCap(
          getCapRect(track, fraction),
          index === 0 ? CAP_COLOURS.hours : CAP_COLOURS.minutes,
          true,
        ),
      ];
    }),
  ];
}

export const consoleFace = defineClockFace({
  fallbackColours: { background: "#1A2C40", foreground: "#FFB63D" },
  composeClock,
  composeLock,
  drawWallpaper,
});
