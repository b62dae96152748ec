import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../../components/Screen";
import { ScreenHeader } from "../../../../components/ScreenHeader";
import { WorldTimeList } from "./WorldTimeList";
import { ZonePicker } from "./ZonePicker";

/**
 * Part of the desk clock and not a route, so red mode and dimming never lapse between screens.
 * Going back leaves the search first, and then the panel.
 */
export function WorldTimesPanel({ onClose }: { onClose(): void }) {
  const { t } = useTranslation("deskClock", { keyPrefix: "worldTimes" });
  const [isAdding, setIsAdding] = useState(false);
  usePreventRemove(true, () => (isAdding ? setIsAdding(false) : onClose()));

  return (
    <Screen>
      <ScreenHeader title={t(isAdding ? "add" : "title")} />
      {isAdding ? (
        <ZonePicker onAdded={() => setIsAdding(false)} />
      ) : (
        <WorldTimeList onAdd={() => setIsAdding(true)} />
      )}
    </Screen>
  );
}
