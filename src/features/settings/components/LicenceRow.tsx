import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { getRowLabel, RowContent } from "../../../components/RowContent";
import { Touchable } from "../../../components/Touchable";

interface LicenceRowProps {
  name: string;
  licence: string;
  /** Shown beneath the row. Absent while the row is collapsed. */
  text?: string;
  onPress(): void;
}

export function LicenceRow({ name, licence, text, onPress }: LicenceRowProps) {
  const rowText = { title: name, description: licence };
  const isExpanded = text !== undefined;
  return (
    <View>
      <Touchable
        label={getRowLabel(rowText)}
        aria-expanded={isExpanded}
        onPress={onPress}
      >
        <RowContent {...rowText}>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={20} />
        </RowContent>
      </Touchable>
      {isExpanded && (
        <AppText
          selectable
          variant="bodySmall"
          tone="secondary"
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { padding: spacing.page, paddingTop: 0 },
});
