/** Ruler's cutting mat, steel scale and slider. */
import { padTwoDigits } from "../../../core/time/formatting";
import { createGridPath } from "../../primitives/alignedGrids";
import { WHITE, withAlpha } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getBottom,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  ORIGIN,
  splitIntoColumns,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import {
  createDropShadows,
  drawBevel,
  drawGlassReflection,
  drawInnerShadow,
  drawLitGround,
} from "../../primitives/lighting";
import {
  createPolishedGradient,
  drawScrew,
  METALS,
} from "../../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  groupNodes,
  rotateNodes,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createRectPath, formatPath } from "../../primitives/paths";
import { drawLabel } from "../../primitives/text";
import { drawBrushMarks } from "../../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { drawRecess } from "./patterns";

export const FONT = "BarlowCondensed-SemiBold";
const CURSOR_RED = "#E0261C";
const MAT_LINE = "#DDF3FF";

export function drawMat(bounds: Rect): SceneNode[] {
  const diagonal = formatPath`M${getRectPoint(bounds, 0, 1)}l600 -600M${getRectPoint(bounds, 0, 1)}l600 -346`;
  return [
    drawLitGround(bounds, "#1F66A8", "#0C3560"),
    strokePath(createGridPath(bounds, 8.5), withAlpha(MAT_LINE, 0.13), 0.35),
    strokePath(
      createGridPath(bounds, 42.5) + diagonal,
      withAlpha(MAT_LINE, 0.3),
      0.6,
    ),
  ];
}

export function drawSteel(steel: Rect): SceneNode[] {
  return [
    fillRect(
      steel,
      createHorizontalGradient(steel, [
        "#AEB4BA",
        [0.3, "#F4F6F7"],
        [0.62, "#C9CED3"],
        [0.8, "#E4E7EA"],
        "#9FA6AD",
      ]),
      0,
      createDropShadows(2.2, 0.6),
    ),
    drawBrushMarks(steel, {
      colour: "#FFFFFF66",
      count: 130,
      width: 0.3,
      seed: 1,
    }),
    drawBrushMarks(steel, {
      colour: "#2A303824",
      count: 130,
      width: 0.3,
      seed: 2,
    }),
    fillRect({ ...steel, height: 0.7 }, WHITE),
  ];
}

/** `strip` starts at `firstMinute`, which may be negative. */
export function drawGraduations(
  strip: Rect,
  pitch: number,
  firstMinute: number,
  colour: Colour,
): SceneNode[] {
  const marks = createRange(Math.floor(strip.width / pitch) + 1).map(
    (index) => ({
      x: strip.x + index * pitch,
      minute: (((firstMinute + index) % 60) + 60) % 60,
    }),
  );
  const getLength = (minute: number) =>
    strip.height * (minute % 10 === 0 ? 0.4 : minute % 5 === 0 ? 0.31 : 0.2);
  const fineMarks = marks.map(
    ({ x }) =>
      formatPath`M${x} ${getBottom(strip)}v${-strip.height * 0.13}m${pitch / 2} ${strip.height * 0.05}V${getBottom(strip)}`,
  );
  const labels = marks
    .filter(({ minute }) => minute % 10 === 0)
    .map(({ x, minute }) =>
      drawLabel(
        padTwoDigits(minute),
        createPoint(x, strip.y + strip.height * 0.62),
        { font: FONT, size: strip.height * 0.38, fill: colour },
      ),
    );
  return [
    strokePath(
      marks
        .map(
          ({ x, minute }) => formatPath`M${x} ${strip.y}v${getLength(minute)}`,
        )
        .join(""),
      colour,
      0.9,
    ),
    strokePath(fineMarks.join(""), colour, 0.45),
    clipNodes(createRectPath(strip), labels),
  ];
}

/** The slider of a caliper: an anodised body that wraps the scale, with a readout above and a glazed cursor below. */
export function drawSlider(head: Rect, glass: Rect): SceneNode[] {
  const foot = insetRect(glass, -9);
  const body = formatPath`M${head.x + 9} ${head.y}H${getRight(head) - 9}q9 0 9 9V${getBottom(head) - 9}q0 9 -9 9H${getRight(foot) + 7}q-7 0 -7 7V${getBottom(foot) - 6}q0 6 -6 6H${foot.x + 6}q-6 0 -6 -6V${getBottom(head) + 7}q0 -7 -7 -7H${head.x + 9}q-9 0 -9 -9V${head.y + 9}q0 -9 9 -9Z`;
  const bounds = { ...head, height: getBottom(foot) - head.y };
  const glassOutline = createRectPath(glass, 4);
  const top = getRectPoint(glass, 0.5, 0);
  return [
    groupNodes(
      [
        fillPath(
          body,
          createDiagonalGradient(bounds, [
            "#4B5058",
            [0.4, "#24272C"],
            "#111316",
          ]),
          createDropShadows(3, 0.55),
        ),
      ],
      {
        clip: createRectPath(insetRect(bounds, -12)) + glassOutline,
        clipRule: "evenodd",
      },
    ),
    drawBevel(body, bounds, 1, 0.5),
    drawInnerShadow(glassOutline, glass, 2),
    drawGlassReflection(glassOutline, glass, 0.35),
    strokePath(glassOutline, createPolishedGradient(glass, METALS.brass), 1.6),
    strokePath(formatPath`M${top}v${glass.height}`, CURSOR_RED, 1.1),
    fillPath(formatPath`M${top}m-5 -5h10l-5 9Z`, CURSOR_RED),
    ...drawRecess(
      insetRect(head, 8),
      4,
      createVerticalGradient(head, ["#FFFBEA", "#EBE0BE"]),
      2,
    ),
    ...[0, 1].flatMap((side) =>
      drawScrew(
        offsetPoint(getRectPoint(foot, side, 1), 5 - 10 * side, -5),
        2,
        METALS.steel,
        side * 70,
      ),
    ),
  ];
}

export function drawLockScrew(head: Rect): SceneNode[] {
  const knob = createRect(getRight(head) - 44, head.y - 9, 24, 7);
  const stem = createRect(knob.x + 8, knob.y, 8, 12);
  const { highlight, base, shade } = METALS.brass;
  const knurls = splitIntoColumns(knob, 12, 1.3).map((knurl) =>
    createRectPath(knurl),
  );
  return [
    ...[stem, knob].map((part) =>
      fillRect(
        part,
        createHorizontalGradient(part, [
          shade,
          [0.3, highlight],
          [0.6, base],
          shade,
        ]),
        1.5,
        createDropShadows(1.5, 0.5),
      ),
    ),
    fillPath(knurls.join(""), withAlpha(shade, 0.5)),
  ];
}

/** A hexagonal pencil whose point is at `tip`. */
export function drawPencil(tip: Point, degrees: number): SceneNode {
  const barrel = createRect(24, -5.5, 260, 11);
  const facets = createVerticalGradient(barrel, [
    [0.3, "#FFDD66"],
    [0.3, "#F7B91E"],
    [0.72, "#F0AC12"],
    [0.72, "#C07F08"],
  ]);
  return translateNodes(tip, [
    rotateNodes(ORIGIN, degrees, [
      fillPath(
        "M0 0L24 -5.5H284V5.5H24Z",
        createVerticalGradient(barrel, ["#F8E2BC", "#C79C62"]),
        createDropShadows(3, 0.5),
      ),
      fillPath(
        "M284 -5.5H23q4 1.6 1 3.3q5 2.3 0 4.6q3 1.5 -1 3.1H284Z",
        facets,
      ),
      fillPath("M0 0L8 -1.85V1.85Z", "#2A2C30"),
    ]),
  ]);
}
