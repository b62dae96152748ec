import type { FlashListRef } from "@shopify/flash-list";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useContentPadding } from "../../../hooks/useContentPadding";
import { useContentWidth } from "../../../hooks/useContentWidth";
import type { Design } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";
import { useFlingHandler } from "../../../rendering/useFlingHandler";
import { usePreviewContext } from "../hooks/usePreviewContext";
import type { GalleryItem } from "../services/galleryLayout";
import { layOutGallery } from "../services/galleryLayout";
import { CollectionHeading } from "./CollectionHeading";
import { DesignTile } from "./DesignTile";

/** Rows further than this from the viewport are neither built nor drawn. Until the first scroll, only rows in view are. */
const DRAW_DISTANCE = 120;

interface DesignGridProps {
  designs: Design[];
  surface?: Surface;
  header: ReactElement;
  emptyState: ReactElement;
  ref: Ref<FlashListRef<GalleryItem>>;
}

export function DesignGrid({
  designs,
  surface,
  header,
  emptyState,
  ref,
}: DesignGridProps) {
  const context = usePreviewContext();
  const handleFling = useFlingHandler();
  const [hasScrolled, setHasScrolled] = useState(false);
  const { paddingBottom } = useContentPadding();
  const gridWidth = useContentWidth() - 2 * spacing.page;
  const items = useMemo(
    () => layOutGallery(designs, gridWidth, surface),
    [designs, gridWidth, surface],
  );

  const renderItem = useCallback(
    ({ item }: { item: GalleryItem }) =>
      item.type === "heading" ? (
        <CollectionHeading
          collection={item.collection}
          designCount={item.designCount}
        />
      ) : (
        <View style={[styles.row, { gap: item.gap }]}>
          {item.tiles.map((tile, index) => (
            // Index keys let a recycled row reuse its tiles.
            <DesignTile
              key={index}
              tile={tile}
              filterSurface={surface}
              context={context}
            />
          ))}
        </View>
      ),
    [context, surface],
  );

  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      drawDistance={hasScrolled ? DRAW_DISTANCE : 0}
      onScroll={(event) => {
        setHasScrolled(true);
        handleFling(event);
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.lg,
  },
});
