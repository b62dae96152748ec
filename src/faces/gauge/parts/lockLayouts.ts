/** The two lock-screen arrangements of an instrument and its readout. */
import type { CaptionStyle } from "../../composition/captionLayers";
import {
  createDateCaption,
  createTimeSuffix,
} from "../../composition/captionLayers";
import type {
  ClockContext,
  ComposeClock,
  CompositionPart,
} from "../../composition/clockFace";
import { createSubContext } from "../../composition/clockFace";
import type { Numerals } from "../../composition/timeNumerals";
import {
  createFontNumerals,
  createTimeLayers,
} from "../../composition/timeNumerals";
import type { FontName } from "../../fonts";
import { WHITE } from "../../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
} from "../../primitives/geometry";
import type { Rect } from "../../scene";

export const LOCK_DIM_COLOUR = "#FFFFFF59";

/**
 * For an instrument of radius 37 around (0, 0), set beside the readout.
 * The circular widget has the time `circularTimeY` below its centre. Omit that if the instrument tells the time by itself.
 */
export function composeDialLock(
  context: ClockContext,
  font: FontName,
  createInstrument: ComposeClock,
  circularTimeY?: number,
): CompositionPart[] {
  const numerals = createFontNumerals(font, { fill: WHITE });
  const instrument = createInstrument(
    createSubContext(context, createPoint(38, 38)),
  );
  if (context.layout !== "wide") {
    return circularTimeY === undefined
      ? instrument
      : [
          ...instrument,
          createTimeLayers(context, numerals, {
            frame: createCenteredRect(
              createPoint(38, 38 + circularTimeY),
              42,
              14,
            ),
          }),
        ];
  }
  const style: CaptionStyle = { font, fill: WHITE, size: 11, align: "left" };
  return [
    ...instrument,
    createDateCaption(context, createPoint(83, 11), style),
    createTimeLayers(context, numerals, {
      frame: createRect(82, 23, 88, 30),
      alignX: 0,
    }),
    createTimeSuffix(context, createPoint(83, 65), style),
  ];
}

/** For an instrument that fills a horizontal `frame` above the readout. */
export function composeStripLock(
  context: ClockContext,
  numerals: Numerals,
  font: FontName,
  createInstrument: (frame: Rect) => CompositionPart[],
): CompositionPart[] {
  if (context.layout !== "wide") {
    return [
      ...createInstrument(createRect(10, 14, 56, 24)),
      createTimeLayers(context, numerals, {
        frame: createRect(11, 43, 54, 17),
      }),
    ];
  }
  const style: CaptionStyle = { font, fill: WHITE, size: 11, align: "right" };
  return [
    ...createInstrument(createRect(4, 4, 164, 32)),
    createTimeLayers(context, numerals, {
      frame: createRect(4, 43, 94, 27),
      alignX: 0,
    }),
    createTimeSuffix(context, createPoint(168, 49), style),
    createDateCaption(context, createPoint(168, 65), { ...style, size: 10 }),
  ];
}
