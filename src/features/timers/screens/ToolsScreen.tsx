import { useStore } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../../app/spacing";
import { Screen } from "../../../components/Screen";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { useContentPadding } from "../../../hooks/useContentPadding";
import { TIMER_KINDS } from "../../../models/TimerSession";
import { DeskClockCard } from "../../deskClock/components/DeskClockCard";
import { SESSION_ATOMS } from "../atoms";
import { PomodoroTool } from "../components/PomodoroTool";
import { StopwatchTool } from "../components/StopwatchTool";
import { TimerTool } from "../components/TimerTool";
import { useToolsLayout } from "../hooks/useToolsLayout";

const TOOLS = {
  timer: TimerTool,
  stopwatch: StopwatchTool,
  pomodoro: PomodoroTool,
};

export function ToolsScreen() {
  const { t } = useTranslation("timers");
  const store = useStore();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = useContentPadding();
  const { isWide, isCompact } = useToolsLayout();
  // After a relaunch, the screen opens on the tool that is running.
  const [kind, setKind] = useState(
    () =>
      TIMER_KINDS.find(
        (value) => store.get(SESSION_ATOMS[value]).state === "running",
      ) ?? "timer",
  );
  const Tool = TOOLS[kind];
  const margin = isCompact ? spacing.sm : spacing.page;

  return (
    <Screen isTab>
      <View
        style={[
          styles.toolbar,
          {
            paddingTop: margin,
            paddingHorizontal: isWide ? spacing.page : paddingHorizontal,
          },
        ]}
      >
        <View style={styles.cell}>
          <SegmentedControl
            label={t("kindsLabel")}
            options={TIMER_KINDS.map((value) => ({
              value,
              label: t(`kinds.${value}`),
            }))}
            value={kind}
            onChange={setKind}
          />
        </View>
        {isWide && (
          <View style={styles.cell}>
            <DeskClockCard isCompact={isCompact} />
          </View>
        )}
      </View>
      <Tool />
      {!isWide && (
        <View
          style={{
            paddingHorizontal,
            paddingTop: spacing.xs,
            paddingBottom: Math.max(insets.bottom, margin),
          }}
        >
          <DeskClockCard isCompact={isCompact} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", gap: spacing.xl },
  cell: { flex: 1 },
});
