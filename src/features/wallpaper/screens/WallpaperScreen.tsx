import { findDesign } from "../../../models/Design";
import type { RootScreenProps } from "../../../navigation/routes";
import { UnknownDesign } from "../../gallery/components/UnknownDesign";
import { WallpaperMaker } from "../components/WallpaperMaker";

export function WallpaperScreen({
  route: { params },
}: RootScreenProps<"Wallpaper">) {
  const design = findDesign(params.designId);
  return design ? (
    <WallpaperMaker design={design} previewMs={params.previewMs} />
  ) : (
    <UnknownDesign />
  );
}
