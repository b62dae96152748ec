import { useAtomValue, useSetAtom } from "jotai";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { reportFailure, showProblem } from "../../../components/toasts";
import type { StoreAnswer } from "../../../core/platform/types";
import { useForegroundEffect } from "../../../hooks/useForegroundEffect";
import { useServices } from "../../../hooks/useServices";
import { applyStoreAnswerAtom, wasProRevokedAtom } from "../atoms";

/** Follows the store at launch, on foreground, and when it reports an approval or a refund. */
export function useEntitlementSync(): void {
  const { t } = useTranslation("pro");
  const { billing } = useServices();
  const applyStoreAnswer = useSetAtom(applyStoreAnswerAtom);
  const wasProRevoked = useAtomValue(wasProRevokedAtom);

  const handleAnswer = useCallback(
    (answer: StoreAnswer) =>
      applyStoreAnswer(answer).catch((error) =>
        reportFailure(t("outcomes.saveFailed"), error),
      ),
    [applyStoreAnswer, t],
  );

  useEffect(() => {
    billing.currentEntitlement().then(handleAnswer);
    return billing.subscribe(handleAnswer);
  }, [billing, handleAnswer]);
  useForegroundEffect(() => billing.currentEntitlement().then(handleAnswer));

  useEffect(() => {
    if (wasProRevoked) {
      showProblem(t("revoked"));
    }
  }, [wasProRevoked, t]);
}
