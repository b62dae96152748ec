import { useTranslation } from "react-i18next";

import { getSeason } from "../../../core/astronomy/season";
import { foldText } from "../../../core/text/foldText";
import { formatTime } from "../../../core/time/formatting";
import { toLocalDateTime } from "../../../core/time/zonedTime";
import { getCity } from "../../../models/City";
import { DESIGNS } from "../../../models/Design";
import type { RootScreenProps } from "../../../navigation/routes";
import { DesignPreview } from "../components/DesignPreview";
import { PickerList } from "../components/PickerList";
import { usePreviewContext } from "../hooks/usePreviewContext";

const THUMBNAIL_BOUNDS = { width: 56, height: 56 };

const CITY_DESIGNS = DESIGNS.flatMap((design) =>
  design.cityId ? [{ ...design, city: getCity(design.cityId) }] : [],
).sort((first, second) =>
  foldText(first.name) < foldText(second.name) ? -1 : 1,
);

export function CityPickerScreen({
  route,
  navigation,
}: RootScreenProps<"CityPicker">) {
  const { t } = useTranslation("gallery");
  const context = usePreviewContext();

  function getRowDetails(design: (typeof CITY_DESIGNS)[number]) {
    const local = toLocalDateTime(context.nowMs, design.city.tz);
    const season = t(
      `city.seasons.${getSeason(local.month, design.city.hemisphere)}`,
    );
    return {
      description: `${formatTime(local, context.draft.hour24)} · ${season}`,
      picture: (
        <DesignPreview
          design={design}
          surface="widget_s"
          context={context}
          bounds={THUMBNAIL_BOUNDS}
        />
      ),
    };
  }

  return (
    <PickerList
      title={t("city.pickerTitle")}
      searchLabel={t("city.search")}
      items={CITY_DESIGNS}
      selectedId={route.params.designId}
      getRowDetails={getRowDetails}
      onSelect={({ id }) =>
        navigation.popTo("DesignDetail", { designId: id }, { merge: true })
      }
    />
  );
}
