import { readFileSync } from "node:fs";

import fc from "fast-check";

import { getCaptionText, parseCaptions } from "@/core/tours/captions";
import { findObjectTour } from "@/core/tours/findObjectTour";
import { formatPlaybackTime } from "@/core/tours/formatMedia";
import { isCompleteMp4 } from "@/core/tours/isCompleteMp4";

import { createEntry } from "./tourTestSupport";

describe("captions", () => {
  test("reads a file saved on Windows, with a note, a cue id and cue settings", () => {
    const text = "\uFEFFWEBVTT\r\n\r\nNOTE draft\r\n\r\nintro\r\n01:02.500 --> 01:04.000 line:0\r\nTwo\r\nlines\r\n";
    expect(parseCaptions(text)).toEqual([{ startSec: 62.5, endSec: 64, text: "Two\nlines" }]);
  });

  test("removes markup and decodes character references", () => {
    const [caption] = parseCaptions("WEBVTT\n\n00:00.000 --> 00:01.000\n<v Guide><i>Castor</i> &amp; Pollux &lt;3");
    expect(caption.text).toBe("Castor & Pollux <3");
  });

  test("skips an invalid cue", () => {
    expect(parseCaptions("WEBVTT\n\nsoon --> later\nA\n\n00:01.000 --> 00:02.000\nB")).toMatchObject([{ text: "B" }]);
  });

  test.each([
    [0.9, ""],
    [1, "Rigel"],
    [2, ""],
  ])("at %d s, a cue from 1 s to 2 s shows %j", (positionSec, expected) => {
    expect(getCaptionText([{ startSec: 1, endSec: 2, text: "Rigel" }], positionSec)).toBe(expected);
  });
});

describe("isCompleteMp4", () => {
  const video = readFileSync("dev/tours/orion.mp4");
  const checkBytes = (bytes) =>
    isCompleteMp4(bytes.length, (offset, length) => bytes.subarray(offset, offset + length));

  test("accepts a file from ffmpeg", () => {
    expect(checkBytes(video)).toBe(true);
  });

  test("rejects the file truncated at any length", () => {
    fc.assert(fc.property(fc.nat(video.length - 1), (length) => !checkBytes(video.subarray(0, length))));
  });

  test("rejects random bytes", () => {
    fc.assert(fc.property(fc.uint8Array({ maxLength: 64, size: "max" }), (bytes) => !checkBytes(bytes)));
  });
});

describe("findObjectTour", () => {
  const nebula = { id: "m42", name: "Orion Nebula", aliases: ["NGC 1976"] };

  test.each(["m42", "M 42", "Messier 42", "orion nebula", "NGC1976"])("matches the objectId %j", (objectId) => {
    const tours = [createEntry({ objectId: "m4" }), createEntry({ objectId })];
    expect(findObjectTour(tours, nebula)).toBe(tours[1]);
  });

  test("prefers a downloaded tour", () => {
    const tours = [createEntry(), createEntry({ downloaded: true })];
    expect(findObjectTour(tours, nebula)).toBe(tours[1]);
  });
});

test.each([
  [7.9, "0:07"],
  [725, "12:05"],
  [3725, "1:02:05"],
])("formats %d s as %s", (totalSec, expected) => {
  expect(formatPlaybackTime(totalSec)).toBe(expected);
});
