/** Hi-Fi: two lamp-lit level meters, for hours and minutes, in an amplifier's brushed faceplate. */
import { createCaptionRow } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import { createFontNumerals } from "../composition/timeNumerals";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getBottom,
  getRectPoint,
  insetRect,
  offsetPoint,
  ORIGIN,
  splitIntoColumns,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { createHandLayers } from "../primitives/hands";
import { METALS } from "../primitives/metals";
import { fillPath, strokePath } from "../primitives/nodes";
import { createRectPath, createTickPath } from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import { createSubStage, drawAtOrigin } from "../primitives/subStage";
import { drawTabularDigits } from "../primitives/text";
import type { Layer, Rect } from "../scene";
import type { NeedleOptions } from "./parts/dial";
import {
  createNeedle,
  createSweepTickPath,
  getSweepDegrees,
} from "./parts/dial";
import { drawFaceplate, drawMeter, FONT, SWEEP } from "./parts/hiFiArt";
import { composeStripLock } from "./parts/lockLayouts";
import { clipLayers, drawKnob } from "./parts/panel";
import type { Channel } from "./parts/readings";
import { listChannels } from "./parts/readings";

const ENGRAVING_COLOUR = "#24272B";
/** A meter's pivot is at (0, 0), below its window. */
const METER = { x: -72, y: -112, width: 144, height: 62 };
const PLANS = {
  small: {
    meters: [
      { x: 85, y: 124 },
      { x: 85, y: 193 },
    ],
    extraHeight: 0,
    caption: { x: 22, y: 156, width: 126 },
    knobs: [],
  },
  wide: {
    meters: [
      { x: 96, y: 140, scale: 1.1 },
      { x: 268, y: 140, scale: 1.1 },
    ],
    extraHeight: 30,
    caption: { x: 116, y: 145, width: 132 },
    knobs: [
      { x: 36, y: 145, radius: 14 },
      { x: 76, y: 145, radius: 10 },
      { x: 288, y: 145, radius: 10 },
      { x: 328, y: 145, radius: 14 },
    ],
  },
  tall: {
    meters: [
      { x: 85, y: 134 },
      { x: 85, y: 240 },
    ],
    extraHeight: 30,
    caption: { x: 20, y: 240, width: 130 },
    knobs: [
      { x: 108, y: 302, radius: 36 },
      { x: 36, y: 282, radius: 12 },
      { x: 36, y: 322, radius: 12 },
    ],
  },
};

function createNeedleLayers(
  stage: Stage,
  { name, fraction }: Channel,
  needle: NeedleOptions,
  clip: Rect,
): Layer[] {
  return clipLayers(
    stage,
    createHandLayers(
      stage,
      `${name}-needle`,
      createNeedle(needle),
      ORIGIN,
      getSweepDegrees(SWEEP, fraction),
    ),
    clip,
  );
}

/** The numerals are on the cover of the movement, which the needle passes behind. */
function createCoverLayer(
  stage: Stage,
  opening: Rect,
  { name, text }: Channel,
): Layer {
  const height = opening.height > 70 ? 38 : 27;
  const cover = createRect(
    -height * 0.85,
    getBottom(opening) - height,
    height * 1.7,
    height,
  );
  return stage.createLayer(
    `${name}-${text}`,
    { ...insetRect(cover, -1), height: height + 1 },
    () => [
      fillPath(
        createRectPath(cover, [8, 8, 0, 0]),
        createVerticalGradient(cover, ["#3B332B", "#14100C"]),
      ),
      ...drawTabularDigits(text, getRectPoint(cover, 0.5, 0.52), {
        font: FONT,
        size: height * 0.94,
        fill: "#FFE7A8",
      }),
    ],
  );
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { meters, extraHeight, caption, knobs } = PLANS[layout];
  const opening = { ...METER, height: METER.height + extraHeight };
  const channels = listChannels(input);
  return [
    stage.createBackground(`faceplate-${input.hour24}`, () => [
      ...drawFaceplate(stage.bounds),
      ...channels.map(({ name, maximum }, index) =>
        drawAtOrigin(
          meters[index],
          drawMeter(opening, maximum, name === "hours" ? "HOUR" : "MIN"),
        ),
      ),
      ...knobs.flatMap((knob, index) => [
        strokePath(
          createTickPath(knob, knob.radius + 2.5, knob.radius + 4.5, {
            count: 11,
            startDegrees: -135,
            stepDegrees: 27,
          }),
          ENGRAVING_COLOUR,
          0.6,
        ),
        ...drawKnob(knob, knob.radius, METALS.steel, index * 50 - 60),
      ]),
    ]),
    ...channels.flatMap((channel, index) => {
      const meterStage = createSubStage(stage, meters[index]);
      return [
        createNeedleLayers(
          meterStage,
          channel,
          {
            length: 97,
            tailLength: 0,
            width: 4.5,
            colour: "#1A0F05",
            elevation: 1.6,
          },
          opening,
        ),
        createCoverLayer(meterStage, opening, channel),
      ];
    }),
    createCaptionRow(context, caption, caption.width, {
      font: FONT,
      fill: ENGRAVING_COLOUR,
      letterSpacing: 0.8,
    }),
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  return composeStripLock(
    context,
    createFontNumerals(FONT, { fill: WHITE }),
    FONT,
    (frame) =>
      splitIntoColumns(frame, 2, frame.width * 0.04).flatMap((meter, index) => {
        const channel = listChannels(context.input)[index];
        const radius = meter.width * 0.68;
        const stage = createSubStage(
          context.stage,
          offsetPoint(getRectPoint(meter, 0.5, 0), 0, radius + 5),
        );
        const opening = { ...meter, x: -meter.width / 2, y: -radius - 5 };
        return [
          stage.createLayer(
            `${channel.name}-scale`,
            insetRect(opening, -1),
            () => [
              strokePath(createRectPath(opening, 4), WHITE, 1.1),
              strokePath(
                createSweepTickPath(
                  SWEEP,
                  radius * 0.9,
                  radius,
                  meter.width > 40 ? 12 : 4,
                ),
                withAlpha(WHITE, 0.75),
                1.1,
              ),
            ],
          ),
          createNeedleLayers(
            stage,
            channel,
            { length: radius + 1, tailLength: 0, width: 3.4, colour: WHITE },
            opening,
          ),
        ];
      }),
  );
}

export const hiFiFace = defineClockFace({
  fallbackColours: { background: "#DADCDE", foreground: ENGRAVING_COLOUR },
  composeClock,
  composeLock,
  drawWallpaper: (bounds) => [
    ...drawFaceplate(bounds),
    drawAtOrigin(
      { x: 100, y: 320, scale: 1.15 },
      drawMeter(METER, 12, "LEVEL"),
    ),
    strokePath(
      createTickPath(createPoint(100, 340), 51, 56, {
        count: 31,
        startDegrees: -135,
        stepDegrees: 9,
      }),
      ENGRAVING_COLOUR,
      0.7,
    ),
    ...drawKnob(createPoint(100, 340), 45, METALS.steel, 40),
  ],
});
