import { getTimeParts } from "../../../core/time/formatting";
import { getCapHeight, getDigitWidth } from "../../fonts";
import { WHITE } from "../../primitives/colours";
import { createRect, getCenter, insetRect } from "../../primitives/geometry";
import { createShadow } from "../../primitives/lighting";
import type { Stage } from "../../primitives/stage";
import { drawLabel, drawText } from "../../primitives/text";
import type { Layer, Point } from "../../scene";
import type { CityInput } from "./CityInput";

const FONT = "Jost-Medium";
export const TEXT_SHADOWS = [createShadow("#0A103066", 3, 0, 0.6)];
const COLON_WIDTH_EM = 0.24;
const PERIOD_WIDTH_EM = 0.55;
const DIGIT_PITCH_RATIO = 0.95;

export interface CaptionStyle {
  size: number;
  align: "left" | "center";
  hasShadow: boolean;
}

/** Returns a sprite for each character of the time. `anchor` is level with the top of the digits. */
export function createTimeLayers(
  stage: Stage,
  input: CityInput,
  anchor: Point,
  { size, align, hasShadow }: CaptionStyle,
): Layer[] {
  const { hours, minutes, period } = getTimeParts(
    input.localDateTime,
    input.hour24,
  );
  const style = {
    font: FONT,
    size,
    fill: WHITE,
    shadows: hasShadow ? TEXT_SHADOWS : undefined,
  } as const;
  const height = getCapHeight(FONT, size);
  const digitWidth = getDigitWidth(FONT, size) * DIGIT_PITCH_RATIO;
  const colonWidth = COLON_WIDTH_EM * size;
  const glyphs = `${hours}:${minutes}`.split("");
  const totalWidth =
    (glyphs.length - 1) * digitWidth +
    colonWidth +
    (period ? PERIOD_WIDTH_EM * size : 0);
  let x = align === "center" ? anchor.x - totalWidth / 2 : anchor.x;
  const digitLayers = glyphs.map((glyph, index) => {
    const frame = createRect(
      x,
      anchor.y,
      glyph === ":" ? colonWidth : digitWidth,
      height,
    );
    x += frame.width;
    return stage.createSprite(
      `time-${glyph}`,
      frame,
      (cell) => [drawLabel(glyph, getCenter(cell), style)],
      {
        padding: 4,
        motion: { type: "fade", id: `time-${glyphs.length - index}` },
      },
    );
  });
  const periodStyle = {
    ...style,
    size: size * 0.3,
    align: "right",
    verticalAlign: "bottom",
  } as const;
  const periodLayer = stage.createSprite(
    `period-${period}`,
    createRect(x, anchor.y, PERIOD_WIDTH_EM * size, height),
    (cell) => [drawText(period, cell, periodStyle)],
    { padding: 4 },
  );
  return period ? [...digitLayers, periodLayer] : digitLayers;
}

/** The city's name, as on a travel poster. */
export function createNameLayer(
  stage: Stage,
  cityName: string,
  anchor: Point,
  width: number,
  { size, align, hasShadow }: CaptionStyle,
): Layer {
  const frame = createRect(
    align === "center" ? anchor.x - width / 2 : anchor.x,
    anchor.y,
    width,
    size * 0.7,
  );
  return stage.createLayer("name", insetRect(frame, -5), () => [
    drawText(cityName.toUpperCase(), frame, {
      font: "Jost-Bold",
      size,
      align,
      letterSpacing: size * 0.2,
      fill: hasShadow ? "#FFF1D2" : WHITE,
      shadows: hasShadow ? TEXT_SHADOWS : undefined,
    }),
  ]);
}
