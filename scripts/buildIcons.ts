/** Draws the app icon, a brass tambour clock on its shelf, and writes it as opaque PNG files. */
import { writeFile } from "node:fs/promises";

import initCanvasKit, { type CanvasKit, type Paint } from "canvaskit-wasm";

interface Shape {
  /** SVG path data. */
  path: string;
  /** One colour, or the evenly spaced stops of a gradient from the top of the path to its bottom. */
  colours: string[];
  strokeWidth?: number;
  blurSigma?: number;
}

const ICON_SIZE = 1024;
const OUTPUT_FILES = [
  "assets/icon.png",
  "ios/Mantel/Images.xcassets/AppIcon.appiconset/AppIcon.png",
];
const DIAL_X = 512;
const DIAL_Y = 462;
const INK = "#211C15";
const CASE_PATH =
  "M104 730V702Q104 684 122 682C206 672 236 590 240 462A272 272 0 0 1 784 462C788 590 818 672 902 682Q920 684 920 702V730Z";

/** Returns "x y" for a point `radius` from the dial's centre, `degrees` clockwise from 12 o'clock. */
function formatDialPoint(radius: number, degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  const x = DIAL_X + radius * Math.sin(radians);
  const y = DIAL_Y - radius * Math.cos(radians);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function createCirclePath(radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const top = formatDialPoint(radius, 0);
  return `M${top}${arc} ${formatDialPoint(radius, 180)}${arc} ${top}Z`;
}

function createTicksPath(hours: number[], innerRadius: number): string {
  return hours
    .map(
      (hour) =>
        `M${formatDialPoint(innerRadius, hour * 30)}L${formatDialPoint(178, hour * 30)}`,
    )
    .join("");
}

function createHandPath(length: number, degrees: number): string {
  const corners = [
    formatDialPoint(length, degrees),
    formatDialPoint(56, degrees + 17),
    formatDialPoint(12, degrees + 180),
    formatDialPoint(56, degrees - 17),
  ];
  return `M${corners.join("L")}Z`;
}

const SHAPES: Shape[] = [
  { path: "M0 0H1024V1024H0Z", colours: ["#241D15", "#14110E"] },
  { path: createCirclePath(350), colours: ["#80591A70"], blurSigma: 110 },
  { path: "M0 800H1024V1024H0Z", colours: ["#2E2418", "#14110E", "#0D0B09"] },
  { path: "M0 798H1024V802H0Z", colours: ["#5C4522"] },
  { path: "M90 790H934V818H90Z", colours: ["#000000C0"], blurSigma: 14 },
  {
    path: "M150 768H250L238 802H162ZM774 768H874L862 802H786Z",
    colours: ["#4F350F", "#B88A3E"],
  },
  { path: CASE_PATH, colours: ["#F8E2AB", "#DDB366", "#C4964A", "#96692A"] },
  {
    path: "M98 730H926Q940 730 940 744V758Q940 772 926 772H98Q84 772 84 758V744Q84 730 98 730Z",
    colours: ["#FBE9BB", "#D2A555", "#80591A"],
  },
  { path: createCirclePath(234), colours: ["#8A6120", "#A87A34", "#EBC880"] },
  { path: createCirclePath(226), colours: ["#FFF1CB", "#C4964A", "#6B4813"] },
  { path: createCirclePath(208), colours: ["#4F350F", "#B88A3E"] },
  { path: createCirclePath(202), colours: ["#E6D9BF", "#FBF5E6", "#FFFCF5"] },
  { path: createTicksPath([0, 3, 6, 9], 142), colours: [INK], strokeWidth: 15 },
  {
    path: createTicksPath([1, 2, 4, 5, 7, 8, 10, 11], 160),
    colours: ["#80591A"],
    strokeWidth: 9,
  },
  { path: createHandPath(132, 304), colours: [INK] },
  { path: createHandPath(182, 48), colours: [INK] },
  { path: createCirclePath(22), colours: [INK] },
  { path: createCirclePath(10), colours: ["#F8E2AB", "#B88A3E"] },
];

function createPaint(
  canvasKit: CanvasKit,
  shape: Shape,
  [, top, , bottom]: Float32Array,
): Paint {
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setDither(true);
  paint.setShader(
    canvasKit.Shader.MakeLinearGradient(
      [0, top],
      [0, bottom],
      shape.colours.map((colour) => canvasKit.parseColorString(colour)),
      null,
      canvasKit.TileMode.Clamp,
    ),
  );
  if (shape.strokeWidth) {
    paint.setStyle(canvasKit.PaintStyle.Stroke);
    paint.setStrokeWidth(shape.strokeWidth);
  }
  if (shape.blurSigma) {
    const { BlurStyle, MaskFilter } = canvasKit;
    paint.setMaskFilter(
      MaskFilter.MakeBlur(BlurStyle.Normal, shape.blurSigma, true),
    );
  }
  return paint;
}

function renderIcon(canvasKit: CanvasKit): Uint8Array {
  // The App Store rejects an icon with an alpha channel, which an opaque surface omits.
  const imageInfo = {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alphaType: canvasKit.AlphaType.Opaque,
    colorType: canvasKit.ColorType.RGBA_8888,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  const surface = canvasKit
    .MakeSurface(ICON_SIZE, ICON_SIZE)
    ?.makeSurface(imageInfo);
  if (!surface) {
    throw new Error(`Cannot create a ${ICON_SIZE} px surface.`);
  }
  for (const shape of SHAPES) {
    const path = canvasKit.Path.MakeFromSVGString(shape.path);
    if (!path) {
      throw new Error(`Invalid SVG path data: ${shape.path}`);
    }
    const paint = createPaint(canvasKit, shape, path.computeTightBounds());
    surface.getCanvas().drawPath(path, paint);
  }
  const png = surface.makeImageSnapshot().encodeToBytes();
  if (!png) {
    throw new Error("Cannot encode the icon as PNG.");
  }
  return png;
}

async function buildIcons(): Promise<void> {
  const png = renderIcon(await initCanvasKit());
  await Promise.all(OUTPUT_FILES.map((file) => writeFile(file, png)));
}

void buildIcons();
