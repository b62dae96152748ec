import { ImageCache } from "../../src/rendering/ImageCache";

/** 400 bytes when decoded. */
const createImage = () => ({
  width: () => 10,
  height: () => 10,
  dispose: jest.fn(),
});

function fillCache(cache, count) {
  for (let index = 0; index < count; index++) {
    cache.addImage(`filler-${index}`, createImage()).release();
  }
}

test("returns the image that was added under a key", () => {
  const cache = new ImageCache(1000);
  const { image } = cache.addImage("dial", createImage());
  expect(cache.acquireImage("dial").image).toBe(image);
});

test("stays within its size", () => {
  const cache = new ImageCache(1000);
  fillCache(cache, 50);
  expect(cache.byteCount).toBe(800);
});

test("disposes of an evicted image", () => {
  const cache = new ImageCache(1000);
  const { image, release } = cache.addImage("dial", createImage());
  release();
  fillCache(cache, 2);
  expect(image.dispose).toHaveBeenCalledTimes(1);
});

test("keeps an evicted image until its lease is released", () => {
  const cache = new ImageCache(1000);
  const { image, release } = cache.addImage("dial", createImage());
  fillCache(cache, 2);
  expect(image.dispose).not.toHaveBeenCalled();
  release();
  expect(image.dispose).toHaveBeenCalledTimes(1);
});
