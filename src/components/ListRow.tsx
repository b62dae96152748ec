import { ActivityIndicator } from "react-native";
import { useTheme } from "react-native-paper";

import { Icon } from "./Icon";
import type { RowText } from "./RowContent";
import { getRowLabel, RowContent } from "./RowContent";
import { Touchable } from "./Touchable";

interface ListRowProps extends RowText {
  isPending?: boolean;
  onPress(): void;
}

export function ListRow({ isPending, onPress, ...text }: ListRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={getRowLabel(text)}
      aria-busy={isPending}
      onPress={onPress}
    >
      <RowContent {...text}>
        {isPending ? (
          <ActivityIndicator size={20} color={colors.primary} />
        ) : (
          <Icon name="chevron-right" size={20} />
        )}
      </RowContent>
    </Touchable>
  );
}
