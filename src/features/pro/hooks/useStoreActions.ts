import { useSetAtom } from "jotai";
import { useState } from "react";

import type { StoreAnswer } from "../../../core/platform/types";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useServices } from "../../../hooks/useServices";
import { applyStoreAnswerAtom } from "../atoms";

type StoreAction = "buy" | "restore";

export type StoreOutcome =
  | "owned"
  | "awaitingApproval"
  | "nothingToRestore"
  | "unavailable"
  | "saveFailed";

function getOutcome(
  action: StoreAction,
  { status }: StoreAnswer,
): StoreOutcome {
  if (status === "owned") {
    return "owned";
  }
  if (status === "pending") {
    return "awaitingApproval";
  }
  return action === "restore" && status !== "unknown"
    ? "nothingToRestore"
    : "unavailable";
}

/** Runs one purchase or restore at a time. A cancelled purchase has no outcome. */
export function useStoreActions(onAwaitingApproval?: () => void) {
  const { billing } = useServices();
  const applyStoreAnswer = useSetAtom(applyStoreAnswerAtom);
  const [lastAction, setLastAction] = useState<StoreAction>();
  const [outcome, setOutcome] = useState<StoreOutcome>();

  const { run, isPending } = useAsyncAction(async (action: StoreAction) => {
    setLastAction(action);
    setOutcome(undefined);
    const answer = await billing[action]().catch((): StoreAnswer => ({
      status: "unknown",
    }));
    if (answer.status === "cancelled") {
      return;
    }
    if (answer.status === "pending") {
      onAwaitingApproval?.();
    }
    try {
      await applyStoreAnswer(answer);
      setOutcome(getOutcome(action, answer));
    } catch (error) {
      console.error("Writing the entitlement failed", error);
      setOutcome("saveFailed");
    }
  });

  return {
    runAction: run,
    pendingAction: isPending ? lastAction : undefined,
    outcome,
  };
}
