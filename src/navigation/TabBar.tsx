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

/** The four tabs fill this width at the default text size. Labels grow only as far as all four stay in view. */
const UNSCALED_TABS_WIDTH = 320;
const MAX_FONT_SCALE = 1.5;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isWide = width >= MAX_READING_WIDTH;
  const maxFontScale = Math.min(
    MAX_FONT_SCALE,
    Math.max(1, width / UNSCALED_TABS_WIDTH),
  );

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
        <AppText
          variant="headlineSmall"
          maxFontSizeMultiplier={1.2}
          style={styles.wordmark}
        >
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
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={[styles.tab, isWide ? styles.wideTab : styles.narrowTab]}
            >
              <AppText
                variant="titleMedium"
                tone={isSelected ? "primary" : "secondary"}
                maxFontSizeMultiplier={maxFontScale}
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
