/** The envelope and electrodes of an upright tube. Lengths suit a tube that is 60 wide. */
import { BLACK, WHITE, withAlpha } from "../../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { drawDots, listGridPoints } from "../../primitives/grids";
import { createShadow } from "../../primitives/lighting";
import type { Metal } from "../../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createEllipsePath, formatPath } from "../../primitives/paths";
import type { Colour, Rect, SceneNode } from "../../scene";
import { drawSpill, drawUnlitCathodes } from "./cathodes";

/** A cylinder with a domed top. A `tipHeight` above 0 adds the pip where the glass was sealed. */
export function createEnvelopePath(
  tube: Rect,
  tipHeight = 0,
  domeHeight = tube.width * 0.42,
): string {
  const { x, y } = tube;
  const right = getRight(tube);
  const middle = getCenter(tube).x;
  const crown = y + tipHeight;
  const shoulder = crown + domeHeight;
  const neck = tipHeight * 0.8;
  const tip =
    tipHeight > 0
      ? formatPath`C${middle - 2} ${crown - 1} ${middle - 4} ${y} ${middle} ${y}C${middle + 4} ${y} ${middle + 2} ${crown - 1} ${middle + neck} ${crown}`
      : "";
  return (
    formatPath`M${x + 5} ${getBottom(tube)}q-5 0-5-6V${shoulder}C${x} ${crown + domeHeight * 0.35} ${x + tube.width * 0.22} ${crown + neck * 0.15} ${middle - neck} ${crown}${tip}` +
    formatPath`C${right - tube.width * 0.22} ${crown + neck * 0.15} ${right} ${crown + domeHeight * 0.35} ${right} ${shoulder}V${getBottom(tube) - 6}q0 6-5 6Z`
  );
}

/** The box of the numeral in an upright tube. */
export function getCathodeBox(tube: Rect, maxHeight = 74): Rect {
  const height = Math.min(tube.height - 50, maxHeight);
  return createCenteredRect(offsetPoint(getCenter(tube), 0, 2), 35, height);
}

export function createHoneycombPath(area: Rect, radius: number): string {
  const halfWidth = radius * 0.866;
  return listGridPoints(area, 2 * halfWidth, 1.5 * radius, halfWidth)
    .map(
      (point) =>
        formatPath`M${point}l${halfWidth} ${-radius / 2}l${halfWidth} ${radius / 2}v${radius}`,
    )
    .join("");
}

/** The anode mesh: dark against the glow behind it, with a glint on each wire. */
export function drawMesh(meshPath: string, outline: string): SceneNode {
  return clipNodes(outline, [
    strokePath(meshPath, withAlpha(BLACK, 0.26), 0.34),
    translateNodes(createPoint(-0.25, -0.25), [
      strokePath(meshPath, withAlpha(WHITE, 0.08), 0.25),
    ]),
  ]);
}

/** The back plate, mica spacers, support rods and leads around the cathodes in `box`. */
function drawElectrodes(tube: Rect, box: Rect): SceneNode[] {
  const cage = insetRect(box, -7, -8);
  const middle = getCenter(tube).x;
  const leads = createRange(9).map(
    (index) =>
      formatPath`M${middle + (index - 4) * 4} ${getBottom(cage)}q0 4 ${(index - 4) * 0.9} 6V${getBottom(tube)}`,
  );
  const spacers = [cage.y, getBottom(cage)].map((y) =>
    createEllipsePath(createPoint(middle, y), 27, 2.2),
  );
  return [
    strokePath(
      leads.join(""),
      createHorizontalGradient(cage, ["#4C463E", [0.3, "#B3A892"], "#3A352E"]),
      0.8,
    ),
    fillRect(
      cage,
      createHorizontalGradient(cage, [
        "#26262A",
        [0.2, "#0E0E10"],
        [0.8, "#09090A"],
        "#1B1B1E",
      ]),
      2,
    ),
    strokePath(
      formatPath`M${cage.x + 1} ${cage.y - 5}V${getBottom(cage)}M${getRight(cage) - 1} ${cage.y - 5}V${getBottom(cage)}M${middle} ${cage.y}v-6m-8 0a8 1.4 0 1 0 16 0a8 1.4 0 1 0-16 0`,
      "#514F4B",
      0.9,
    ),
    fillPath(
      spacers.join(""),
      createHorizontalGradient(cage, ["#353432", [0.25, "#6F6D66"], "#1E1D1C"]),
    ),
    drawDots(
      [
        offsetPoint(getRectPoint(box, 0.5, 0), 0, -3.5),
        offsetPoint(getRectPoint(box, 0.5, 1), 0, 3.5),
      ],
      "#8F8A7E",
      3,
    ),
  ];
}

/** The tint and rear wall of the glass. */
function drawRearGlass(envelope: string, tube: Rect, alpha = 0.5): SceneNode {
  return fillPath(
    envelope,
    createHorizontalGradient(tube, [
      "#59636666",
      [0.14, withAlpha("#07090A", alpha)],
      [0.86, withAlpha("#07090A", alpha)],
      "#3E464966",
    ]),
  );
}

