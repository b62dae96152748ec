/** Console: two channels of a mixing desk. Each has a fader, a ladder of lights and a readout. */
import { createCaptionRow } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import {
  createFontNumerals,
  createSegmentNumerals,
} from "../composition/timeNumerals";
import { WHITE, withAlpha } from "../primitives/colours";
import { createDigitSprites } from "../primitives/digits";
import {
  createCenteredRect,
  createPoint,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import { createGlow } from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import { clipNodes, fillRect, strokePath } from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import type { Layer, Rect, SceneNode } from "../scene";
import type { Track } from "./parts/consoleArt";
import {
  drawDesk,
  drawFaderCap,
  drawKnobRow,
  drawLadder,
  drawMaskingTape,
  drawSeam,
  drawTrack,
  FONT,
  getTrackRect,
} from "./parts/consoleArt";
import { composeStripLock } from "./parts/lockLayouts";
import { createLinearTickPath, drawKnob, drawWindow } from "./parts/panel";
import type { Channel } from "./parts/readings";
import { listChannels } from "./parts/readings";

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

function getCapRect(track: Track, fraction: number): Rect {
  const along = track.length * fraction;
  const [width, height] = track.isVertical ? [24, 16] : [16, 24];
  return createCenteredRect(
    getTrackRect(track, [along, along], [0, 0]),
    width,
    height,
  );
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
