import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";

export interface RowText {
  icon?: IconName;
  /** Goes in place of `icon`. */
  picture?: ReactElement;
  title: string;
  description?: string;
  /** The current value. It wraps beneath the title when both do not fit. */
  value?: string;
}

export function getRowLabel({ title, value, description }: RowText): string {
  return [title, value, description].filter(Boolean).join(", ");
}

/** The layout of a list row. `children` go at the right. */
export function RowContent({
  icon,
  picture,
  title,
  description,
  value,
  children,
}: PropsWithChildren<RowText>) {
  return (
    <View style={styles.row}>
      {icon ? <Icon name={icon} tone="accent" /> : picture}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText style={styles.shrinking}>{title}</AppText>
          {value !== undefined && (
            <AppText tone="secondary" style={styles.shrinking}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="bodySmall" tone="secondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  shrinking: { flexShrink: 1 },
});
