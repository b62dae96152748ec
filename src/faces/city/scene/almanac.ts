import type { Season } from "../../../core/astronomy/season";
import { memoizeLatest } from "../../../core/cache/memoizeLatest";
import { formatTime } from "../../../core/time/formatting";
import type { LocalDateTime } from "../../../core/time/zonedTime";
import type { Hemisphere } from "../../../models/City";
import type { FaceAstronomy } from "../../FaceInput";
import { measureText } from "../../fonts";
import { WHITE, withAlpha } from "../../primitives/colours";
import {
  createPoint,
  createRect,
  insetRect,
  ORIGIN,
} from "../../primitives/geometry";
import { createMoonPhasePath } from "../../primitives/moon";
import {
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import type { Stage } from "../../primitives/stage";
import { drawLabel } from "../../primitives/text";
import type { Layer, Point, SceneNode } from "../../scene";
import type { CaptionStyle } from "./caption";
import { TEXT_SHADOWS } from "./caption";
import type { CityInput } from "./CityInput";

interface AlmanacItem {
  text: string;
  /** Draws in a box of 10 × 10 units around the origin. */
  drawIcon: () => SceneNode[];
}

const FONT = "Inter-Medium";
const ICON_WIDTH_EM = 1.15;
const ITEM_GAP_EM = 0.55;

/** Half a sun on the horizon, under a chevron that points the way it is going. */
function drawSunIcon(isRising: boolean): SceneNode[] {
  const chevron = isRising ? "M-1.7-2.3 0-4l1.7 1.7" : "M-1.7-4 0-2.3 1.7-4";
  return [
    fillPath("M-2.8 2.6a2.8 2.8 0 0 1 5.6 0Z", "#FFE3A3"),
    strokePath(`M-4.2 3.4h8.4${chevron}`, WHITE, 0.9, ROUND_STROKE),
  ];
}

/** What the line shows. */
export interface Almanac extends Pick<
  FaceAstronomy,
  "sunrise" | "sunset" | "isSunUp" | "season"
> {
  /** Rounded to whole days. */
  moonAgeDays: number;
  hemisphere: Hemisphere;
  hour24: boolean;
}

const createAlmanac = memoizeLatest(
  (
    sunrise: LocalDateTime | null,
    sunset: LocalDateTime | null,
    isSunUp: boolean,
    season: Season,
    moonAgeDays: number,
    hemisphere: Hemisphere,
    hour24: boolean,
  ): Almanac => ({
    sunrise,
    sunset,
    isSunUp,
    season,
    moonAgeDays,
    hemisphere,
    hour24,
  }),
);

/** Returns the same object for as long as its values stay the same. */
export function getAlmanac({ astronomy, city, hour24 }: CityInput): Almanac {
  const { sunrise, sunset, isSunUp, season, moonAgeDays } = astronomy;
  return createAlmanac(
    sunrise,
    sunset,
    isSunUp,
    season,
    Math.round(moonAgeDays),
    city.hemisphere,
    hour24,
  );
}

function listSunItems({
  sunrise,
  sunset,
  isSunUp,
  hour24,
}: Almanac): AlmanacItem[] {
  if (!sunrise || !sunset) {
    return [
      {
        text: isSunUp ? "Midnight sun" : "Polar night",
        drawIcon: () => drawSunIcon(isSunUp),
      },
    ];
  }
  const formatShortTime = (time: LocalDateTime) =>
    formatTime(time, hour24).replace(/ .M$/, "");
  return [
    { text: formatShortTime(sunrise), drawIcon: () => drawSunIcon(true) },
    { text: formatShortTime(sunset), drawIcon: () => drawSunIcon(false) },
  ];
}

/** One line with sunrise, sunset, the moon's phase and the season. */
export function createAlmanacLayer(
  stage: Stage,
  almanac: Almanac,
  anchor: Point,
  { size, align }: CaptionStyle,
): Layer {
  const { season, moonAgeDays, hemisphere } = almanac;
  const items = [
    ...listSunItems(almanac),
    {
      text: season[0].toUpperCase() + season.slice(1),
      drawIcon: () => [
        fillCircle(ORIGIN, 4, withAlpha(WHITE, 0.3)),
        fillPath(
          createMoonPhasePath(ORIGIN, 4, moonAgeDays, hemisphere),
          WHITE,
        ),
      ],
    },
  ];
  const advances = items.map(
    ({ text }) =>
      measureText(text, FONT, size) + (ICON_WIDTH_EM + ITEM_GAP_EM) * size,
  );
  const width = advances.reduce(
    (sum, advance) => sum + advance,
    -ITEM_GAP_EM * size,
  );
  const frame = createRect(
    align === "center" ? anchor.x - width / 2 : anchor.x,
    anchor.y,
    width,
    size,
  );

  function drawItem(
    { text, drawIcon }: AlmanacItem,
    index: number,
  ): SceneNode[] {
    const x = advances
      .slice(0, index)
      .reduce((sum, advance) => sum + advance, frame.x);
    const y = frame.y + size / 2;
    return [
      translateNodes(createPoint(x + size / 2, y), drawIcon(), size / 10),
      drawLabel(text, createPoint(x + ICON_WIDTH_EM * size, y), {
        font: FONT,
        size,
        align: "left",
        fill: WHITE,
        shadows: TEXT_SHADOWS,
      }),
    ];
  }

  const key = `almanac-${items.map(({ text }) => text).join()}-${moonAgeDays}`;
  return stage.createLayer(key, insetRect(frame, -6), () =>
    items.flatMap(drawItem),
  );
}
