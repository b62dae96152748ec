import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { openSheetCountAtom } from "../atoms/sheetAtoms";

/** Shows sheets and dialogs over `children`, which screen readers skip while a sheet is open. */
export function SheetHost({ children }: PropsWithChildren) {
  const isCovered = useAtomValue(openSheetCountAtom) > 0;
  return (
    <Portal.Host>
      {/* Fabric would flatten this view while it is not hidden, and so reparent every screen for each sheet. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
