import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { useContentPadding } from "../hooks/useContentPadding";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ListRow } from "./ListRow";
import { ListSection } from "./ListSection";
import { ScrollContent } from "./ScrollContent";

interface RecordListProps<Item> {
  records: Item[];
  renderRecord(record: Item): ReactElement;
  empty: { drawing: ReactElement; title: string; message: string };
  addLabel: string;
  maxCount: number;
  /** Replaces the add button at `maxCount`. */
  limitMessage: string;
  onAdd(): void;
  /** Leads from the records to a design that shows them. */
  designLink: { designId: string; title: string; description: string };
}

/** A virtualised list of cards with an add button and an empty state. */
export function RecordList<Item extends { id: string }>({
  records,
  renderRecord,
  empty,
  addLabel,
  maxCount,
  limitMessage,
  onAdd,
  designLink: { designId, ...designLinkText },
}: RecordListProps<Item>) {
  const padding = useContentPadding();
  const navigation = useNavigation();
  if (records.length === 0) {
    return (
      <ScrollContent>
        <EmptyState {...empty} actionLabel={addLabel} onAction={onAdd} />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={records}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.record}>{renderRecord(item)}</View>
      )}
      ListHeaderComponent={
        records.length < maxCount ? (
          <Button
            label={addLabel}
            icon="plus"
            variant="filled"
            onPress={onAdd}
          />
        ) : (
          <Banner icon="information-outline" message={limitMessage} />
        )
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <ListSection>
            <ListRow
              icon="widgets-outline"
              {...designLinkText}
              onPress={() => navigation.navigate("DesignDetail", { designId })}
            />
          </ListSection>
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  record: { paddingTop: spacing.md },
  footer: { paddingTop: spacing.lg },
});
