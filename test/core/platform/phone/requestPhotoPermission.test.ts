import { iosRequestAddOnlyGalleryPermission } from "@react-native-camera-roll/camera-roll";
import { PermissionsAndroid, Platform } from "react-native";

import { requestPhotoPermission } from "../../../../src/core/platform/phone/requestPhotoPermission";

jest.mock("@react-native-camera-roll/camera-roll", () => ({
  iosRequestAddOnlyGalleryPermission: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ["granted", true],
  ["denied", false],
  ["unavailable", false],
])("converts the iOS status %s", async (status, expected) => {
  iosRequestAddOnlyGalleryPermission.mockResolvedValue(status);
  expect(await requestPhotoPermission()).toBe(expected);
});

test.each([
  [28, "granted", true],
  [28, "never_ask_again", false],
  [29, "denied", true],
])(
  "on API %i with the storage permission %s resolves %s",
  async (apiLevel, result, expected) => {
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, "request").mockResolvedValue(result);
    expect(await requestPhotoPermission()).toBe(expected);
  },
);
