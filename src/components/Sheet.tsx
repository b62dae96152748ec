import type { BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useSetAtom } from "jotai";
import type { PropsWithChildren, ReactNode } from "react";
import { useEffect, useState } from "react";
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
import { SheetFooter, SheetFooterContext } from "./SheetFooter";

const MAX_SHEET_WIDTH = 520;
/** With larger text a pinned footer would fill the sheet, so it scrolls with the content. */
const MAX_PINNED_FONT_SCALE = 1.3;
const EXIT_ANIMATION = FadeOut.duration(160);

interface SheetProps extends PropsWithChildren {
  title: string;
  /** The main actions, which stay in view while `children` scroll. */
  footer: ReactNode;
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
export function Sheet({ title, footer, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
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

  const backgroundColor = dark ? colors.surface : colors.background;
  const isFooterPinned = fontScale <= MAX_PINNED_FONT_SCALE;
  const footerView = (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[
        styles.footer,
        {
          backgroundColor,
          borderColor: colors.outlineVariant,
          paddingBottom: Math.max(insets.bottom, spacing.page),
        },
      ]}
    >
      {footer}
    </View>
  );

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
        <SheetFooterContext.Provider value={footerView}>
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            enablePanDownToClose
            topInset={insets.top + spacing.md}
            backdropComponent={Backdrop}
            footerComponent={isFooterPinned ? SheetFooter : undefined}
            handleComponent={null}
            backgroundComponent={null}
            style={[
              styles.sheet,
              {
                backgroundColor,
                boxShadow: `0 0 0 1px ${colors.outlineVariant}`,
                marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2),
              },
            ]}
            onClose={onClose}
          >
            <BottomSheetScrollView>
              <View style={styles.content}>
                <View style={styles.header}>
                  <AppText
                    role="heading"
                    variant="headlineMedium"
                    maxFontSizeMultiplier={1.4}
                    style={styles.title}
                  >
                    {title}
                  </AppText>
                  <IconButton
                    label={t("close")}
                    icon="close"
                    onPress={onClose}
                  />
                </View>
                {children}
              </View>
              {isFooterPinned ? (
                <View style={{ height: footerHeight }} />
              ) : (
                footerView
              )}
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetFooterContext.Provider>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.face,
    borderTopRightRadius: radius.face,
  },
  content: {
    gap: spacing.page,
    padding: spacing.page,
  },
  footer: {
    borderTopWidth: 1,
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.page,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -spacing.sm,
  },
  title: { flex: 1 },
});
