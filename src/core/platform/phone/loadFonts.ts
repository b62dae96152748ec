import { Skia } from "@shopify/react-native-skia";
import { Image } from "react-native";

import type { FontFile } from "../types";
import { FONT_ASSETS } from "./fontAssets";

/** Loads the bundled fonts. Fallback fonts come from the system. */
export function loadFonts(): Promise<FontFile[]> {
  return Promise.all(
    Object.entries(FONT_ASSETS).map(async ([family, assetId]) => ({
      family,
      data: await Skia.Data.fromURI(Image.resolveAssetSource(assetId).uri),
    })),
  );
}
