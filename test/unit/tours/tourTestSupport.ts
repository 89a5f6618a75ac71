import { once } from "node:events";
import { createServer } from "node:http";

export const HOST = "https://tours.example";
export const MANIFEST_URL = `${HOST}/v1/manifest.json`;

export function createEntry(overrides = {}) {
  return {
    id: "orion",
    title: "Orion",
    objectId: "m42",
    durationSec: 60,
    videoUrl: "orion.mp4",
    thumbUrl: "orion.jpg",
    ...overrides,
  };
}

/**
 * Runs a loopback server for each test, and sends every fetch to it whatever the URL's origin, as a TLS proxy would.
 * `routes` maps a path to a body or to a request handler.
 */
export function setUpTourHost() {
  const host = { routes: {}, requestedPaths: [] };
  const realFetch = globalThis.fetch;
  let server;

  function handleRequest(request, response) {
    host.requestedPaths.push(request.url);
    const route = host.routes[request.url];
    if (typeof route === "function") route(response);
    else response.writeHead(route === undefined ? 404 : 200).end(route);
  }

  async function fetchFromLoopback(url, options) {
    const loopbackUrl = `http://127.0.0.1:${server.address().port}${new URL(url).pathname}`;
    const response = await realFetch(loopbackUrl, { ...options, redirect: "manual" });
    if (response.headers.has("location")) return fetchFromLoopback(response.headers.get("location"), options);
    return Object.defineProperty(response, "url", { value: url });
  }

  beforeEach(async () => {
    Object.assign(host, { routes: {}, requestedPaths: [] });
    server = createServer(handleRequest).listen(0, "127.0.0.1");
    await once(server, "listening");
    globalThis.fetch = fetchFromLoopback;
  });

  afterEach(() => {
    globalThis.fetch = realFetch;
    server.close().closeAllConnections();
  });

  return host;
}
