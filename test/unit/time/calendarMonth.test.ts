import fc from "fast-check";

import { listCalendarCells } from "@/core/time/calendarMonth";

test.each([
  [1900, 28],
  [2000, 29],
  [2200, 28],
])("February %d ends on day %d", (year, expected) => {
  expect(listCalendarCells(year, 2).at(-1)).toBe(expected);
});

test("every day is in the column of its weekday, with Monday first", () => {
  fc.assert(
    fc.property(fc.date({ min: new Date("1800-01-01"), max: new Date("2200-12-31"), noInvalidDate: true }), (date) => {
      const cells = listCalendarCells(date.getUTCFullYear(), date.getUTCMonth() + 1);
      expect((cells.indexOf(date.getUTCDate()) + 1) % 7).toBe(date.getUTCDay());
    }),
  );
});
