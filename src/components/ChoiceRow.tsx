import { Icon } from "./Icon";
import type { RowText } from "./RowContent";
import { getRowLabel, RowContent } from "./RowContent";
import { Touchable } from "./Touchable";

const INDICATOR_ICONS = {
  checkbox: ["checkbox-blank-circle-outline", "check-circle"],
  radio: ["radiobox-blank", "radiobox-marked"],
} as const;

interface ChoiceRowProps extends RowText {
  role: keyof typeof INDICATOR_ICONS;
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  ...text
}: ChoiceRowProps) {
  return (
    <Touchable
      role={role}
      label={getRowLabel(text)}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <RowContent {...text}>
        <Icon
          name={INDICATOR_ICONS[role][Number(isChecked)]}
          size={24}
          tone={isChecked ? "accent" : "secondary"}
        />
      </RowContent>
    </Touchable>
  );
}
