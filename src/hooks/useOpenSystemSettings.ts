import { useTranslation } from "react-i18next";

import { useAsyncAction } from "./useAsyncAction";
import { useServices } from "./useServices";

export function useOpenSystemSettings(): () => void {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  return useAsyncAction(() => systemSettings.open(), t("openSettingsFailed"))
    .run;
}
