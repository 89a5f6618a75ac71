import fc from "fast-check";

import { createPositionId, parsePositionId } from "@/core/catalog/positionIds";
import { findValuesByPrefix } from "@/core/catalog/storage/lineTable";
import { createSectionReader } from "@/core/catalog/storage/sectionFile";
import { createDirection, getSeparationDeg } from "@/core/math/vector";

import { encodeLineTable, encodeSectionFile } from "../../../scripts/data/catalog/fileFormats";
import { directionArbitrary } from "../../support/arbitraries";

test("a line table lookup agrees with a linear search", () => {
  const keyArbitrary = fc.stringMatching(/^[ab1]{1,3}$/);
  fc.assert(
    fc.property(fc.array(keyArbitrary), keyArbitrary, (keys, prefix) => {
      const table = encodeLineTable(keys.map((key) => [key, key]));
      expect(findValuesByPrefix(table, prefix, Infinity)).toEqual(keys.filter((key) => key.startsWith(prefix)).sort());
    }),
  );
});

test("a section that follows an unaligned one is read intact", () => {
  const file = encodeSectionFile([Uint8Array.of(1, 2, 3), Float32Array.of(0.5, -2)]);
  const readSection = createSectionReader(Uint8Array.from(file).buffer);
  readSection(Uint8Array);
  expect([...readSection(Float32Array)]).toEqual([0.5, -2]);
});

test("a position id gives its direction to 1″", () => {
  fc.assert(
    fc.property(directionArbitrary, (direction) => {
      const parsed = parsePositionId("star", createPositionId("star", direction));
      expect(getSeparationDeg(parsed, direction) * 3600).toBeLessThan(1);
    }),
  );
});

test("a position id wraps a right ascension that rounds to 24h", () => {
  expect(createPositionId("point", createDirection(359.99999, -0.5))).toBe("point-0000000s003000");
});
