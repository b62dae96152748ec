import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import {
  hourFormatAtom,
  themePreferenceAtom,
  updatePreferencesAtom,
} from "../../../atoms/preferenceAtoms";
import { ListSection } from "../../../components/ListSection";
import { SegmentedRow } from "../../../components/SegmentedRow";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import {
  HOUR_FORMATS,
  THEME_PREFERENCES,
} from "../../../models/AppPreferences";

export function DisplaySection() {
  const { t } = useTranslation("settings");
  const theme = useAtomValue(themePreferenceAtom);
  const hourFormat = useAtomValue(hourFormatAtom);
  const { run: updatePreferences } = useAsyncAction(
    useSetAtom(updatePreferencesAtom),
  );

  return (
    <ListSection title={t("display.title")} footer={t("display.footer")}>
      <SegmentedRow
        icon="theme-light-dark"
        label={t("display.theme")}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`display.themes.${value}`),
        }))}
        value={theme}
        onChange={(value) => updatePreferences({ theme: value })}
      />
      <SegmentedRow
        icon="clock-outline"
        label={t("display.hourFormat")}
        options={HOUR_FORMATS.map((value) => ({
          value,
          label: t(`display.hourFormats.${value}`),
        }))}
        value={hourFormat}
        onChange={(value) => updatePreferences({ hourFormat: value })}
      />
    </ListSection>
  );
}
