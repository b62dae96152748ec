import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useTheme } from "react-native-paper";

import { MAX_READING_WIDTH, spacing } from "../app/spacing";
import { AppText } from "../components/AppText";
import { Touchable } from "../components/Touchable";
import type { TabParamList } from "./routes";

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= MAX_READING_WIDTH;

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.outlineVariant,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isWide && (
        <AppText variant="headlineSmall" style={styles.wordmark}>
          {t("appName")}
        </AppText>
      )}
      <ScrollView
        horizontal
        role="tablist"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const label = t(`tabs.${route.name as keyof TabParamList}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={[styles.tab, isWide ? styles.wideTab : styles.narrowTab]}
            >
              <AppText
                variant="titleMedium"
                tone={isSelected ? "primary" : "secondary"}
                maxFontSizeMultiplier={1.5}
              >
                {label}
              </AppText>
              {isSelected && (
                <View
                  style={[styles.rule, { backgroundColor: colors.primary }]}
                />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
  wordmark: { paddingHorizontal: spacing.page },
  tabs: { flexGrow: 1, justifyContent: "flex-end" },
  tab: { minHeight: 52, alignItems: "center", justifyContent: "center" },
  narrowTab: { flexGrow: 1, paddingHorizontal: spacing.sm },
  wideTab: { paddingHorizontal: spacing.page },
  rule: { position: "absolute", bottom: 0, width: 28, height: 2 },
});
