import { useContext, type ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/theme";
import { TEXT_STYLES, type TextVariant } from "@/theme/typography";

import { MaxFontScaleContext } from "./MaxFontScaleContext";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to the variant's colour. */
  color?: ColorName;
}

const VARIANT_COLORS: Record<TextVariant, ColorName> = {
  wordmark: "accent",
  pageTitle: "textPrimary",
  kicker: "accent",
  sectionLabel: "accentLight",
  cardTitle: "textPrimary",
  rowTitle: "textPrimary",
  body: "textBody",
  label: "textPrimary",
  caption: "textSecondary",
  tag: "textSecondary",
  readout: "textPrimary",
  prose: "textBody",
};

export function AppText({ variant = "body", color, style, ...textProps }: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color ?? VARIANT_COLORS[variant]] }, style]}
    />
  );
}
