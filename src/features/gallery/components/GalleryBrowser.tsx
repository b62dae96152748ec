import type { FlashListRef } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { isProAtom } from "../../../atoms/entitlementAtoms";
import { favouriteDesignIdsAtom } from "../../../atoms/preferenceAtoms";
import { Chip } from "../../../components/Chip";
import { ChipRow } from "../../../components/ChipRow";
import { EmptyState } from "../../../components/EmptyState";
import type { Collection } from "../../../models/Design";
import { COLLECTIONS } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";
import { filterDesigns } from "../services/designFilter";
import type { GalleryItem } from "../services/galleryLayout";
import { DesignGrid } from "./DesignGrid";
import { EmptyCaseDrawing } from "./EmptyCaseDrawing";
import type { GalleryFilterValues } from "./GalleryFilters";
import { GalleryFilters } from "./GalleryFilters";

type FilterValues = GalleryFilterValues & { collection?: Collection };

const NO_FILTERS: FilterValues = {
  query: "",
  isFreeOnly: false,
  isFavouritesOnly: false,
};

export function GalleryBrowser({ surface }: { surface?: Surface }) {
  const { t } = useTranslation("gallery");
  const isPro = useAtomValue(isProAtom);
  const favouriteIds = useAtomValue(favouriteDesignIdsAtom);
  const listRef = useRef<FlashListRef<GalleryItem>>(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const designIds = filters.isFavouritesOnly ? favouriteIds : undefined;

  const designs = useMemo(
    () =>
      filterDesigns(
        {
          ...filters,
          surface,
          designIds,
          isFreeOnly: filters.isFreeOnly && !isPro,
        },
        (collection) => t(`collections.${collection}.name`),
      ),
    [filters, surface, designIds, isPro, t],
  );

  function changeFilters(changes: Partial<FilterValues>) {
    setFilters((current) => ({ ...current, ...changes }));
    listRef.current?.scrollToTop();
  }

  return (
    <>
      <View style={styles.collections}>
        <ChipRow label={t("collectionsLabel")}>
          {[undefined, ...COLLECTIONS].map((collection) => (
            <Chip
              key={collection ?? "all"}
              label={
                collection ? t(`collections.${collection}.name`) : t("all")
              }
              isSelected={filters.collection === collection}
              onPress={() => changeFilters({ collection })}
            />
          ))}
        </ChipRow>
      </View>
      <DesignGrid
        ref={listRef}
        designs={designs}
        surface={surface}
        header={<GalleryFilters values={filters} onChange={changeFilters} />}
        emptyState={
          <EmptyState
            drawing={<EmptyCaseDrawing />}
            title={t("empty.title")}
            message={t(
              designIds?.length === 0 ? "empty.noFavourites" : "empty.message",
            )}
            actionLabel={t("empty.action")}
            onAction={() => setFilters(NO_FILTERS)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  collections: { paddingVertical: spacing.sm },
});
