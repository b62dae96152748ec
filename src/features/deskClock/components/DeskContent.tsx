import { useAtomValue } from "jotai";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../../app/spacing";
import { worldTimesAtom } from "../../../atoms/worldTimeAtoms";
import type { ClockReading } from "../../../core/platform/createMinuteTicker";
import { useDeskInput } from "../hooks/useDeskInput";
import { useDeskSessions } from "../hooks/useDeskSessions";
import { getDriftOffset, MAX_DRIFT } from "../services/burnInDrift";
import { DeskFace } from "./DeskFace";
import { SessionBadge } from "./SessionBadge";
import { WorldTimeSlot } from "./WorldTimeSlot";

const MARGIN = MAX_DRIFT + spacing.xs;

/** The face, the running timers and the world times, which drift together inside a margin. */
export function DeskContent({
  reading,
  isRed,
}: {
  reading: ClockReading;
  isRed: boolean;
}) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const input = useDeskInput(reading);
  const worldTimes = useAtomValue(worldTimesAtom);
  const sessions = useDeskSessions();
  const drift = getDriftOffset(reading.nowMs);
  const isWide = width > height;

  return (
    <View
      testID="desk-content"
      style={[
        styles.content,
        {
          gap: isWide ? spacing.sm : spacing.lg,
          marginTop: insets.top + MARGIN,
          marginBottom: insets.bottom + MARGIN,
          marginLeft: insets.left + MARGIN,
          marginRight: insets.right + MARGIN,
          transform: [{ translateX: drift.x }, { translateY: drift.y }],
        },
      ]}
    >
      <View style={[styles.face, !isWide && { maxHeight: width }]}>
        <DeskFace
          input={input}
          clockOffsetMs={reading.clockOffsetMs}
          isRed={isRed}
        />
      </View>
      {sessions.length > 0 && (
        <View style={[styles.row, styles.sessions]}>
          {sessions.map((session) => (
            <SessionBadge key={session.kind} session={session} />
          ))}
        </View>
      )}
      {worldTimes.length > 0 && (
        <View style={styles.row}>
          {worldTimes.map((worldTime) => (
            <WorldTimeSlot
              key={worldTime.id}
              worldTime={worldTime}
              reading={reading}
              hour24={input.hour24}
              isWide={isWide}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: "center" },
  face: { flex: 1 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    rowGap: spacing.page,
  },
  sessions: { columnGap: spacing.sm, rowGap: spacing.sm },
});
