import fc from "fast-check";

import { parseManifest } from "@/core/tours/parseManifest";

import { createEntry, HOST, MANIFEST_URL } from "./tourTestSupport";

const parseEntries = (...entries) => parseManifest(JSON.stringify(entries), MANIFEST_URL);

test.each([
  ["orion.mp4", `${HOST}/v1/orion.mp4`],
  ["../videos/great nebula.mp4", `${HOST}/videos/great%20nebula.mp4`],
  ["//cdn.example/orion.mp4", "https://cdn.example/orion.mp4"],
  [" HTTPS://cdn.example/orion.mp4 ", "https://cdn.example/orion.mp4"],
])("resolves the URL %j against the manifest", (videoUrl, expected) => {
  expect(parseEntries(createEntry({ videoUrl }))[0].videoUrl).toBe(expected);
});

test.each([
  { videoUrl: "http://tours.example/orion.mp4" },
  { videoUrl: "file:///orion.mp4" },
  { videoUrl: "https://" },
  { thumbUrl: "data:image/png;base64,AAAA" },
  { title: "  " },
  { title: { text: "Orion" } },
  { durationSec: -1 },
  { objectId: undefined },
])("skips an entry with %j and keeps the others", (fields) => {
  expect(parseEntries(createEntry(fields), createEntry({ id: "valid" }))).toMatchObject([{ id: "valid" }]);
});

test("keeps a tour whose captions URL is invalid, without captions", () => {
  expect(parseEntries(createEntry({ captionsUrl: "http://tours.example/a.vtt" }))[0].captionsUrl).toBeUndefined();
});

test("keeps the first entry of a repeated id", () => {
  expect(parseEntries(createEntry(), createEntry({ title: "Second" }))).toMatchObject([{ title: "Orion" }]);
});

test("ignores a download state in the manifest", () => {
  expect(parseEntries(createEntry({ downloaded: true, localPath: "other" }))).toEqual(parseEntries(createEntry()));
});

test("accepts an empty list", () => {
  expect(parseEntries()).toEqual([]);
});

test("rejects a list with no valid entry", () => {
  expect(() => parseEntries({ error: "Sign in" })).toThrow("no valid entry");
});

test("rejects a list that would be too large to cache", () => {
  const entries = Array.from({ length: 1000 }, (_, index) => createEntry({ id: `tour-${index}` }));
  expect(() => parseManifest(JSON.stringify(entries), `${HOST}/${"a".repeat(1000)}/manifest.json`)).toThrow("exceeds");
});

test("returns only HTTPS URLs, whatever an entry holds", () => {
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), fc.string(), fc.webUrl()), (videoUrl) => {
      for (const tour of parseEntries(createEntry({ videoUrl }), createEntry({ id: "valid" }))) {
        expect(new URL(tour.videoUrl).protocol).toBe("https:");
      }
    }),
  );
});
