import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { assignmentsAtom } from "../../../atoms/assignmentAtoms";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";

/** Names the surfaces that show the design, if any, and leads to My Setup. */
export function UsageSection({ designId }: { designId: string }) {
  const { t } = useTranslation(["gallery", "common"]);
  const navigation = useNavigation();
  const surfaceNames = useAtomValue(assignmentsAtom)
    .filter((assignment) => assignment.designId === designId)
    .map(({ surface }) => t(`common:surfaces.${surface}`));

  if (surfaceNames.length === 0) {
    return null;
  }
  return (
    <ListSection>
      <ListRow
        icon="check-circle-outline"
        title={t("inUse")}
        description={surfaceNames.join(" · ")}
        onPress={() =>
          navigation.navigate(
            "Tabs",
            { screen: "MySetup", params: { section: "surfaces" } },
            { pop: true },
          )
        }
      />
    </ListSection>
  );
}
