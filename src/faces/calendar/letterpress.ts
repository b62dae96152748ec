/** Letterpress: the day's numeral pressed deep into cotton paper, under a red month. */
import { splitPage } from "../composition/page";
import {
  drawFittedText,
  getBand,
  getBottomStrip,
  getFittedRect,
  getTopStrip,
  trimRect,
} from "../composition/pageRegions";
import { LOCK_SECONDARY_COLOUR } from "../composition/pageVariants";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getRectPoint,
  insetRect,
  offsetPoint,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import { drawSurfaceGrain } from "../primitives/grounds";
import { drawLitGround } from "../primitives/lighting";
import {
  fillPath,
  groupNodes,
  rotateNodes,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import type { TextStyle } from "../primitives/text";
import { drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Paint, Point, Rect, SceneNode } from "../scene";
import type { CalendarPage } from "./parts/defineCalendarFace";
import {
  abbreviateInCapitals,
  defineCalendarFace,
} from "./parts/defineCalendarFace";

const INK = "#23262E";
const RED = "#B02A1E";
const PAPER = "#F3ECDC";
const NUMERAL_FONT = "Fraunces-Black";
const FLEURON =
  "M0-4L3 0 0 4-3 0ZM5 0C9-6 16-4 19 0 15 3 9 5 5 0ZM-5 0C-9-6-16-4-19 0-15 3-9 5-5 0ZM22-.4H44V.4H22ZM-22-.4H-44V.4H-22Z";

/** Repeats `draw` as the shaded wall, the lit wall and the floor of an impression `depth` deep. */
function drawImpression(
  draw: (paint: Paint) => SceneNode,
  floorPaint: Paint,
  depth: number,
): SceneNode[] {
  const drawWall = (offset: number, colour: Colour) =>
    translateNodes(createPoint(offset * 0.8, offset), [draw(colour)]);
  return [
    drawWall(-depth * 1.7, "#6B573314"),
    drawWall(depth * 1.7, "#FFFFFF60"),
    drawWall(-depth, "#6B57334D"),
    drawWall(depth, "#FFFFFFF0"),
    draw(floorPaint),
  ];
}

function drawPaper(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#FBF6EA", "#E6DBC3"),
    ...drawSurfaceGrain(bounds, 1.1),
    drawSpeckles(bounds, {
      colour: "#FFFFFF66",
      count: 700,
      width: 1.1,
      seed: 21,
    }),
  ];
}

/** An uninked border of beads inside a rule. */
function drawBlindBorder(frame: Rect): SceneNode[] {
  const rule = createRectPath(insetRect(frame, 5.5), 17);
  const beads = createRectPath(insetRect(frame, 9.5), 13);
  return [
    ...drawImpression((paint) => strokePath(rule, paint, 1.1), "#E6DCC5", 0.45),
    ...drawImpression(
      (paint) =>
        strokePath(beads, paint, 1.7, { cap: "round", dash: [0.01, 4.2] }),
      "#E0D5BC",
      0.4,
    ),
  ];
}

function drawFleuron(center: Point, scale: number): SceneNode[] {
  return drawImpression(
    (paint) => translateNodes(center, [fillPath(FLEURON, paint)], scale),
    RED,
    0.35,
  );
}

function drawPage({
  frame,
  art,
  panel,
  layout,
  dayText,
  monthName,
  weekdayName,
}: CalendarPage): SceneNode[] {
  const isWide = layout === "wide";
  const block = getFittedRect(
    trimRect(
      art,
      21,
      isWide ? 26 : 18,
      isWide ? 22 : layout === "small" ? 5 : 20,
      18,
    ),
    13,
    isWide || layout === "tall" ? 13 : 10,
  );
  const numeralFrame = getBand(block, 0.2, 0.8);
  const drawLine = (
    text: string,
    band: Rect,
    style: Omit<TextStyle, "size">,
    depth: number,
    floorPaint: Paint,
  ) =>
    drawImpression(
      (fill) => drawFittedText(text, band, { ...style, fill }),
      floorPaint,
      depth,
    );
  const lineHeight = Math.max(9, block.height * 0.085);
  return [
    ...drawPaper(frame),
    ...drawBlindBorder(frame),
    ...drawLine(
      monthName.toUpperCase(),
      getTopStrip(block, lineHeight),
      { font: "Cinzel-Bold", letterSpacing: 2.6 },
      0.4,
      RED,
    ),
    ...drawLine(
      dayText,
      numeralFrame,
      { font: NUMERAL_FONT },
      block.height * 0.011,
      createDiagonalGradient(numeralFrame, ["#14161C", "#39404F"]),
    ),
    drawSpeckles(numeralFrame, {
      colour: withAlpha(PAPER, 0.34),
      count: 900,
      width: 0.42,
      seed: 5,
    }),
    ...drawLine(
      weekdayName,
      getBottomStrip(block, lineHeight * 1.1),
      { font: "EBGaramond-MediumItalic", letterSpacing: 0.5 },
      0.25,
      INK,
    ),
    ...(isWide
      ? [
          rotateNodes(
            getRectPoint(art, 1, 0.5),
            90,
            drawFleuron(
              offsetPoint(getRectPoint(art, 1, 0.5), 0, 10),
              frame.height / 150,
            ),
          ),
        ]
      : []),
    ...(layout === "large" || layout === "tall"
      ? drawFleuron(offsetPoint(getRectPoint(panel, 0.5, 0), 0, -6), 1.1)
      : []),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const center = createPoint(100, 290);
  const drawRosette = (count: number, path: string, floorPaint: Paint) =>
    drawImpression(
      (paint) =>
        groupNodes(
          createRange(count).map((index) =>
            rotateNodes(center, (index * 360) / count, [
              translateNodes(center, [fillPath(path, paint)]),
            ]),
          ),
          {},
        ),
      floorPaint,
      0.7,
    );
  return [
    ...drawPaper(bounds),
    ...drawRosette(
      36,
      "M0-92C7-102 5-116 0-128-5-116-7-102 0-92ZM0-84l2.5-3-2.5-3-2.5 3Z",
      "#E5DAC2",
    ),
    ...drawRosette(24, "M0-48C7-56 6-68 0-78-6-68-7-56 0-48Z", INK),
    ...drawRosette(
      12,
      "M0-12C9-22 8-34 0-44-8-34-9-22 0-12ZM0-3l1.5-3L0-9l-1.5 3Z",
      RED,
    ),
  ];
}

export const letterpressFace = defineCalendarFace({
  background: PAPER,
  getRegions: (page) =>
    splitPage(
      page,
      { small: 0.73, wide: 0.48, large: 0.62, tall: 0.55 },
      page.layout === "small" ? 21 : 22,
    ),
  drawPage,
  getListStyle: () => ({
    titleFont: "EBGaramond-Medium",
    titleSize: 16,
    captionFont: "EBGaramond-Bold",
    gridFont: "EBGaramond-Medium",
    ink: INK,
    accent: RED,
    singleAlign: "center",
    ruleColour: "#6B573340",
  }),
  drawEmblem: ({ dayText, monthName }) => [
    drawLabel(abbreviateInCapitals(monthName), createPoint(30, 6), {
      font: "Cinzel-Bold",
      size: 12,
      letterSpacing: 2,
      fill: WHITE,
    }),
    drawFittedText(dayText, createRect(3, 16, 54, 31), {
      font: NUMERAL_FONT,
      fill: WHITE,
    }),
    translateNodes(
      createPoint(30, 55),
      [fillPath(FLEURON, LOCK_SECONDARY_COLOUR)],
      0.55,
    ),
  ],
  drawWallpaper,
});
