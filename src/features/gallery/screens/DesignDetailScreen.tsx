import { Screen } from "../../../components/Screen";
import { findDesign } from "../../../models/Design";
import type { RootScreenProps } from "../../../navigation/routes";
import { DesignDetail } from "../components/DesignDetail";
import { UnknownDesign } from "../components/UnknownDesign";

export function DesignDetailScreen({
  route: { params },
  navigation,
}: RootScreenProps<"DesignDetail">) {
  const design = findDesign(params.designId);
  if (!design) {
    return <UnknownDesign />;
  }
  const surface = design.surfaces.find(
    (option) => option === (params.surface ?? "widget_m"),
  );
  return (
    <Screen>
      {/* Switching city keeps the chosen options. Any other design starts afresh. */}
      <DesignDetail
        key={design.cityId ? design.collection : design.id}
        design={design}
        surface={surface ?? design.surfaces[0]}
        recordId={params.recordId}
        onChange={navigation.setParams}
      />
    </Screen>
  );
}
