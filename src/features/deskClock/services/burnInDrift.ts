import { MINUTE_MS } from "../../../core/time/constants";

/** The largest offset on either axis, in points. The layout reserves this margin. */
export const MAX_DRIFT = 8;

const DRIFT_STEP = 2;

/** A triangle wave that crosses from -`amplitude` to `amplitude` and back, one step a minute. */
function getAxisOffset(minuteIndex: number, amplitude: number): number {
  const distance = (minuteIndex * DRIFT_STEP) % (4 * amplitude);
  return Math.abs(distance - 2 * amplitude) - amplitude;
}

/** The axes have different periods, so the path repeats only after 112 minutes. */
export function getDriftOffset(nowMs: number): { x: number; y: number } {
  const minuteIndex = Math.floor(nowMs / MINUTE_MS);
  return {
    x: getAxisOffset(minuteIndex, MAX_DRIFT),
    y: getAxisOffset(minuteIndex, MAX_DRIFT - 1),
  };
}