/** The glow of `colour` caught in the walls of `envelope`. */
export function drawWallGlow(
  envelope: string,
  tube: Rect,
  colour: Colour,
): SceneNode {
  return clipNodes(envelope, [
    drawSpill(insetRect(tube, -16, -8), colour, 0.2),
    strokePath(
      envelope,
      createVerticalGradient(tube, [
        withAlpha(colour, 0.1),
        [0.55, withAlpha(colour, 0.55)],
        withAlpha(colour, 0.2),
      ]),
      3,
    ),
  ]);
}

/** The rim of the glass, and the streaks of a window reflected down its side. */
export function drawGlassWall(
  envelope: string,
  tube: Rect,
  crownInset = 0,
): SceneNode[] {
  const top = tube.y + crownInset;
  const streak = createRect(
    tube.x + 5,
    top + 27,
    5,
    tube.height - crownInset - 36,
  );
  const createStreakGradient = (alpha: number) =>
    createVerticalGradient(streak, [
      withAlpha(WHITE, alpha * 0.5),
      [0.12, withAlpha(WHITE, alpha)],
      [0.6, withAlpha(WHITE, alpha * 0.35)],
      withAlpha(WHITE, 0.02),
    ]);
  return [
    fillPath(
      envelope,
      createHorizontalGradient(tube, [
        "#FFFFFF30",
        [0.05, "#FFFFFF08"],
        [0.2, "#FFFFFF16"],
        [0.4, "#FFFFFF00"],
        [0.88, "#FFFFFF00"],
        [0.96, "#FFFFFF14"],
        "#FFFFFF04",
      ]),
    ),
    strokePath(
      envelope,
      createDiagonalGradient(tube, ["#FFFFFF88", "#FFFFFF1C", "#FFFFFF28"]),
      0.7,
    ),
    fillRect({ ...streak, width: 3 }, createStreakGradient(0.5), 1.5),
    fillRect(
      { ...streak, x: streak.x + 4.4, width: 0.9 },
      createStreakGradient(0.26),
      0.4,
    ),
    fillRect(
      { ...streak, x: getRight(tube) - 5, width: 1.2 },
      createStreakGradient(0.24),
      0.6,
    ),
  ];
}

/** `drawGlassWall`, and the highlights on a domed top. */
export function drawFrontGlass(
  envelope: string,
  tube: Rect,
  crownInset = 0,
): SceneNode[] {
  const top = tube.y + crownInset;
  return [
    ...drawGlassWall(envelope, tube, crownInset),
    fillPath(
      formatPath`M${tube.x + 4.5} ${top + 25}q1-17 21-21.5q-15 6-21 21.5Z`,
      createVerticalGradient(createRect(0, top, 1, 26), [
        "#FFFFFFF0",
        [0.4, "#FFFFFFB0"],
        "#FFFFFF20",
      ]),
      [createShadow("#FFFFFF55", 3)],
    ),
    fillPath(
      formatPath`M${getRight(tube) - 18} ${top + 6}q11 4 14 16q-4-10-14-16Z`,
      "#FFFFFF55",
    ),
  ];
}

/** A turned ring around the foot of `tube`. */
export function drawCollar(
  tube: Rect,
  { highlight, base, shade }: Metal,
  height = 9,
): SceneNode[] {
  const collar = createRect(
    tube.x - 2,
    getBottom(tube) - height + 2,
    tube.width + 4,
    height,
  );
  const createEdge = (y: number) =>
    formatPath`M${collar.x} ${y}q${collar.width / 2} 4 ${collar.width} 0`;
  return [
    fillPath(
      formatPath`${createEdge(collar.y)}v${height}q${-collar.width / 2} 4 ${-collar.width} 0Z`,
      createHorizontalGradient(collar, [
        shade,
        [0.1, base],
        [0.22, highlight],
        [0.42, base],
        [0.75, shade],
        [0.92, base],
        shade,
      ]),
    ),
    strokePath(createEdge(collar.y), withAlpha(highlight, 0.8), 0.7),
    strokePath(
      createEdge(collar.y + height * 0.62),
      withAlpha(BLACK, 0.45),
      0.7,
    ),
  ];
}

/** The rear of an upright tube with its unlit cathodes in `box`. */
export function drawUprightRear(
  envelope: string,
  tube: Rect,
  box: Rect,
): SceneNode[] {
  return [
    drawRearGlass(envelope, tube),
    ...drawElectrodes(tube, box),
    drawUnlitCathodes(box),
  ];
}

/** The light of `colour` around an upright tube, in its walls and on the base below. */
export function drawUprightGlow(
  envelope: string,
  tube: Rect,
  colour: Colour,
): SceneNode[] {
  return [
    drawSpill(insetRect(tube, -12), colour, 0.2),
    drawSpill(
      createCenteredRect(offsetPoint(getRectPoint(tube, 0.5, 1), 0, 5), 84, 13),
      colour,
      0.55,
    ),
    drawWallGlow(envelope, tube, colour),
  ];
}
