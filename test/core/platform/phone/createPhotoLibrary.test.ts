import { createPhotoLibrary } from "../../../../src/core/platform/phone/createPhotoLibrary";

const PNG_URI = "data:image/png;base64,cGl4ZWxz";

function createFixture({ isGranted = true, saveError = undefined } = {}) {
  const files = new Map();
  const savedAssets = [];
  const photoLibrary = createPhotoLibrary({
    cacheDirectory: "/cache",
    requestPermission: async () => isGranted,
    fileSystem: {
      writeFile: async (path, data, encoding) =>
        files.set(path, Buffer.from(data, encoding).toString()),
      unlink: async (path) => files.delete(path),
    },
    cameraRoll: {
      async saveAsset(uri) {
        if (saveError) {
          throw saveError;
        }
        savedAssets.push({
          extension: uri.split(".").pop(),
          content: files.get(uri.replace("file://", "")),
        });
      },
    },
  });
  return { photoLibrary, files, savedAssets };
}

test.each([
  ["png", "png"],
  ["jpeg", "jpg"],
])("saves a %s through a temporary file", async (format, extension) => {
  const { photoLibrary, files, savedAssets } = createFixture();
  expect(await photoLibrary.saveImage(PNG_URI.replace("png", format))).toBe(
    "saved",
  );
  expect(savedAssets).toEqual([{ extension, content: "pixels" }]);
  expect(files.size).toBe(0);
});

test("saves nothing without permission", async () => {
  const { photoLibrary, savedAssets } = createFixture({ isGranted: false });
  expect(await photoLibrary.saveImage(PNG_URI)).toBe("denied");
  expect(savedAssets).toEqual([]);
});

test("treats the read-back error of add-only access as a save", async () => {
  const { photoLibrary } = createFixture({
    saveError: { code: "E_UNABLE_TO_SAVE", domain: "RCTErrorDomain" },
  });
  expect(await photoLibrary.saveImage(PNG_URI)).toBe("saved");
});

test("rejects a failed save and removes the temporary file", async () => {
  const saveError = { code: "E_UNABLE_TO_SAVE", domain: "PHPhotosErrorDomain" };
  const { photoLibrary, files } = createFixture({ saveError });
  await expect(photoLibrary.saveImage(PNG_URI)).rejects.toBe(saveError);
  expect(files.size).toBe(0);
});

test("rejects a URI that is not an image data URI", async () => {
  await expect(
    createFixture().photoLibrary.saveImage("file:///a.png"),
  ).rejects.toThrow("data URI");
});
