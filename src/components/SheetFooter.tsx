import type { BottomSheetFooterProps } from "@gorhom/bottom-sheet";
import { BottomSheetFooter } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { createContext, useContext } from "react";

/** Carries the content, because a new `footerComponent` on each render would remount its buttons. */
export const SheetFooterContext = createContext<ReactNode>(null);

export function SheetFooter(props: BottomSheetFooterProps) {
  return (
    <BottomSheetFooter {...props}>
      {useContext(SheetFooterContext)}
    </BottomSheetFooter>
  );
}
