import type {
  StoreAnswer,
  WidgetCapabilities,
} from "../../../core/platform/types";
import { DAY_MS } from "../../../core/time/constants";
import type { Entitlement } from "../../../models/Entitlement";

/**
 * Returns `current` itself when `answer` changes nothing.
 *
 * An unconfirmed absence proves nothing on iOS. Google Play reports a refund only as an
 * absence, which a stale cache can also give, so it must be seen twice, a day apart.
 */
export function getNextEntitlement(
  current: Entitlement,
  answer: StoreAnswer,
  nowMs: number,
  platform: WidgetCapabilities["platform"],
): Entitlement {
  const now = new Date(nowMs).toISOString();
  const revoked = current.pro ? { pro: false, verifiedAt: now } : current;

  switch (answer.status) {
    case "owned": {
      const { transactionId } = answer;
      const isCached =
        current.pro &&
        current.transactionId === transactionId &&
        !current.notOwnedSince;
      return isCached ? current : { pro: true, transactionId, verifiedAt: now };
    }
    case "revoked":
      return revoked;
    case "notOwned":
      if (answer.isConfirmed) {
        return revoked;
      }
      if (!current.pro || platform === "ios") {
        return current;
      }
      if (!current.notOwnedSince) {
        return { ...current, notOwnedSince: now };
      }
      return nowMs - Date.parse(current.notOwnedSince) >= DAY_MS
        ? revoked
        : current;
    default:
      return current;
  }
}
