import type { DisplaySettings } from "@/core/records/displaySettings";

export interface LabelStyle {
  fontSize: number;
  fontWeight: "400" | "500" | "600" | "700" | "800";
  letterSpacing: number;
  /** Set in capitals of the display face. */
  isDisplayFace?: boolean;
}

const LABEL_STYLES = {
  compass: { fontSize: 16, fontWeight: "800", letterSpacing: 1 },
  body: { fontSize: 14, fontWeight: "700", letterSpacing: 0.2 },
  star: { fontSize: 12, fontWeight: "500", letterSpacing: 0.2 },
  designation: { fontSize: 11, fontWeight: "400", letterSpacing: 0 },
  constellation: { fontSize: 11.5, fontWeight: "400", letterSpacing: 1.6, isDisplayFace: true },
  asterism: { fontSize: 11.5, fontWeight: "500", letterSpacing: 0.6 },
  deepSky: { fontSize: 11, fontWeight: "500", letterSpacing: 0.2 },
  surfaceFeature: { fontSize: 11, fontWeight: "600", letterSpacing: 0.2 },
  horizontalGrid: { fontSize: 11, fontWeight: "400", letterSpacing: 0 },
  equatorialGrid: { fontSize: 11, fontWeight: "400", letterSpacing: 0 },
  annotation: { fontSize: 12, fontWeight: "700", letterSpacing: 0.3 },
} satisfies Record<string, LabelStyle>;

export type LabelKind = keyof typeof LABEL_STYLES;
export type LabelSize = DisplaySettings["labelSize"];

const MIN_FONT_SIZE = 11;
const LINE_HEIGHT_EM = 1.3;
const SIZE_FACTORS: Record<LabelSize, number> = { small: 0.88, regular: 1.04, large: 1.35 };

/** How many magnitudes fainter than at medium density an object may be and still get a label. */
export const DENSITY_OFFSETS_MAG: Record<DisplaySettings["labelDensity"], number> = { low: -1.1, medium: 0, high: 1.3 };

export function getLabelStyle(kind: LabelKind, size: LabelSize): LabelStyle & { lineHeight: number } {
  const style: LabelStyle = LABEL_STYLES[kind];
  const fontSize = Math.max(MIN_FONT_SIZE, style.fontSize * SIZE_FACTORS[size]);
  return { ...style, fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_EM) };
}

function estimateCharacterWidthEm(character: string): number {
  if (" Iijl.,'’".includes(character)) return 0.3;
  if ("frt°′-".includes(character)) return 0.4;
  if ("MWmw".includes(character)) return 0.93;
  return character === character.toLowerCase() ? 0.6 : 0.71;
}

/** A slight overestimate for the system fonts, which avoids measuring text on every frame. */
export function estimateLabelSize(text: string, kind: LabelKind, size: LabelSize): { width: number; height: number } {
  const { fontSize, letterSpacing, lineHeight, isDisplayFace } = getLabelStyle(kind, size);
  let widthEm = 0;
  for (const character of isDisplayFace ? text.toUpperCase() : text) widthEm += estimateCharacterWidthEm(character);
  const width = widthEm * fontSize * (isDisplayFace ? 1.06 : 1) + letterSpacing * text.length;
  return { width: Math.ceil(width), height: lineHeight };
}
