import fc from "fast-check";
import Papa from "papaparse";

import { formatLogCsv } from "@/core/log/formatLogCsv";

import { runToCompletion } from "../../support/runToCompletion";
import { createEntry } from "./logTestSupport";

const exportRow = (overrides) =>
  Papa.parse(runToCompletion(formatLogCsv([createEntry(overrides)])), { header: true, newline: "\r\n" }).data[0];

test("the file has a byte order mark, a header and CRLF line ends", () => {
  expect(runToCompletion(formatLogCsv([createEntry({ rating: 4, notes: 'Très "net", 48×' })]))).toBe(
    "\uFEFFLocal time,Time zone,UTC,Object,Designation,Type,Place,Equipment,Rating,Notes\r\n" +
      '2026-08-01 00:30:00,Europe/London,2026-07-31 23:30:00,Andromeda Galaxy,M31,Spiral galaxy,Garden,,4,"Très ""net"", 48×"',
  );
});

test.each(["=1+1", "=1+1\nsecond line", "+2 °C", "-5 °C", "@home", " =1", "\t=1", "＝1"])(
  "the note %j stays text",
  (notes) => {
    expect(exportRow({ notes }).Notes).toBe(`'${notes}`);
  },
);

test("a place and equipment that look like formulas stay text", () => {
  expect(exportRow({ placeName: "=A1", equipment: "+B2" })).toMatchObject({ Place: "'=A1", Equipment: "'+B2" });
});

test("any other note is read back unchanged", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'a,;"\n\r é星🔭=') });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(exportRow({ notes: `a${text}` }).Notes).toBe(`a${text}`);
    }),
  );
});

test("a log of several pages has one row for each entry", () => {
  const entries = Array.from({ length: 120 }, (_, index) => createEntry({ notes: `Note ${index}` }));
  const { data } = Papa.parse(runToCompletion(formatLogCsv(entries)), { header: true });
  expect(data.map((row) => row.Notes)).toEqual(entries.map(({ notes }) => notes));
});
