import type { PropsWithChildren } from "react";
import { Children, Fragment, isValidElement } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "../app/spacing";
import { AppText } from "./AppText";
import { Card } from "./Card";

interface ListSectionProps extends PropsWithChildren {
  title?: string;
  footer?: string;
}

/** A card of rows with a hairline between each two. */
export function ListSection({ title, footer, children }: ListSectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="titleLarge">
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer && (
        <AppText variant="bodySmall" tone="secondary">
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { padding: 0 },
  divider: { marginHorizontal: spacing.page },
});
