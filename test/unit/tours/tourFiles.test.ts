import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { downloadMedia, tourFiles } from "@/services/device/tourFiles";
import { createTourSource } from "@/services/device/tourSource";

import { Paths } from "./nodeFileSystem";
import { createEntry, MANIFEST_URL, setUpTourHost } from "./tourTestSupport";

jest.mock("expo-file-system", () => jest.requireActual("./nodeFileSystem"));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const VIDEO = fs.readFileSync("dev/tours/orion.mp4");
const CAPTIONS = fs.readFileSync("dev/tours/orion.vtt", "utf8");
const HALF_VIDEO = VIDEO.subarray(0, VIDEO.length / 2);

const host = setUpTourHost();
let temporaryDirectory;

beforeEach(() => {
  temporaryDirectory = fs.mkdtempSync(path.join(tmpdir(), "alidade-test-"));
  Paths.document = path.join(temporaryDirectory, "documents");
  host.routes = {
    "/v1/orion.mp4": (response) => response.writeHead(200, { "content-length": VIDEO.length }).end(VIDEO),
    "/v1/orion.jpg": "thumbnail",
    "/v1/orion.vtt": CAPTIONS,
  };
});

afterEach(() => fs.rmSync(temporaryDirectory, { recursive: true }));

function downloadTour({ id = "orion", ...options } = {}) {
  host.routes["/v1/manifest.json"] = JSON.stringify([createEntry({ id, captionsUrl: "orion.vtt" })]);
  return createTourSource(MANIFEST_URL, downloadMedia).download(id, options);
}

test("saves the video", async () => {
  const { videoUrl } = tourFiles.getMedia(await downloadTour());
  expect(fs.readFileSync(videoUrl).equals(VIDEO)).toBe(true);
});

test("saves under the directory that the iOS module excludes from backups", async () => {
  const swiftSource = fs.readFileSync("modules/tour-storage/ios/TourStorageSubscriber.swift", "utf8");
  const [, directoryName] = /documentsDirectory\.appendingPathComponent\("(\w+)"/.exec(swiftSource);
  await downloadTour();
  expect(fs.readdirSync(Paths.document)).toEqual([directoryName]);
});

test("an iOS build links the module that excludes downloads from backups", () => {
  const cliArguments = [require.resolve("expo/bin/autolinking"), "resolve", "--platform", "apple", "--json"];
  const { modules } = JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: "utf8" }));
  expect(modules.flatMap((module) => module.appDelegateSubscribers)).toContain("TourStorageSubscriber");
});

test("saves the captions with the video", async () => {
  expect(await tourFiles.readCaptions(await downloadTour())).toBe(CAPTIONS);
});

test("reports progress up to the size of the video", async () => {
  const onProgress = jest.fn();
  await downloadTour({ onProgress });
  expect(onProgress).toHaveBeenLastCalledWith({ bytesWritten: VIDEO.length, totalBytes: VIDEO.length });
});

test("succeeds without the thumbnail", async () => {
  delete host.routes["/v1/orion.jpg"];
  expect(tourFiles.getMedia(await downloadTour()).sizeBytes).toBe(VIDEO.length);
});

test("does not use the tour's id in any path", async () => {
  await downloadTour({ id: "../escaped" });
  expect(fs.readdirSync(temporaryDirectory, { recursive: true }).join()).not.toContain("escaped");
});

test("finds a download after an app update moves the documents directory", async () => {
  const localPath = await downloadTour();
  const movedDirectory = path.join(temporaryDirectory, "moved");
  fs.renameSync(Paths.document, movedDirectory);
  Paths.document = movedDirectory;
  expect(tourFiles.getMedia(localPath).videoUrl).toContain(movedDirectory);
});

test("has no media for a deleted download", async () => {
  const localPath = await downloadTour();
  tourFiles.deleteDownload(localPath);
  expect(tourFiles.getMedia(localPath)).toBeUndefined();
});

test.each([
  ["a missing video", "/v1/orion.mp4", undefined],
  ["a sign-in page for the video", "/v1/orion.mp4", "<!doctype html><title>Sign in</title>"],
  ["a video that ends early without an error", "/v1/orion.mp4", HALF_VIDEO],
  ["a dropped connection", "/v1/orion.mp4", (response) => response.write(HALF_VIDEO, () => response.destroy())],
  ["a sign-in page for the captions", "/v1/orion.vtt", "<!doctype html><title>Sign in</title>"],
])("fails and leaves no file after %s", async (_, routePath, route) => {
  host.routes[routePath] = route;
  await expect(downloadTour()).rejects.toThrow();
  expect(tourFiles.listDownloads()).toEqual([]);
});

test("leaves no file after a cancellation", async () => {
  const controller = new AbortController();
  host.routes["/v1/orion.mp4"] = (response) => response.write(HALF_VIDEO);
  await expect(downloadTour({ signal: controller.signal, onProgress: () => controller.abort() })).rejects.toThrow(
    "abort",
  );
  expect(tourFiles.listDownloads()).toEqual([]);
});
