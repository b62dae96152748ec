import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { reportFailure } from "../components/toasts";

interface AsyncAction<Parameters extends unknown[]> {
  /** Does nothing while an earlier call is pending. Never rejects. */
  run(...parameters: Parameters): Promise<void>;
  isPending: boolean;
}

/** Makes `action` single-flight, so a double tap acts once. A rejection shows `failureMessage`, by default "Couldn't save". */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  failureMessage?: string,
): AsyncAction<Parameters> {
  const { t } = useTranslation();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function run(...parameters: Parameters) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...parameters);
    } catch (error) {
      reportFailure(failureMessage ?? t("saveFailed"), error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
