import { interpolateNumber } from "@/core/math/scalar";

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, "0");
}

/** Interpolates between two "#RRGGBB" colours. */
export function interpolateColor(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const fromChannel = parseInt(from.slice(offset, offset + 2), 16);
    const toChannel = parseInt(to.slice(offset, offset + 2), 16);
    return formatChannel(interpolateNumber(fromChannel, toChannel, fraction));
  });
  return `#${channels.join("")}`;
}

/** Converts "#RRGGBB" to "#RRGGBBAA". */
export function addAlphaChannel(color: string, opacity: number): string {
  return color + formatChannel(255 * opacity);
}
