import fc from "fast-check";

import { formatLightYears, formatNumber, formatSignificant } from "@/core/format/formatNumber";

// Eighths are exact in binary, so Intl and toFixed round the same ties.
const valueArbitrary = fc.integer({ min: -7_000_000, max: 7_000_000 }).map((eighths) => eighths / 8);

const formatWithIntl = (value, options) =>
  new Intl.NumberFormat("en-GB", { signDisplay: "negative", ...options }).format(value).replace("-", "−");

describe("formatNumber", () => {
  test.each([
    [999, 0, "999"],
    [999.6, 0, "1,000"],
    [384400, 0, "384,400"],
    [1234.56789, 4, "1,234.5679"],
    [2, 1, "2.0"],
    [-1.44, 1, "−1.4"],
  ])("formats %d with %d decimals as %s", (value, fractionDigits, expected) => {
    expect(formatNumber(value, fractionDigits)).toBe(expected);
  });

  test("omits the sign of a negative value that rounds to zero", () => {
    expect(formatNumber(-0.01, 1)).toBe("0.0");
  });

  test("agrees with Intl for British English", () => {
    fc.assert(
      fc.property(valueArbitrary, fc.nat(4), (value, fractionDigits) => {
        const options = { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits };
        expect(formatNumber(value, fractionDigits)).toBe(formatWithIntl(value, options));
      }),
    );
  });
});

describe("formatSignificant", () => {
  test.each([
    [0, 2, "0"],
    [0.00000043, 2, "0.00000043"],
    [9.96, 2, "10"],
    [100, 4, "100"],
    [1344, 2, "1,300"],
    [999_700, 3, "1 million"],
    [149_597_871, 4, "149.6 million"],
    [4.5e9, 3, "4.5 billion"],
  ])("formats %d to %d digits as %s", (value, significantDigits, expected) => {
    expect(formatSignificant(value, significantDigits)).toBe(expected);
  });

  test("agrees with Intl for British English below a million", () => {
    fc.assert(
      fc.property(valueArbitrary, fc.integer({ min: 1, max: 6 }), (value, significantDigits) => {
        const expected = formatWithIntl(value, { maximumSignificantDigits: significantDigits });
        expect(formatSignificant(value, significantDigits)).toBe(expected);
      }),
    );
  });
});

describe("formatLightYears", () => {
  test.each([
    [1, "1 light year"],
    [8.601, "8.6 light years"],
    [1344, "1,340 light years"],
    [2_537_000, "2.54 million light years"],
  ])("formats %d as %s", (distanceLy, expected) => {
    expect(formatLightYears(distanceLy)).toBe(expected);
  });
});
