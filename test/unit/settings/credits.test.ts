import { readdirSync, readFileSync } from "node:fs";

import { CREDIT_SECTIONS } from "@/features/about/creditSections";

test.each(readdirSync("assets/credits"))("About lists every credit in %s", (fileName) => {
  const expected = JSON.parse(readFileSync(`assets/credits/${fileName}`, "utf8"));
  expect(CREDIT_SECTIONS.flatMap((section) => section.credits)).toEqual(expect.arrayContaining(expected));
});
