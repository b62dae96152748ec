import type { MaterialDesignIconsIconName } from "@react-native-vector-icons/material-design-icons/static";
import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";

import type { Tone } from "./AppText";
import { useToneColour } from "./AppText";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, size = 22, tone = "secondary" }: IconProps) {
  const colour = useToneColour(tone);
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colour} />
  );
}
