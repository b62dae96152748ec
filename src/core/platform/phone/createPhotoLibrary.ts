import type { CameraRoll } from "@react-native-camera-roll/camera-roll";
import type { FileSystem } from "react-native-file-access";

import type { PhotoLibrary } from "../types";

export interface PhotoLibraryDependencies {
  cameraRoll: Pick<typeof CameraRoll, "saveAsset">;
  fileSystem: Pick<typeof FileSystem, "unlink" | "writeFile">;
  cacheDirectory: string;
  /** Resolves whether the app may add images. */
  requestPermission(): Promise<boolean>;
}

const DATA_URI_PREFIX = /^data:image\/(png|jpeg);base64,/;

/** On iOS the library reads the asset back after saving it, and rejects in this way when access is add-only. */
function isReadBackError(error: unknown): boolean {
  const { code, domain } = Object(error) as {
    code?: unknown;
    domain?: unknown;
  };
  return code === "E_UNABLE_TO_SAVE" && domain === "RCTErrorDomain";
}

export function createPhotoLibrary({
  cameraRoll,
  fileSystem,
  cacheDirectory,
  requestPermission,
}: PhotoLibraryDependencies): PhotoLibrary {
  return {
    async saveImage(uri) {
      const match = DATA_URI_PREFIX.exec(uri);
      if (!match) {
        throw new Error("uri must be a base64 data URI of a PNG or JPEG.");
      }
      if (!(await requestPermission())) {
        return "denied";
      }
      const [prefix, format] = match;
      const path = `${cacheDirectory}/Mantel-${Date.now()}.${format === "png" ? "png" : "jpg"}`;
      await fileSystem.writeFile(path, uri.slice(prefix.length), "base64");
      try {
        await cameraRoll.saveAsset(`file://${path}`, { type: "photo" });
      } catch (error) {
        if (!isReadBackError(error)) {
          throw error;
        }
      } finally {
        await fileSystem.unlink(path);
      }
      return "saved";
    },
  };
}
