import { formatNumber } from "@/core/format/formatNumber";

const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns "0:07", "12:05" or "1:02:05". */
export function formatPlaybackTime(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutes = String(Math.floor(totalSec / 60) % 60);
  const seconds = String(Math.floor(totalSec) % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatMegabytes(sizeBytes: number): string {
  return `${formatNumber(sizeBytes / BYTES_PER_MEGABYTE, 1)} MB`;
}
