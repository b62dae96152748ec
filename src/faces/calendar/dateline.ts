/** Dateline: the date in a fine serif over a double rule, with the next event beneath. */
import { formatDate } from "../../core/time/formatting";
import {
  createLockPage,
  LOCK_SECONDARY_COLOUR,
} from "../composition/pageVariants";
import { composeWallpaper } from "../composition/wallpaper";
import { defineFace } from "../defineFace";
import type { FaceEvent, FaceInput } from "../FaceInput";
import { WHITE } from "../primitives/colours";
import { createPoint, createRange, createRect } from "../primitives/geometry";
import { createRadialGradient } from "../primitives/gradients";
import { drawMatteGround } from "../primitives/grounds";
import { createGlow } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import {
  createCirclePath,
  createEllipsePath,
  formatPath,
} from "../primitives/paths";
import type { TextStyle } from "../primitives/text";
import { drawLabel, drawText } from "../primitives/text";
import type { Composition, Rect, SceneNode, Size } from "../scene";
import type { CalendarText } from "./parts/defineCalendarFace";
import {
  abbreviateInCapitals,
  getCalendarText,
  getDateKey,
} from "./parts/defineCalendarFace";
import { getEventsKey } from "./parts/eventList";
import { getEventNote } from "./parts/eventNote";

const FONT = "Fraunces-SemiBold";

function drawRectangular(
  { date, locale }: CalendarText,
  events: FaceEvent[] | null,
): SceneNode[] {
  const event = events?.[0];
  return [
    drawText(formatDate(date, locale), createRect(6, 8, 160, 14), {
      font: FONT,
      size: 19,
      fill: WHITE,
      align: "left",
    }),
    strokePath("M6 28H166", WHITE, 1.4),
    strokePath("M6 31H166", LOCK_SECONDARY_COLOUR, 0.5),
    drawText(
      event ? `${event.whenText} · ${event.title}` : getEventNote(events),
      createRect(6, 38, 160, 29),
      {
        font: "Fraunces-Regular",
        size: 15,
        fill: event ? WHITE : LOCK_SECONDARY_COLOUR,
        align: "left",
        maxLines: 2,
        minScale: 0.7,
        lineHeight: 1.12,
      },
    ),
  ];
}

function drawCircular({
  dayText,
  weekdayName,
  monthName,
}: CalendarText): SceneNode[] {
  const captionStyle: TextStyle = {
    font: "Inter-SemiBold",
    size: 10,
    letterSpacing: 1.5,
    fill: WHITE,
  };
  return [
    drawLabel(
      abbreviateInCapitals(weekdayName),
      createPoint(38, 13),
      captionStyle,
    ),
    strokePath("M12 21.5H64M12 54.5H64", LOCK_SECONDARY_COLOUR, 0.8),
    drawLabel(dayText, createPoint(38, 38), {
      font: FONT,
      size: 32,
      fill: WHITE,
    }),
    drawLabel(
      abbreviateInCapitals(monthName),
      createPoint(38, 63),
      captionStyle,
    ),
  ];
}

function composeLock(input: FaceInput, size: Size): Composition {
  const { layout, stage, frame } = createLockPage(size);
  const text = getCalendarText(input);
  return {
    layers: [
      stage.createLayer(
        `lock-${getDateKey(text)}-${getEventsKey(input.events)}`,
        frame,
        () =>
          layout === "wide"
            ? drawRectangular(text, input.events)
            : drawCircular(text),
      ),
    ],
  };
}

/** Meridians on a dark globe, with the date line picked out in gold. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const center = createPoint(100, 340);
  const meridians = [20, 58, 92, 118, 134]
    .map((radius) => createEllipsePath(center, radius, 140))
    .join("");
  const parallels = createRange(7)
    .map((index) => formatPath`M-50 ${216 + index * 32}q150 22 300 0`)
    .join("");
  return [
    ...drawMatteGround(bounds, "#22333F", "#0B1218", 0.5),
    fillCircle(
      center,
      140,
      createRadialGradient(createPoint(50, 230), 220, ["#3C6273", "#0E1B24"]),
      createGlow("#7FB6CF", 14, 0.3),
    ),
    clipNodes(createCirclePath(center, 140), [
      strokePath(meridians + parallels, "#FFFFFF2E", 0.5),
    ]),
    strokePath(
      "M100 200Q112 212 116 246L130 262 108 286 120 300V336L142 340V356H124L128 384 118 400 112 460",
      "#E8C57C",
      1.3,
      ROUND_STROKE,
    ),
  ];
}

export const datelineFace = defineFace({
  fallbackColours: { background: "#16222B", foreground: "#F6F1E7" },
  composeLock,
  composeWallpaper: (_input, size) => composeWallpaper(size, drawWallpaper),
});
