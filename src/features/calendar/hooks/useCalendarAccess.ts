import { useAtomValue, useSetAtom } from "jotai";

import {
  calendarStatusAtom,
  setCalendarEnabledAtom,
} from "../../../atoms/calendarAtoms";
import { useAsyncAction } from "../../../hooks/useAsyncAction";

export function useCalendarAccess() {
  return {
    status: useAtomValue(calendarStatusAtom),
    setEnabled: useAsyncAction(useSetAtom(setCalendarEnabledAtom)).run,
  };
}
