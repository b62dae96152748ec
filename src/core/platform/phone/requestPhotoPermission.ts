import { iosRequestAddOnlyGalleryPermission } from "@react-native-camera-roll/camera-roll";
import { PermissionsAndroid, Platform } from "react-native";

/** From this API level, adding an image needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

export async function requestPhotoPermission(): Promise<boolean> {
  if (Platform.OS !== "android") {
    const status = await iosRequestAddOnlyGalleryPermission();
    return status === "granted" || status === "limited";
  }
  if (Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
}
