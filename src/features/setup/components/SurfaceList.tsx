import { useTranslation } from "react-i18next";

import { ListSection } from "../../../components/ListSection";
import { ScrollContent } from "../../../components/ScrollContent";
import type { Surface } from "../../../models/Surface";
import { PinWidgetButton } from "../../widgets/components/PinWidgetButton";
import { WidgetGuide } from "../../widgets/components/WidgetGuide";
import { SetupNotices } from "./SetupNotices";
import { SurfaceRow } from "./SurfaceRow";

const HOME_SURFACES: Surface[] = [
  "widget_s",
  "widget_m",
  "widget_l",
  "widget_xl",
];
const OTHER_SURFACES: Surface[] = ["lock", "standby", "desk"];

export function SurfaceList() {
  const { t } = useTranslation("setup");
  return (
    <ScrollContent>
      <SetupNotices />
      <ListSection title={t("homeScreen")}>
        {HOME_SURFACES.map((surface) => (
          <SurfaceRow key={surface} surface={surface}>
            <PinWidgetButton surface={surface} />
          </SurfaceRow>
        ))}
      </ListSection>
      <ListSection title={t("otherSurfaces")}>
        {OTHER_SURFACES.map((surface) => (
          <SurfaceRow key={surface} surface={surface} />
        ))}
      </ListSection>
      <WidgetGuide />
    </ScrollContent>
  );
}
