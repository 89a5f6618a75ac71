const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
/** Special values of a box's 32-bit size field. */
const SIZE_TO_END_OF_FILE = 0;
const SIZE_IN_LARGE_HEADER = 1;

/**
 * Checks that the top-level boxes (ISO/IEC 14496-12) fill the file exactly, and include the index and the media data.
 * This rejects a web page served in place of the video, and a transfer that ended early without an error.
 */
export function isCompleteMp4(sizeBytes: number, readBytes: (offset: number, length: number) => Uint8Array): boolean {
  const boxTypes = new Set<string>();
  let offset = 0;
  while (offset + HEADER_BYTES <= sizeBytes) {
    const bytes = readBytes(offset, Math.min(LARGE_HEADER_BYTES, sizeBytes - offset));
    const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    let boxSize = header.getUint32(0);
    if (boxSize === SIZE_TO_END_OF_FILE) boxSize = sizeBytes - offset;
    if (boxSize === SIZE_IN_LARGE_HEADER && bytes.length === LARGE_HEADER_BYTES) {
      boxSize = header.getUint32(8) * 2 ** 32 + header.getUint32(12);
    }
    if (boxSize < HEADER_BYTES) return false;
    boxTypes.add(String.fromCharCode(...bytes.subarray(4, HEADER_BYTES)));
    offset += boxSize;
  }
  return offset === sizeBytes && boxTypes.has("moov") && boxTypes.has("mdat");
}
