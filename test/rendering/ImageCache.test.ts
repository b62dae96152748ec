import { ImageCache } from "../../src/rendering/ImageCache";

/** 400 bytes when decoded. */
const createImage = async () => ({
  width: () => 10,
  height: () => 10,
  dispose: jest.fn(),
});

async function fillCache(cache, count) {
  for (let index = 0; index < count; index++) {
    (await cache.acquireImage(`filler-${index}`, createImage)).release();
  }
}

test("paints each key once", async () => {
  const cache = new ImageCache(1000);
  expect((await cache.acquireImage("dial", createImage)).image).toBe(
    (await cache.acquireImage("dial", createImage)).image,
  );
});

test("stays within its size", async () => {
  const cache = new ImageCache(1000);
  await fillCache(cache, 50);
  expect(cache.byteCount).toBe(800);
});

test("disposes of an evicted image", async () => {
  const cache = new ImageCache(1000);
  const { image, release } = await cache.acquireImage("dial", createImage);
  release();
  await fillCache(cache, 2);
  expect(image.dispose).toHaveBeenCalledTimes(1);
});

test("keeps an evicted image until its lease is released", async () => {
  const cache = new ImageCache(1000);
  const { image, release } = await cache.acquireImage("dial", createImage);
  await fillCache(cache, 2);
  expect(image.dispose).not.toHaveBeenCalled();
  release();
  expect(image.dispose).toHaveBeenCalledTimes(1);
});
