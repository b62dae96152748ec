import { FlashList } from "@shopify/flash-list";
import { useAtomValue, useSetAtom } from "jotai";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  addWorldTimeAtom,
  worldTimesAtom,
} from "../../../../atoms/worldTimeAtoms";
import { EmptyState } from "../../../../components/EmptyState";
import { SearchField } from "../../../../components/SearchField";
import { useAsyncAction } from "../../../../hooks/useAsyncAction";
import { useContentPadding } from "../../../../hooks/useContentPadding";
import { useMinuteClock } from "../../../../hooks/useMinuteClock";
import type { ZoneMatch } from "../../services/zoneSearch";
import { searchZones } from "../../services/zoneSearch";
import { GlobeDrawing } from "./GlobeDrawing";
import { ZoneRow } from "./ZoneRow";

export function ZonePicker({ onAdded }: { onAdded(): void }) {
  const { t } = useTranslation("deskClock");
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  const reading = useMinuteClock();
  const worldTimes = useAtomValue(worldTimesAtom);
  const addWorldTime = useSetAtom(addWorldTimeAtom);
  const addition = useAsyncAction(({ tz, city }: ZoneMatch) =>
    addWorldTime(tz, city).then(onAdded),
  );
  const [query, setQuery] = useState("");
  const matches = useMemo(() => searchZones(query), [query]);

  return (
    <>
      <View style={{ paddingHorizontal }}>
        <SearchField
          label={t("worldTimes.search")}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        // A new query starts again from the top.
        key={query}
        data={matches}
        keyExtractor={({ tz, city }) => `${tz} ${city}`}
        renderItem={({ item }) => (
          <ZoneRow
            match={item}
            reading={reading}
            isAdded={worldTimes.some(
              ({ tz, label }) => tz === item.tz && label === item.city,
            )}
            onPress={() => addition.run(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            drawing={<GlobeDrawing />}
            title={t("worldTimes.noMatch.title")}
            message={t("worldTimes.noMatch.message")}
            actionLabel={t("worldTimes.noMatch.action")}
            onAction={() => setQuery("")}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        overScrollMode="never"
        contentContainerStyle={{ paddingHorizontal, paddingBottom }}
      />
    </>
  );
}
