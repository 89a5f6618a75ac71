import sharp from "sharp";

import type { Credit } from "@/core/catalog/credit";
import { DETAILED_MARK, MARK_VIEW_BOX, SMALL_MARK, type MarkShape } from "@/theme/markGeometry";
import { ICON_COLORS, NORMAL_COLORS } from "@/theme/palettes";

import { writeAsset } from "../buildContext";

interface BrandImage {
  name: string;
  sizePx: number;
  shapes: readonly MarkShape[];
  /** The width of the mark's view box as a percentage of the image's. */
  markPercent: number;
  /** One colour for the whole mark, in place of brass. */
  flatColor?: string;
  background?: "square" | "rounded";
}

// An adaptive icon is sure to show only a central circle of 61% of its width, and the star reaches 58 mark units out.
const ADAPTIVE_MARK_PERCENT = 52;

const IMAGES: readonly BrandImage[] = [
  { name: "icon", sizePx: 1024, shapes: DETAILED_MARK, markPercent: 85, background: "square" },
  { name: "adaptive_foreground", sizePx: 1024, shapes: DETAILED_MARK, markPercent: ADAPTIVE_MARK_PERCENT },
  { name: "adaptive_background", sizePx: 432, shapes: [], markPercent: 0, background: "square" },
  {
    name: "adaptive_monochrome",
    sizePx: 1024,
    shapes: DETAILED_MARK,
    markPercent: ADAPTIVE_MARK_PERCENT,
    flatColor: NORMAL_COLORS.textPrimary,
  },
  { name: "splash", sizePx: 512, shapes: DETAILED_MARK, markPercent: 100, flatColor: ICON_COLORS.splash },
  { name: "favicon", sizePx: 96, shapes: SMALL_MARK, markPercent: 96, background: "rounded" },
];

const BACKGROUND_GRADIENT = `<radialGradient id="sky" cx="0.72" cy="0.2" r="0.95">
  <stop stop-color="${ICON_COLORS.skyGlow}"/><stop offset="1" stop-color="${NORMAL_COLORS.background}"/>
</radialGradient>`;

function renderShape(shape: MarkShape, gradientId: string, flatColor: string | undefined): string {
  const { pathData, color, strokeWidth, opacity = 1, rotationDeg = 0 } = shape;
  const [litColor, shadedColor] = ICON_COLORS[color];
  const paint = flatColor ?? `url(#${gradientId})`;
  const paintAttributes = strokeWidth
    ? `fill="none" stroke="${paint}" stroke-width="${strokeWidth}"`
    : `fill="${paint}" fill-rule="evenodd"`;
  // The gradient undoes the shape's rotation, so that the star lights every shape from the same side.
  return `<linearGradient id="${gradientId}" gradientUnits="userSpaceOnUse" x1="30" y1="-35" x2="-25" y2="35"
      gradientTransform="rotate(${-rotationDeg})">
    <stop stop-color="${litColor}"/><stop offset="1" stop-color="${shadedColor}"/>
  </linearGradient>
  <path d="${pathData}" ${paintAttributes} opacity="${opacity}" transform="rotate(${rotationDeg})"/>`;
}

function renderSvg({ sizePx, shapes, markPercent, flatColor, background }: BrandImage): string {
  const margin = (100 - markPercent) / 2;
  const cornerRadius = background === "rounded" ? 16 : 0;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
    ${background ? `${BACKGROUND_GRADIENT}<rect width="100" height="100" rx="${cornerRadius}" fill="url(#sky)"/>` : ""}
    <svg x="${margin}" y="${margin}" width="${markPercent}" height="${markPercent}" viewBox="${MARK_VIEW_BOX}">
      ${shapes.map((shape, index) => renderShape(shape, `brass${index}`, flatColor)).join("")}
    </svg>
  </svg>`;
}

/** Renders the icons and the splash image that app.json names. They are the app's own, so there are no credits. */
export async function buildAssets(): Promise<Credit[]> {
  for (const image of IMAGES) {
    const raster = sharp(Buffer.from(renderSvg(image)));
    // The App Store rejects an icon that has an alpha channel.
    if (image.background === "square") raster.removeAlpha();
    writeAsset(`branding/${image.name}.png`, await raster.png({ compressionLevel: 9 }).toBuffer());
  }
  return [];
}
