import { FlashList } from "@shopify/flash-list";
import type { PropsWithChildren, ReactElement } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { ChoiceRow } from "../../../components/ChoiceRow";
import { EmptyState } from "../../../components/EmptyState";
import type { RowText } from "../../../components/RowContent";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SearchField } from "../../../components/SearchField";
import { foldText } from "../../../core/text/foldText";
import { useContentPadding } from "../../../hooks/useContentPadding";
import { EmptyCaseDrawing } from "./EmptyCaseDrawing";

interface PickerListProps<Item> extends PropsWithChildren {
  title: string;
  searchLabel: string;
  items: Item[];
  selectedId?: string;
  getRowDetails?(item: Item): Partial<RowText>;
  onSelect(item: Item): void;
}

/** A screen that searches `items` by name. `children` go at its foot. */
export function PickerList<Item extends { id: string; name: string }>({
  title,
  searchLabel,
  items,
  selectedId,
  getRowDetails,
  onSelect,
  children,
}: PickerListProps<Item>): ReactElement {
  const { t } = useTranslation(["gallery", "common"]);
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  const [query, setQuery] = useState("");
  const foldedQuery = foldText(query);

  return (
    <Screen>
      <ScreenHeader title={title} />
      <View style={{ paddingHorizontal, paddingBottom: spacing.sm }}>
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={items.filter(({ name }) => foldText(name).includes(foldedQuery))}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={() => <Divider horizontalInset />}
        renderItem={({ item }) => (
          <ChoiceRow
            role="radio"
            title={item.name}
            {...getRowDetails?.(item)}
            isChecked={item.id === selectedId}
            onPress={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            drawing={<EmptyCaseDrawing />}
            title={t("picker.emptyTitle")}
            message={t("picker.emptyMessage")}
            actionLabel={t("picker.showAll")}
            onAction={() => setQuery("")}
          />
        }
        contentContainerStyle={{
          paddingHorizontal: paddingHorizontal - spacing.page,
          paddingBottom,
        }}
      />
      {children}
    </Screen>
  );
}
