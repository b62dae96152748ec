import { useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { damagedRowCountAtom } from "../../../atoms/storageAtoms";
import { Banner } from "../../../components/Banner";
import { CalendarNotice } from "../../calendar/components/CalendarNotice";
import { wasProRevokedAtom } from "../../pro/atoms";
import { hasSnapshotWriteFailedAtom } from "../../widgets/atoms";
import { useWriteSnapshot } from "../../widgets/hooks/useWriteSnapshot";

/** Explains each reason why the widgets may not show what the user set up. */
export function SetupNotices() {
  const { t } = useTranslation(["setup", "common", "pro"]);
  const damagedRowCount = useAtomValue(damagedRowCountAtom);
  const hasSnapshotWriteFailed = useAtomValue(hasSnapshotWriteFailedAtom);
  const [wasProRevoked, setWasProRevoked] = useAtom(wasProRevokedAtom);
  const writeSnapshot = useWriteSnapshot();

  return (
    <>
      {hasSnapshotWriteFailed && (
        <Banner
          icon="sync-alert"
          message={t("widgetsOutOfDate")}
          action={{ label: t("common:retry"), onPress: writeSnapshot }}
        />
      )}
      {wasProRevoked && (
        <Banner
          icon="key-remove"
          message={t("pro:revoked")}
          action={{
            label: t("dismiss"),
            onPress: () => setWasProRevoked(false),
          }}
        />
      )}
      {damagedRowCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          message={t("damagedRows", { count: damagedRowCount })}
        />
      )}
      <CalendarNotice />
    </>
  );
}
