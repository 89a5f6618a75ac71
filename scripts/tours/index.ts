import { execSync } from "node:child_process";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { chromium } from "@playwright/test";

import { loadCatalog } from "@/core/catalog/loadCatalog";
import { loadWalk, type LoadedWalk } from "@/core/walks/loadWalk";
import { getWalk, WALKS } from "@/core/walks/walks";

import { getLaunchOptions } from "../support/chromium";
import { fileAssetReader } from "../support/fileAssetReader";
import { runScript } from "../support/runScript";
import { serveDirectory, type StaticServer } from "../support/staticServer";
import { assertFfmpegIsInstalled } from "./encodeVideo";
import type { RenderContext } from "./openWalk";
import { renderTour } from "./renderTour";
import { renderWalkThumbnail } from "./renderWalkThumbnail";

const OPTIONS = {
  walks: { type: "string" },
  output: { type: "string" },
  url: { type: "string" },
  thumbnails: { type: "boolean" },
} as const;

/** Exports and serves the production web build, unless `url` already serves it. */
async function serveApp(url: string | undefined): Promise<StaticServer> {
  if (url) return { url: new URL(url).origin, stopServer() {} };
  execSync("npm run build:web", { stdio: "inherit" });
  return serveDirectory("dist");
}

async function renderTours(context: RenderContext, walks: LoadedWalk[], outputDirectory: string): Promise<void> {
  const entries = [];
  for (const [index, walk] of walks.entries()) {
    console.log(`Tour ${index + 1} of ${walks.length}: ${walk.title}`);
    entries.push(await renderTour(context, walk, outputDirectory));
  }
  await writeFile(path.join(outputDirectory, "manifest.json"), `${JSON.stringify(entries, null, 2)}\n`);
}

async function renderThumbnails(context: RenderContext, walks: LoadedWalk[], outputDirectory: string): Promise<void> {
  for (const [index, walk] of walks.entries()) {
    console.log(`Thumbnail ${index + 1} of ${walks.length}: ${walk.title}`);
    await renderWalkThumbnail(context, walk, outputDirectory);
  }
}

runScript(async () => {
  const options = parseArgs({ options: OPTIONS }).values;
  const selectedWalks = options.walks?.split(",").map((walkId) => getWalk(walkId.trim())) ?? WALKS;
  const outputDirectory = options.output ?? (options.thumbnails ? "assets/walks" : "build/tours");
  const renderWalks = options.thumbnails ? renderThumbnails : renderTours;
  const launchOptions = getLaunchOptions();
  if (!options.thumbnails) await assertFfmpegIsInstalled();

  const catalog = await loadCatalog(fileAssetReader);
  const walks = await Promise.all(selectedWalks.map((walk) => loadWalk(catalog, walk)));
  await mkdir(outputDirectory, { recursive: true });

  const browser = await chromium.launch(launchOptions);
  let server: StaticServer | undefined;
  try {
    server = await serveApp(options.url);
    await renderWalks({ browser, appUrl: server.url }, walks, outputDirectory);
  } finally {
    server?.stopServer();
    await browser.close();
  }
  console.log(`Wrote ${outputDirectory}`);
});
