import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SegmentedControl } from "../../../components/SegmentedControl";
import licences from "../../../data/licences.json";
import { useContentPadding } from "../../../hooks/useContentPadding";
import { LicenceRow } from "../components/LicenceRow";

const GROUPS = ["data", "fonts", "libraries"] as const;

function joinParagraphs(paragraphIndices: number[]): string {
  return paragraphIndices
    .map((index) => licences.paragraphs[index])
    .join("\n\n");
}

export function LicencesScreen() {
  const { t } = useTranslation("settings");
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>("data");
  const [expandedName, setExpandedName] = useState<string | undefined>(
    licences.data[0].name,
  );

  return (
    <Screen>
      <ScreenHeader title={t("licences.title")} />
      <View style={{ paddingHorizontal, paddingBottom: spacing.sm }}>
        <SegmentedControl
          label={t("licences.title")}
          options={GROUPS.map((value) => ({
            value,
            label: t(`licences.${value}`),
          }))}
          value={group}
          onChange={setGroup}
        />
      </View>
      <FlashList
        key={group}
        data={licences[group]}
        keyExtractor={({ name }) => name}
        ItemSeparatorComponent={() => <Divider horizontalInset />}
        renderItem={({ item: { name, licence, paragraphIndices } }) => (
          <LicenceRow
            name={name}
            licence={licence}
            text={
              name === expandedName
                ? joinParagraphs(paragraphIndices)
                : undefined
            }
            onPress={() =>
              setExpandedName(name === expandedName ? undefined : name)
            }
          />
        )}
        contentContainerStyle={{
          paddingHorizontal: paddingHorizontal - spacing.page,
          paddingBottom,
        }}
      />
    </Screen>
  );
}
