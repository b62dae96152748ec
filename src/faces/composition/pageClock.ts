/** The time on a calendar or a goal that serves as the desk clock. */
import { formatTime } from "../../core/time/formatting";
import type { FaceInput } from "../FaceInput";
import { getSizeForCapHeight } from "../fonts";
import { insetRect } from "../primitives/geometry";
import type { Stage } from "../primitives/stage";
import type { TextStyle } from "../primitives/text";
import { drawText } from "../primitives/text";
import type { Layer, Rect } from "../scene";
import { getBottomStrip, getRightStrip, trimRect } from "./pageRegions";

const CLOCK_SIZE = { width: 58, height: 24 };

/** On the desk clock, takes the room for the time out of `panel`. */
export function reserveClockFrame(
  panel: Rect,
  { canAnimate }: FaceInput,
): { panel: Rect; clock?: Rect } {
  const { width, height } = CLOCK_SIZE;
  if (!canAnimate) {
    return { panel };
  }
  return panel.height < 3 * height
    ? {
        panel: trimRect(panel, 0, width + 6),
        clock: getRightStrip(panel, width),
      }
    : {
        panel: trimRect(panel, 0, 0, height + 5),
        clock: getBottomStrip(panel, height),
      };
}

/** Returns the layer with the time, or no layer without a `frame`. */
export function createClockLayers(
  stage: Stage,
  input: FaceInput,
  frame: Rect | undefined,
  style: Omit<TextStyle, "size">,
): Layer[] {
  const timeText = formatTime(input.localDateTime, input.hour24);
  return frame
    ? [
        stage.createLayer(
          `clock-${timeText}`,
          insetRect(frame, -3),
          () => [
            drawText(timeText, frame, {
              size: getSizeForCapHeight(style.font, 13),
              align: "right",
              ...style,
            }),
          ],
          { motion: { type: "fade", id: "clock" } },
        ),
      ]
    : [];
}
