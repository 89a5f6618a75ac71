import { createTourSource } from "@/services/device/tourSource";

import { createEntry, HOST, MANIFEST_URL, setUpTourHost } from "./tourTestSupport";

const host = setUpTourHost();
const MANIFEST_TEXT = JSON.stringify([createEntry({ title: "Boötes" })]);

function getManifestFrom(route) {
  host.routes["/v1/manifest.json"] = route;
  return createTourSource(MANIFEST_URL).getManifest();
}

const createRedirect = (location) => (response) => response.writeHead(302, { location }).end();

afterEach(() => jest.useRealTimers());

test("fetches the tours of the manifest", async () => {
  expect(await getManifestFrom(MANIFEST_TEXT)).toMatchObject([
    { title: "Boötes", videoUrl: `${HOST}/v1/orion.mp4`, downloaded: false },
  ]);
});

test("accepts a manifest saved with a byte order mark", async () => {
  expect(await getManifestFrom(`\uFEFF${MANIFEST_TEXT}`)).toHaveLength(1);
});

test("resolves URLs against the target of a redirect", async () => {
  host.routes["/v2/manifest.json"] = MANIFEST_TEXT;
  const [tour] = await getManifestFrom(createRedirect(`${HOST}/v2/manifest.json`));
  expect(tour.videoUrl).toBe(`${HOST}/v2/orion.mp4`);
});

test("rejects a redirect to HTTP", async () => {
  host.routes["/plain.json"] = MANIFEST_TEXT;
  await expect(getManifestFrom(createRedirect("http://tours.example/plain.json"))).rejects.toThrow("HTTPS");
});

test.each([
  ["a sign-in page", "<!doctype html><title>Sign in</title>", "JSON"],
  ["truncated JSON", MANIFEST_TEXT.slice(0, 40), "JSON"],
  ["a JSON object", '{"tours":[]}', "not a JSON array"],
  ["an error status", (response) => response.writeHead(503).end(MANIFEST_TEXT), "503"],
  ["a body over 1 MB, before it ends", (response) => response.write(" ".repeat(1_000_001)), "exceeds"],
])("rejects %s", async (_, route, expectedMessage) => {
  await expect(getManifestFrom(route)).rejects.toThrow(expectedMessage);
});

test("rejects after 10 s when the body stalls", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  const stallBody = (response) => response.write("[", () => jest.advanceTimersByTime(10_000));
  await expect(getManifestFrom(stallBody)).rejects.toThrow("timed out");
});

test.each([undefined, "http://tours.example/v1/manifest.json"])(
  "makes no request for the manifest URL %s",
  async (url) => {
    await expect(createTourSource(url).getManifest()).rejects.toThrow();
    expect(host.requestedPaths).toEqual([]);
  },
);
