import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { reportFailure } from "../../../components/toasts";
import type { TimerKind, TimerSession } from "../../../models/TimerSession";
import { useRequestAlertPermission } from "../../alerts/hooks/useRequestAlertPermission";
import type { SessionTransition } from "../atoms";
import { SESSION_ATOMS, updateSessionAtom } from "../atoms";

interface SessionHandle {
  session: TimerSession;
  /** Never rejects: a failed write is shown to the user. */
  updateSession(transition: SessionTransition): Promise<void>;
  /** Also asks for notification permission on first use, once the session is running. */
  startWithAlerts(transition: SessionTransition): Promise<void>;
}

export function useSession(kind: TimerKind): SessionHandle {
  const { t } = useTranslation();
  const session = useAtomValue(SESSION_ATOMS[kind]);
  const writeSession = useSetAtom(updateSessionAtom);
  const requestPermission = useRequestAlertPermission();
  const showFailure = (error: unknown) => reportFailure(t("saveFailed"), error);

  return {
    session,
    updateSession: (transition) =>
      writeSession(kind, transition).catch(showFailure),
    startWithAlerts: (transition) =>
      writeSession(kind, transition).then(requestPermission, showFailure),
  };
}
