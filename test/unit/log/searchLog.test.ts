import { searchLog } from "@/core/log/searchLog";

import { runToCompletion } from "../../support/runToCompletion";
import { createEntry } from "./logTestSupport";

const ENTRIES = [
  createEntry({ id: "galaxy", placeName: "Cerro Pachón", notes: "Dust lane (faint). 今夜は快晴" }),
  createEntry({
    id: "nebula",
    objectName: "North America Nebula",
    designation: "NGC 7000, C20",
    equipment: "Binoculars",
    observedAt: "2025-03-31T02:00:00.000Z",
  }),
];

function findIds(query) {
  return runToCompletion(searchLog(ENTRIES, query)).map(({ id }) => id);
}

test.each([
  ["M31", ["galaxy"]],
  ["m 31", ["galaxy"]],
  ["Messier 31", ["galaxy"]],
  ["ngc7000", ["nebula"]],
  ["caldwell 20", ["nebula"]],
  ["C70", []],
  ["PACHON", ["galaxy"]],
  ["(faint dust", ["galaxy"]],
  ["快晴", ["galaxy"]],
  ["bino", ["nebula"]],
  ["1 Aug 2026", ["galaxy"]],
  ["dust binoculars", []],
  ["  ", ["galaxy", "nebula"]],
])("%j finds %j", (query, expectedIds) => {
  expect(findIds(query)).toEqual(expectedIds);
});
