import type { BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useSetAtom } from "jotai";
import type { PropsWithChildren } from "react";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  BackHandler,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Portal, useTheme } from "react-native-paper";
import Animated, { FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, spacing } from "../app/spacing";
import { openSheetCountAtom } from "../atoms/sheetAtoms";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const MAX_SHEET_WIDTH = 520;
const EXIT_ANIMATION = FadeOut.duration(160);

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** Open for as long as it is mounted. Its content renders outside the navigator. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const setOpenSheetCount = useSetAtom(openSheetCountAtom);

  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);

  useEffect(() => {
    if (Platform.OS !== "android") {
      return;
    }
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        exiting={EXIT_ANIMATION}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          enablePanDownToClose
          topInset={insets.top + spacing.md}
          backdropComponent={Backdrop}
          handleComponent={null}
          backgroundComponent={null}
          style={[
            styles.sheet,
            {
              backgroundColor: dark ? colors.surface : colors.background,
              boxShadow: `0 0 0 1px ${colors.outlineVariant}`,
              marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2),
            },
          ]}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View
              style={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.page },
              ]}
            >
              <View style={styles.header}>
                <AppText
                  role="heading"
                  variant="headlineMedium"
                  style={styles.title}
                >
                  {title}
                </AppText>
                <IconButton label={t("close")} icon="close" onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.face,
    borderTopRightRadius: radius.face,
  },
  content: { gap: spacing.page, padding: spacing.page },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -spacing.sm,
  },
  title: { flex: 1 },
});
