/** A graduated tape that scrolls behind a viewport. */
import { padTwoDigits, toHour12 } from "../../../core/time/formatting";
import type { FaceInput } from "../../FaceInput";
import { WHITE } from "../../primitives/colours";
import { createPoint, createRange, getCenter } from "../../primitives/geometry";
import { strokePath } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Stage } from "../../primitives/stage";
import { drawLabel } from "../../primitives/text";
import type { Layer, Rect } from "../../scene";

export const TAPE_FONT = "IBMPlexMono-SemiBold";

interface Tape {
  /** Values in one turn of the tape. */
  valueCount: number;
  value: number;
  /** Distance between consecutive values. */
  pitch: number;
  labelInterval: number;
  /** Values that one image of the tape serves. */
  sectionLength: number;
  formatValue: (value: number) => string;
}

export function listTapes(
  { localDateTime: { hour, minute }, hour24 }: FaceInput,
  scale: number,
): Tape[] {
  const formatHour = (value: number) =>
    hour24 ? padTwoDigits(value) : String(toHour12(value));
  return [
    {
      valueCount: 24,
      value: hour,
      pitch: 27 * scale,
      labelInterval: 1,
      sectionLength: 3,
      formatValue: formatHour,
    },
    {
      valueCount: 60,
      value: minute,
      pitch: 5.4 * scale,
      labelInterval: 5,
      sectionLength: 15,
      formatValue: padTwoDigits,
    },
  ];
}

/** Higher values are further up. Each section runs on past both of its ends, so `viewport` is always covered. */
export function createTapeLayer(
  stage: Stage,
  name: string,
  tape: Tape,
  viewport: Rect,
  tickSide: number,
  labelSize: number,
): Layer {
  const {
    valueCount,
    value,
    pitch,
    labelInterval,
    sectionLength,
    formatValue,
  } = tape;
  const overrunCount = Math.ceil(viewport.height / 2 / pitch) + 1;
  const sectionStart = value - (value % sectionLength);
  const topValue = sectionStart + sectionLength + overrunCount;
  const rowCount = sectionLength + 2 * overrunCount;
  const strip = {
    ...viewport,
    y: getCenter(viewport).y - (topValue - value) * pitch,
    height: rowCount * pitch,
  };
  const drawRow = (row: number) => {
    const rowValue = (topValue - row + 2 * valueCount) % valueCount;
    const isLabelled = rowValue % labelInterval === 0;
    const tickLength =
      viewport.width * (isLabelled ? 0.2 : 0.11) * (1 - 2 * tickSide);
    const tick = strokePath(
      formatPath`M${tickSide * viewport.width} ${row * pitch}h${tickLength}`,
      WHITE,
      1,
    );
    const anchor = createPoint(
      viewport.width * (0.58 - 0.16 * tickSide),
      row * pitch,
    );
    return isLabelled && labelSize > 0
      ? [
          tick,
          drawLabel(formatValue(rowValue), anchor, {
            font: TAPE_FONT,
            size: labelSize,
            fill: WHITE,
          }),
        ]
      : [tick];
  };
  return stage.createSprite(
    `${name}-tape-${sectionStart}-${formatValue(0)}`,
    strip,
    () => createRange(rowCount).flatMap(drawRow),
    { clip: viewport, motion: { type: "slide", id: `${name}-tape` } },
  );
}
