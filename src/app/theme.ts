import type { Theme as NavigationTheme } from "@react-navigation/native";
import { DefaultTheme } from "@react-navigation/native";
import type { MD3Theme } from "react-native-paper";
// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing that bundles every component.
import { DefaultTheme as PaperTheme } from "react-native-paper";

import { typography } from "./typography";

/** The roles of LOOK.md. */
interface Palette {
  background: string;
  card: string;
  recess: string;
  text: string;
  secondaryText: string;
  hairline: string;
  brass: string;
  onBrass: string;
  brassTint: string;
  error: string;
}

function createTheme(palette: Palette, isDark: boolean): MD3Theme {
  return {
    ...PaperTheme,
    dark: isDark,
    fonts: typography,
    colors: {
      ...PaperTheme.colors,
      primary: palette.brass,
      onPrimary: palette.onBrass,
      primaryContainer: palette.brassTint,
      onPrimaryContainer: palette.text,
      secondary: palette.brass,
      onSecondary: palette.onBrass,
      secondaryContainer: palette.brassTint,
      onSecondaryContainer: palette.text,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.recess,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.secondaryText,
      outlineVariant: palette.hairline,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
      error: palette.error,
      onError: palette.onBrass,
      backdrop: "#00000080",
      elevation: {
        level0: "transparent",
        level1: palette.card,
        level2: palette.card,
        level3: palette.card,
        level4: palette.card,
        level5: palette.card,
      },
    },
  };
}

export const lightTheme = createTheme(
  {
    background: "#F6F1E7",
    card: "#FFFCF5",
    recess: "#EAE2D3",
    text: "#211C15",
    secondaryText: "#655B4C",
    hairline: "#DDD3C1",
    brass: "#80591A",
    onBrass: "#FFFCF5",
    brassTint: "#F0E0BD",
    error: "#A8321F",
  },
  false,
);

const DARK_PALETTE: Palette = {
  background: "#14110E",
  card: "#1F1B16",
  recess: "#2A241D",
  text: "#F1E9DA",
  secondaryText: "#B3A793",
  hairline: "#383027",
  brass: "#DDB366",
  onBrass: "#241A06",
  brassTint: "#3F3015",
  error: "#F2A392",
};

export const darkTheme = createTheme(DARK_PALETTE, true);

/** The desk clock is black in both themes. */
export const deskTheme = createTheme(
  { ...DARK_PALETTE, background: "#000000", card: "#16130F" },
  true,
);

/** No colour has green or blue. */
export const redNightTheme = createTheme(
  {
    background: "#000000",
    card: "#100000",
    recess: "#240000",
    text: "#FF0000",
    secondaryText: "#FC0000",
    hairline: "#520000",
    brass: "#FF0000",
    onBrass: "#000000",
    brassTint: "#300000",
    error: "#FF0000",
  },
  true,
);

/** Polished metal for the timers' bezels and buttons, the same in both themes. */
export const BRASS_METAL = {
  highlight: "#F8E7B6",
  light: "#E2BE72",
  middle: "#C39845",
  shade: "#8C6220",
  engraving: "#2E1F06",
  jewel: "#B5301F",
} as const;

export function createNavigationTheme(theme: MD3Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: theme.dark,
    colors: {
      primary: theme.colors.primary,
      background: theme.colors.background,
      card: theme.colors.background,
      text: theme.colors.onSurface,
      border: theme.colors.outlineVariant,
      notification: theme.colors.error,
    },
  };
}
