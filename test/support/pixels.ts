import { createScene } from "../../src/faces/createScene";
import { renderScene } from "../../src/rendering/renderScene";

const RGBA_8888 = 4;
const UNPREMULTIPLIED = 3;

/** Returns the image's RGBA bytes, and disposes of it. */
export function readPixels(image) {
  const [width, height] = [image.width(), image.height()];
  const bytes = Uint8Array.from(
    image.readPixels(0, 0, {
      width,
      height,
      colorType: RGBA_8888,
      alphaType: UNPREMULTIPLIED,
    }),
  );
  image.dispose();
  return {
    width,
    height,
    bytes,
    getPixel: (x, y) => [
      ...bytes.subarray(4 * (y * width + x), 4 * (y * width + x + 1)),
    ],
  };
}

export function paintPixels(renderer, nodes, width = 100, height = 100) {
  return readPixels(
    renderer.paintLayer({
      width,
      height,
      pixelWidth: width,
      pixelHeight: height,
      opaque: false,
      nodes,
    }),
  );
}

export function renderInput(renderer, input, size, variant = "colour") {
  return renderScene(renderer, createScene(input, size, variant), {
    designId: input.designId,
    size,
    variant,
    pixelScale: 1,
    nowMs: input.nowMs,
  });
}

/** Returns the bounding box of the pixels that are at least half opaque. */
export function getInkBounds({ width, bytes }) {
  const indexes = [...Array(bytes.length / 4).keys()].filter(
    (index) => bytes[4 * index + 3] > 127,
  );
  const columns = indexes.map((index) => index % width);
  return {
    left: Math.min(...columns),
    right: Math.max(...columns) + 1,
    top: Math.floor(indexes[0] / width),
    bottom: Math.floor(indexes.at(-1) / width) + 1,
  };
}

/** Returns the fraction of channel values that differ by more than `threshold`. */
export function getDifferenceRatio(first, second, threshold = 16) {
  return (
    first.bytes.filter(
      (value, index) => Math.abs(value - second.bytes[index]) > threshold,
    ).length / first.bytes.length
  );
}
