import { useAtomValue } from "jotai";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../../../app/spacing";
import { isProAtom } from "../../../atoms/entitlementAtoms";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { isDesignFree } from "../services/designFilter";
import { needsSample } from "../services/previewInput";
import { SizeCarousel } from "./SizeCarousel";
import { SurfaceGlyph } from "./SurfaceGlyph";

/** The height of the caption and the size buttons at the default text size. */
export const STAGE_CONTROLS_HEIGHT = 76;

/** The recess that holds the carousel, with a caption and a button for each size. */
export function PreviewStage(props: ComponentProps<typeof SizeCarousel>) {
  const { design, surface, context, size, onChangeSurface } = props;
  const { t } = useTranslation(["gallery", "common"]);
  const { colors, dark } = useTheme();
  const isPro = useAtomValue(isProAtom);
  const caption = [
    t(`common:surfaces.${surface}`),
    !isPro && t(isDesignFree(design, surface) ? "free" : "pro"),
    needsSample(design, context.snapshot) && t("sample"),
  ]
    .filter(Boolean)
    .join("  ·  ");

  return (
    <View
      style={[
        styles.stage,
        { width: size.width, backgroundColor: colors.surfaceVariant },
      ]}
    >
      {/* The carousel measures its pages once, so a new width needs a new carousel. */}
      <SizeCarousel key={size.width} {...props} />
      <AppText variant="labelSmall" tone="secondary" style={styles.caption}>
        {caption}
      </AppText>
      <View role="radiogroup" aria-label={t("sizesLabel")} style={styles.sizes}>
        {design.surfaces.map((option) => (
          <Touchable
            key={option}
            role="radio"
            label={t(`common:surfaces.${option}`)}
            aria-checked={option === surface}
            onPress={() => onChangeSurface(option)}
            style={[
              styles.size,
              option === surface && {
                backgroundColor: dark
                  ? colors.primaryContainer
                  : colors.surface,
              },
            ]}
          >
            <SurfaceGlyph
              surface={option}
              tone={option === surface ? "accent" : "secondary"}
            />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { paddingBottom: spacing.sm, overflow: "hidden" },
  caption: { textAlign: "center", paddingHorizontal: spacing.page },
  sizes: {
    flexDirection: "row",
    justifyContent: "center",
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  size: {
    flexBasis: 50,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
});
