import { isHttpsUrl } from "@/core/tours/parseManifest";

const TIMEOUT_MS = 10_000;
const MAX_TEXT_BYTES = 1_000_000;

interface TextResponse {
  text: string;
  /** The URL after any redirects. */
  url: string;
}

function assertHttps(url: string): void {
  if (!isHttpsUrl(url)) throw new Error(`URL "${url}" does not use HTTPS.`);
}

/** Reads in chunks, so that an oversized body is refused before it is all in memory. */
async function readLimitedText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = "";
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_TEXT_BYTES) throw new Error(`The response body exceeds ${MAX_TEXT_BYTES} bytes.`);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

async function requestText(url: string, signal: AbortSignal): Promise<TextResponse> {
  assertHttps(url);
  const response = await fetch(url, { signal, credentials: "omit" });
  assertHttps(response.url);
  if (!response.ok || !response.body) throw new Error(`GET ${url} returned status ${response.status}.`);
  return { text: await readLimitedText(response.body), url: response.url };
}

/** GETs `url` over HTTPS. One timeout covers the request and the body. */
export async function fetchText(url: string): Promise<TextResponse> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error(`GET ${url} timed out after ${TIMEOUT_MS} ms.`)), TIMEOUT_MS);
  });
  try {
    return await Promise.race([requestText(url, controller.signal), timeout]);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
