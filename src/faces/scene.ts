/**
 * The drawing contract between faces and painters (Skia and CoreGraphics).
 * Lengths are in points, y grows downwards, and angles are in degrees, clockwise.
 */
import type { FontName } from "./fonts";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** sRGB "#RRGGBB" or "#RRGGBBAA". */
export type Colour = string;

/** Offsets ascend from 0 to 1. Colours are interpolated without premultiplication. */
export type GradientStop = [offset: number, colour: Colour];

export type Gradient =
  | { type: "linear"; from: Point; to: Point; stops: GradientStop[] }
  | { type: "radial"; center: Point; radius: number; stops: GradientStop[] }
  /** Offset 0 is at `startDegrees`, measured from 12 o'clock. */
  | {
      type: "conic";
      center: Point;
      startDegrees: number;
      stops: GradientStop[];
    };

export type Paint = Colour | Gradient;

export type BlendMode = "multiply" | "screen" | "overlay" | "plus";

export interface Stroke {
  paint: Paint;
  width: number;
  /** Default "butt". */
  cap?: "butt" | "round" | "square";
  /** Default "miter", with a miter limit of 4. */
  join?: "miter" | "round" | "bevel";
  /** An even number of alternating on and off lengths. */
  dash?: number[];
}

/**
 * A blurred silhouette of the node's fill and stroke geometry, drawn beneath the node.
 * It ignores the alpha of those paints, so a transparent fill gives a soft shape alone.
 * `blur` is twice the Gaussian sigma. All lengths follow the enclosing transforms.
 */
export interface Shadow {
  colour: Colour;
  blur: number;
  dx: number;
  dy: number;
}

/** Drawn in this order: shadows, fill, stroke. */
export interface NodeStyle {
  fill?: Paint;
  stroke?: Stroke;
  shadows?: Shadow[];
}

export type FillRule = "nonzero" | "evenodd";

export interface PathNode extends NodeStyle {
  type: "path";
  /** SVG path data, with any absolute or relative command. */
  path: string;
  /** Default "nonzero". */
  fillRule?: FillRule;
}

/**
 * Text is shaped with lining, tabular figures and the system's font fallback.
 *
 * It fits when it wraps into `maxLines` lines of `ceil(frame.width) + 1` without breaking a word
 * and, if it has several lines, its block is no taller than `frame.height`.
 * Until it fits, `size` and `letterSpacing` shrink
 * in steps of 0.05 down to `minScale`; there the last line ends in an ellipsis.
 * The block runs from the first line's cap height to the last line's baseline, and
 * `verticalAlign` positions it in `frame`. The frame does not clip.
 */
export interface TextNode extends NodeStyle {
  type: "text";
  text: string;
  frame: Rect;
  font: FontName;
  size: number;
  /** Default "center". */
  align?: "left" | "center" | "right";
  /** Default "middle". */
  verticalAlign?: "top" | "middle" | "bottom";
  /** Default 1. */
  maxLines?: number;
  /** Default 0.5. */
  minScale?: number;
  /** Points added between characters. Default 0. */
  letterSpacing?: number;
  /** Distance between baselines, as a multiple of `size`. Default 1.2. */
  lineHeight?: number;
}

/** Maps (x, y) to (a·x + c·y + tx, b·x + d·y + ty). */
export type Transform = [
  a: number,
  b: number,
  c: number,
  d: number,
  tx: number,
  ty: number,
];

export interface GroupNode {
  type: "group";
  children: SceneNode[];
  transform?: Transform;
  /** SVG path data in the children's coordinates, applied after `transform`. */
  clip?: string;
  /** Default "nonzero". */
  clipRule?: FillRule;
  /** `opacity` and `blendMode` apply to the composited children. */
  opacity?: number;
  blendMode?: BlendMode;
}

export type SceneNode = PathNode | TextNode | GroupNode;

/** How the app animates a layer. `id` identifies the layer from one minute to the next. Widgets ignore motion. */
export type Motion = { id: string; delayMs?: number } &
  // The previous image falls about the frame's horizontal centre line. A layer that is one
  // `half` of a card shares the card's perspective, and turns whenever the card's `value` changes.
  (
    | { type: "flip"; half?: { side: "left" | "right"; value: string } }
    | { type: "fade" } // The previous image cross-fades into the new one.
    | { type: "slide" } // The frame eases from its previous position.
    | { type: "spring" } // The rotation settles from its previous angle.
    // Adds one turn per `periodMs` of wall-clock time to the rotation, in `stepCount` ticks if given.
    | { type: "rotate"; periodMs: number; stepCount?: number }
  );

/** Where a layer's image goes, in scene coordinates. `clip` is not rotated. */
export interface Placement {
  frame: Rect;
  rotation?: { degrees: number; pivot: Point };
  clip?: Rect;
  opacity?: number;
  blendMode?: BlendMode;
}

export interface Layer extends Placement {
  /** Within one design, size and variant, equal keys mean equal nodes and equal frame sizes. */
  key: string;
  /** Returns nodes whose origin is the frame's top left corner. Called once per key. */
  draw: () => SceneNode[];
  /** The nodes cover the whole frame, so the image may be encoded as JPEG. */
  opaque?: boolean;
  /** Fraction of the display's resolution to paint at. Default 1. */
  rasterScale?: number;
  motion?: Motion;
}

/** Two self-updating digits, centred in `frame`. */
export interface SecondsText {
  frame: Rect;
  font: FontName;
  size: number;
  colour: Colour;
  /** Android's TextClock can use system fonts only. */
  androidFamily: string;
  /** iOS clips its timer text to two digits, so they must all have one width. */
  iosFont: FontName;
}

export interface FallbackColours {
  background: Colour;
  foreground: Colour;
}

export type Variant = "colour" | "lock" | "wallpaper";

export interface Composition {
  /** Back to front. */
  layers: Layer[];
  seconds?: SecondsText;
}

export interface Scene extends Composition {
  accessibilityLabel: string;
  /** One line for the inline lock-screen widget. */
  inlineText: string;
  fallbackColours: FallbackColours;
}
