import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { isProAtom } from "../../../atoms/entitlementAtoms";
import { Chip } from "../../../components/Chip";
import { SearchField } from "../../../components/SearchField";

export interface GalleryFilterValues {
  query: string;
  isFreeOnly: boolean;
  isFavouritesOnly: boolean;
}

interface GalleryFiltersProps {
  values: GalleryFilterValues;
  onChange(changes: Partial<GalleryFilterValues>): void;
}

export function GalleryFilters({ values, onChange }: GalleryFiltersProps) {
  const { t } = useTranslation("gallery");
  const isPro = useAtomValue(isProAtom);
  return (
    <View style={styles.filters}>
      <View style={styles.search}>
        <SearchField
          label={t("search")}
          value={values.query}
          onChangeText={(query) => onChange({ query })}
        />
      </View>
      {!isPro && (
        <Chip
          role="checkbox"
          label={t("free")}
          isSelected={values.isFreeOnly}
          onPress={() => onChange({ isFreeOnly: !values.isFreeOnly })}
        />
      )}
      <Chip
        role="checkbox"
        label=""
        accessibilityLabel={t("favourites")}
        icon={values.isFavouritesOnly ? "heart" : "heart-outline"}
        isSelected={values.isFavouritesOnly}
        onPress={() => onChange({ isFavouritesOnly: !values.isFavouritesOnly })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
  },
  search: { flex: 1 },
});
