import { useAtomValue } from "jotai";

import { hour24Atom } from "../atoms/preferenceAtoms";
import { formatTime } from "../core/time/formatting";
import { formatIsoTime, parseIsoTime } from "../core/time/timeOfDay";
import { useTimePicker } from "../hooks/usePickers";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";

interface TimeRowProps {
  icon: IconName;
  title: string;
  /** "HH:mm". */
  value: string;
  onChange(value: string): void;
}

export function TimeRow({ icon, title, value, onChange }: TimeRowProps) {
  const hour24 = useAtomValue(hour24Atom);
  const time = parseIsoTime(value);
  const { picker, openPicker } = useTimePicker(time, (pickedTime) =>
    onChange(formatIsoTime(pickedTime)),
  );
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatTime(time, hour24)}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
