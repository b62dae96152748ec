import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { requestAlertPermissionAtom } from "../atoms";

export function useRequestAlertPermission(): () => Promise<void> {
  const { t } = useTranslation("alerts");
  return useAsyncAction(useSetAtom(requestAlertPermissionAtom), t("failed"))
    .run;
}
