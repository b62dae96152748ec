/**
 * Values of Skia's enums. Importing the enums would load React Native, which the render script
 * cannot; `satisfies` makes the compiler check each value against the library.
 */
import type {
  BlendMode,
  BlurStyle,
  ClipOp,
  FillType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TileMode,
} from "@shopify/react-native-skia";

export type SkiaApi = typeof Skia;

export const BLEND_MODES = {
  multiply: 24 satisfies BlendMode.Multiply,
  screen: 14 satisfies BlendMode.Screen,
  overlay: 15 satisfies BlendMode.Overlay,
  plus: 12 satisfies BlendMode.Plus,
};
export const FILL_TYPES = {
  nonzero: 0 satisfies FillType.Winding,
  evenodd: 1 satisfies FillType.EvenOdd,
};
export const IMAGE_FORMATS = {
  jpeg: 3 satisfies ImageFormat.JPEG,
  png: 4 satisfies ImageFormat.PNG,
};
export const STROKE_CAPS = {
  butt: 0 satisfies StrokeCap.Butt,
  round: 1 satisfies StrokeCap.Round,
  square: 2 satisfies StrokeCap.Square,
};
export const STROKE_JOINS = {
  miter: 0 satisfies StrokeJoin.Miter,
  round: 1 satisfies StrokeJoin.Round,
  bevel: 2 satisfies StrokeJoin.Bevel,
};
export const TEXT_ALIGNMENTS = {
  left: 0 satisfies TextAlign.Left,
  right: 1 satisfies TextAlign.Right,
  center: 2 satisfies TextAlign.Center,
};
export const BLUR_NORMAL = 0 satisfies BlurStyle.Normal;
export const CLIP_INTERSECT = 1 satisfies ClipOp.Intersect;
export const FILTER_LINEAR = 1 satisfies FilterMode.Linear;
export const MIPMAP_NONE = 0 satisfies MipmapMode.None;
export const STYLE_STROKE = 1 satisfies PaintStyle.Stroke;
export const TILE_CLAMP = 0 satisfies TileMode.Clamp;
