import { ImageCache } from "../../src/rendering/ImageCache";

/** 400 bytes when decoded. */
const createImage = () => ({
  width: () => 10,
  height: () => 10,
  dispose: jest.fn(),
});

function fillCache(cache, count) {
  for (let index = 0; index < count; index++) {
    cache.acquireImage(`filler-${index}`, createImage).release();
  }
}

test("paints each key once", () => {
  const cache = new ImageCache(1000);
  expect(cache.acquireImage("dial", createImage).image).toBe(
    cache.acquireImage("dial", createImage).image,
  );
});

test("stays within its size", () => {
  const cache = new ImageCache(1000);
  fillCache(cache, 50);
  expect(cache.byteCount).toBe(800);
});

test("disposes of an evicted image", () => {
  const cache = new ImageCache(1000);
  const { image, release } = cache.acquireImage("dial", createImage);
  release();
  fillCache(cache, 2);
  expect(image.dispose).toHaveBeenCalledTimes(1);
});

test("keeps an evicted image until its lease is released", () => {
  const cache = new ImageCache(1000);
  const { image, release } = cache.acquireImage("dial", createImage);
  fillCache(cache, 2);
  expect(image.dispose).not.toHaveBeenCalled();
  release();
  expect(image.dispose).toHaveBeenCalledTimes(1);
});
