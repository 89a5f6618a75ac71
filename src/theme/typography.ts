import { Cinzel_600SemiBold } from "@expo-google-fonts/cinzel/600SemiBold";
import { PlayfairDisplay_400Regular } from "@expo-google-fonts/playfair-display/400Regular";
import { StyleSheet } from "react-native";

export const FONT_SOURCES = { Cinzel_600SemiBold, PlayfairDisplay_400Regular };

export const FONT_FAMILIES = {
  display: "Cinzel_600SemiBold",
  prose: "PlayfairDisplay_400Regular",
} satisfies Record<string, keyof typeof FONT_SOURCES>;

export const TEXT_STYLES = StyleSheet.create({
  wordmark: { fontFamily: FONT_FAMILIES.display, fontSize: 18, letterSpacing: 3, textTransform: "uppercase" },
  pageTitle: { fontSize: 29, lineHeight: 35, fontWeight: "900", letterSpacing: -0.8 },
  kicker: { fontSize: 11, lineHeight: 16, fontWeight: "800", letterSpacing: 2, textTransform: "uppercase" },
  sectionLabel: { fontSize: 12, lineHeight: 17, fontWeight: "800", letterSpacing: 2, textTransform: "uppercase" },
  cardTitle: { fontSize: 19, lineHeight: 24, fontWeight: "800" },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: "700" },
  body: { fontSize: 14, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "700" },
  caption: { fontSize: 12, lineHeight: 17 },
  tag: { fontSize: 11, lineHeight: 15, fontWeight: "600" },
  readout: { fontSize: 19, lineHeight: 24, fontWeight: "800", fontVariant: ["tabular-nums"] },
  prose: { fontFamily: FONT_FAMILIES.prose, fontSize: 17, lineHeight: 27, fontVariant: ["lining-nums"] },
});

export type TextVariant = keyof typeof TEXT_STYLES;
