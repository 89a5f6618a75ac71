interface TypedArrayConstructor<T> {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): T;
  BYTES_PER_ELEMENT: number;
}

/**
 * A section file is a sequence of little-endian typed arrays, each preceded by its uint32 element count and padded to
 * four bytes. Returns a function that gives a view of the next section on each call, without copying.
 */
export function createSectionReader(buffer: ArrayBuffer) {
  let byteOffset = 0;
  return function readSection<T>(ArrayType: TypedArrayConstructor<T>): T {
    const [elementCount] = new Uint32Array(buffer, byteOffset, 1);
    const section = new ArrayType(buffer, byteOffset + 4, elementCount);
    byteOffset += 4 + Math.ceil((elementCount * ArrayType.BYTES_PER_ELEMENT) / 4) * 4;
    return section;
  };
}
