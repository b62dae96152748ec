/** A page is a stage that takes the scene's own proportions, for faces that lay out text beside their art. */
import { formatTime } from "../../core/time/formatting";
import type { FaceInput } from "../FaceInput";
import { getSizeForCapHeight } from "../fonts";
import type {
  Colour,
  Composition,
  FallbackColours,
  Layer,
  Rect,
  SceneNode,
  Size,
} from "../scene";
import {
  BLACK,
  darkenColour,
  isLightColour,
  lightenColour,
  WHITE,
  withAlpha,
} from "./colours";
import { clamp, insetRect } from "./geometry";
import { createDiagonalGradient } from "./gradients";
import type { Layout } from "./layout";
import { isSpacious, selectLayout } from "./layout";
import { drawBevel, drawLitGround } from "./lighting";
import { clipNodes, fillRect } from "./nodes";
import {
  drawFitted,
  getBottomStrip,
  getLeftStrip,
  getRightStrip,
  getTopStrip,
  trimRect,
} from "./pageRegions";
import { createRectPath } from "./paths";
import type { Stage } from "./stage";
import { createStage } from "./stage";
import type { TextStyle } from "./text";
import { drawText } from "./text";
import { drawSpeckles, drawWoodGrain } from "./textures";

export interface Page {
  layout: Layout;
  stage: Stage;
  frame: Rect;
}

export interface PageRegions {
  art: Rect;
  /** Holds the text. */
  panel: Rect;
}

export const LOCK_SECONDARY_COLOUR = "#FFFFFFC4";
export const LOCK_FAINT_COLOUR = "#FFFFFF47";

const CLOCK_SIZE = { width: 58, height: 24 };
const EMBLEM_SIDE = 60;

/** Returns the page's short side in stage units. A low strip has fewer units, so that its text stays legible. */
function getShortSide(size: Size, layout: Layout): number {
  if (layout === "small" || layout === "large") {
    return layout === "small" ? 170 : 300;
  }
  if (isSpacious(size)) {
    return 200;
  }
  const aspectRatio = Math.max(
    size.width / size.height,
    size.height / size.width,
  );
  return clamp((layout === "wide" ? 440 : 310) / aspectRatio, 120, 170);
}

export function createPage(size: Size): Page {
  const layout = selectLayout(size);
  const scale = Math.min(size.width, size.height) / getShortSide(size, layout);
  const stage = createStage(size, size.width / scale, size.height / scale);
  return { layout, stage, frame: stage.frame };
}

/** Gives `artShares[layout]` of the page to the art: its left on a wide page, otherwise its top. */
export function splitPage(
  { layout, frame }: Page,
  artShares: Record<Layout, number>,
  margin = 16,
): PageRegions {
  if (layout === "wide") {
    const width = frame.width * artShares.wide;
    return {
      art: getLeftStrip(frame, width),
      panel: trimRect(frame, margin - 2, margin, margin - 2, width + 6),
    };
  }
  const height = frame.height * artShares[layout];
  const bottomMargin = layout === "small" ? margin - 6 : margin - 2;
  return {
    art: getTopStrip(frame, height),
    panel: trimRect(frame, height, margin, bottomMargin, margin),
  };
}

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
        panel: trimRect(panel, 0, 0, height + 2),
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

export function createLockPage(size: Size): Page {
  const layout = selectLayout(size);
  const stage = createStage(size, layout === "wide" ? 172 : 76, 76);
  return { layout, stage, frame: stage.frame };
}

/** Scales a lock-screen emblem, drawn in a box of 60 by 60, to fit `frame`. */
export function drawEmblemInFrame(frame: Rect, nodes: SceneNode[]): SceneNode {
  return drawFitted(frame, EMBLEM_SIDE, EMBLEM_SIDE, nodes);
}

/** `draw` works on a stage of 200 by 420 and must fill `bounds`. */
export function composeStaticWallpaper(
  size: Size,
  draw: (bounds: Rect) => SceneNode[],
): Composition {
  const stage = createStage(size, 200, 420);
  return {
    layers: [stage.createBackground("wallpaper", () => draw(stage.bounds))],
  };
}

/** Light and dark specks, for paper, plaster and cloth. */
export function drawSurfaceGrain(rect: Rect, strength = 1): SceneNode[] {
  const count = Math.min(1300, Math.round((rect.width * rect.height) / 40));
  return [
    drawSpeckles(rect, {
      colour: withAlpha(BLACK, 0.06 * strength),
      count,
      width: 0.7,
      seed: 3,
    }),
    drawSpeckles(rect, {
      colour: withAlpha(WHITE, 0.07 * strength),
      count,
      width: 0.8,
      seed: 8,
    }),
  ];
}

/** A lit, finely grained ground. */
export function drawMatteGround(
  bounds: Rect,
  litColour: Colour,
  shadedColour: Colour,
  strength = 0.7,
): SceneNode[] {
  return [
    drawLitGround(bounds, litColour, shadedColour),
    ...drawSurfaceGrain(bounds, strength),
  ];
}

/** A board of sawn wood with a lit edge. */
export function drawWoodBoard(
  rect: Rect,
  colour: Colour,
  radius = 0,
  seed = 1,
): SceneNode {
  const outline = createRectPath(rect, radius);
  const count = Math.min(60, Math.ceil(rect.height * 0.6));
  return clipNodes(outline, [
    fillRect(
      rect,
      createDiagonalGradient(rect, [
        lightenColour(colour, 0.12),
        darkenColour(colour, 0.14),
      ]),
    ),
    drawWoodGrain(rect, {
      colour: withAlpha(darkenColour(colour, 0.55), 0.2),
      count,
      width: 0.45,
      seed,
    }),
    drawWoodGrain(rect, {
      colour: withAlpha(WHITE, 0.07),
      count: Math.ceil(count / 3),
      width: 1.5,
      seed,
    }),
    drawBevel(outline, rect, 1.8, 0.4),
  ]);
}

export function getFallbackColours(background: Colour): FallbackColours {
  return {
    background,
    foreground: isLightColour(background) ? "#1C1915" : "#F6F1E7",
  };
}

/** Like `splitPage`, but the art spans the top of a wide page too. */
export function splitAboveFooter(
  page: Page,
  artShares: Record<Layout, number>,
): PageRegions {
  return splitPage(
    { ...page, layout: page.layout === "wide" ? "small" : page.layout },
    page.layout === "wide"
      ? { ...artShares, small: artShares.wide }
      : artShares,
  );
}
