import { execSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runScript } from "./support/runScript";

/** The part of the export's metadata.json that lists the files of each phone platform. */
interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const OUTPUT_DIRECTORY = "build/bundles";
const PHONE_PLATFORMS = ["android", "ios"];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\//;
const ASSET_SOURCE_PATTERN = /^\/assets\/.+\.(?!ts$|json$)\w+$/;
const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLED_MB = 50;

/** Returns the paths, relative to the project root, of the modules and assets in a platform's bundle. */
function listBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName): string[] => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources);
  if (!sources.includes("/App.tsx"))
    throw new Error(`The ${platform} source map does not list /App.tsx, so its paths cannot be checked.`);
  return sources;
}

function checkDevelopmentSources(platform: string): void {
  const sources = listBundleSources(platform);
  const leakedSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (leakedSources.length > 0) throw new Error(`The ${platform} bundle includes ${leakedSources.join(", ")}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
}

/** An Android build names a resource by its path without case, punctuation or extension, and overwrites duplicates. */
function checkAndroidResourceNames(): void {
  const sourcesByName = new Map<string, string>();
  for (const source of listBundleSources("android").filter((candidate) => ASSET_SOURCE_PATTERN.test(candidate))) {
    const { dir, name } = path.posix.parse(source);
    const resourceName = `${dir}/${name}`.toLowerCase().replaceAll("/", "_").replace(/\W/g, "");
    const otherSource = sourcesByName.get(resourceName);
    if (otherSource) throw new Error(`${source} and ${otherSource} have the same Android resource name.`);
    sourcesByName.set(resourceName, source);
  }
  console.log(`android: ${sourcesByName.size} assets with distinct resource names`);
}

function checkBundledSize(platform: string): void {
  const metadata: ExportMetadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const getSizeMb = (filePath: string): number => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size / BYTES_PER_MB;
  const codeMb = getSizeMb(bundle);
  const totalMb = assets.reduce((sumMb, asset) => sumMb + getSizeMb(asset.path), codeMb);
  const summary = `${platform}: ${totalMb.toFixed(1)} MB bundled, of which ${codeMb.toFixed(1)} MB is code`;
  if (totalMb > MAX_BUNDLED_MB) throw new Error(`${summary}. The limit is ${MAX_BUNDLED_MB} MB.`);
  console.log(summary);
}

// Exports the production entry for every platform and checks what each bundle holds.
runScript(async () => {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOption = process.platform === "linux" && process.arch !== "x64" ? "--no-bytecode" : "";
  execSync(`npx expo export --platform all --source-maps ${bytecodeOption} --output-dir ${OUTPUT_DIRECTORY}`, {
    stdio: ["ignore", "ignore", "inherit"],
  });

  [...PHONE_PLATFORMS, "web"].forEach(checkDevelopmentSources);
  checkAndroidResourceNames();
  PHONE_PLATFORMS.forEach(checkBundledSize);
});
