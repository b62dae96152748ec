import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import type { IconName } from "./Icon";
import { RowContent } from "./RowContent";
import { SegmentedControl } from "./SegmentedControl";

type SegmentedRowProps<Value> = ComponentProps<
  typeof SegmentedControl<Value>
> & { icon: IconName };

/** A list row whose control sits beside the label, or beneath it when there is no room. */
export function SegmentedRow<Value>({
  icon,
  ...controlProps
}: SegmentedRowProps<Value>) {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <RowContent icon={icon} title={controlProps.label} />
      </View>
      <View style={styles.control}>
        <SegmentedControl {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingVertical: spacing.xs,
  },
  label: { flexGrow: 100, minWidth: 160, marginVertical: -spacing.xs },
  control: {
    flexGrow: 1,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
