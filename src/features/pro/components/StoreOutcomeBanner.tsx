import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import type { StoreOutcome } from "../hooks/useStoreActions";

const ICONS = {
  owned: "check-circle-outline",
  awaitingApproval: "timer-sand",
  nothingToRestore: "information-outline",
  unavailable: "cloud-off-outline",
  saveFailed: "alert-circle-outline",
} as const;

export function StoreOutcomeBanner({ outcome }: { outcome?: StoreOutcome }) {
  const { t } = useTranslation("pro");
  return outcome ? (
    <Banner icon={ICONS[outcome]} message={t(`outcomes.${outcome}`)} />
  ) : null;
}
