import { interpolateNumber } from "@/core/math/scalar";

/** Interpolates between two "#RRGGBB" colours. */
export function interpolateColor(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const fromChannel = parseInt(from.slice(offset, offset + 2), 16);
    const toChannel = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(interpolateNumber(fromChannel, toChannel, fraction))
      .toString(16)
      .padStart(2, "0");
  });
  return `#${channels.join("")}`;
}
