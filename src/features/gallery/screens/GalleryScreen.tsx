import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";

import { Screen } from "../../../components/Screen";
import type { TabParamList } from "../../../navigation/routes";
import { GalleryBrowser } from "../components/GalleryBrowser";
import { SurfaceFilterBar } from "../components/SurfaceFilterBar";

export function GalleryScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, "Gallery">) {
  const surface = route.params?.surface;
  return (
    <Screen isTab>
      {surface && (
        <SurfaceFilterBar
          surface={surface}
          onClear={() => navigation.setParams({ surface: undefined })}
        />
      )}
      {/* Choosing for another surface starts with the other filters cleared. */}
      <GalleryBrowser key={surface} surface={surface} />
    </Screen>
  );
}
