import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import Toast from "react-native-toast-message";

import { radius, spacing } from "../../../app/spacing";
import { deskTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { useMinuteClock } from "../../../hooks/useMinuteClock";
import { SURFACE_SIZES } from "../../../models/Surface";
import { FaceThumbnail } from "../../../rendering/FaceThumbnail";
import { useDeskInput } from "../hooks/useDeskInput";

/** A button that opens the desk clock, with a live thumbnail of its design. */
export function DeskClockCard({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation("deskClock");
  const navigation = useNavigation();
  const input = useDeskInput(useMinuteClock());

  function openDeskClock() {
    // A toast in the app's colours must not stay over red mode.
    Toast.hide();
    navigation.navigate("DeskClock");
  }

  return (
    <ThemeProvider theme={deskTheme}>
      <Touchable
        label={t("open")}
        onPress={openDeskClock}
        style={[styles.card, isCompact && styles.compactCard]}
      >
        <View aria-hidden style={styles.thumbnail}>
          <FaceThumbnail
            input={input}
            size={SURFACE_SIZES.desk}
            variant="colour"
            displayWidth={isCompact ? 78 : 122}
          />
        </View>
        <View style={styles.text}>
          <AppText
            variant={isCompact ? "titleMedium" : "titleLarge"}
            maxFontSizeMultiplier={1.4}
          >
            {t("title")}
          </AppText>
          {!isCompact && (
            <AppText
              variant="bodySmall"
              tone="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t("invitation")}
            </AppText>
          )}
        </View>
        <Icon name="arrow-expand" size={20} tone="accent" />
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.page,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: deskTheme.colors.outlineVariant,
    backgroundColor: deskTheme.colors.background,
  },
  compactCard: { padding: spacing.xs },
  thumbnail: { borderRadius: spacing.sm, overflow: "hidden" },
  text: { flex: 1 },
});
