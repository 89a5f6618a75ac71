import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import type { ScenePalette } from "@/core/scene/scenePalette";

import { NIGHT_COLORS, NORMAL_COLORS, type Colors } from "./palettes";
import { NIGHT_SCENE_PALETTE, NORMAL_SCENE_PALETTE } from "./scenePalettes";

export interface Theme {
  isNight: boolean;
  colors: Colors;
  sky: ScenePalette;
}

export const NORMAL_THEME: Theme = { isNight: false, colors: NORMAL_COLORS, sky: NORMAL_SCENE_PALETTE };
export const NIGHT_THEME: Theme = { isNight: true, colors: NIGHT_COLORS, sky: NIGHT_SCENE_PALETTE };

export const ThemeContext = createContext(NORMAL_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. Each theme's sheet is created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyleSheet(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(getStyles(theme.colors));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyleSheet(useTheme());
  };
}
