import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { EmptyCaseDrawing } from "./EmptyCaseDrawing";

/** Shown for a link to a design that this version does not have. */
export function UnknownDesign() {
  const { t } = useTranslation("gallery");
  const navigation = useNavigation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          drawing={<EmptyCaseDrawing />}
          title={t("unknown.title")}
          message={t("unknown.message")}
          actionLabel={t("unknown.action")}
          onAction={() =>
            navigation.navigate("Tabs", { screen: "Gallery" }, { pop: true })
          }
        />
      </ScrollContent>
    </Screen>
  );
}
