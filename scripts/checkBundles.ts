import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { runScript } from "./support/runScript";

const OUTPUT_DIRECTORY = "build/bundles";
const PLATFORMS = ["android", "ios", "web"];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\//;

/** Returns the paths, relative to the project root, of the modules and assets in a platform's bundle. */
function listBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName): string[] => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources);
}

// Exports the production entry for every platform and fails if a bundle holds development code.
runScript(async () => {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOption = process.platform === "linux" && process.arch !== "x64" ? "--no-bytecode" : "";
  execSync(`npx expo export --platform all --source-maps ${bytecodeOption} --output-dir ${OUTPUT_DIRECTORY}`, {
    stdio: ["ignore", "ignore", "inherit"],
  });

  for (const platform of PLATFORMS) {
    const sources = listBundleSources(platform);
    if (!sources.includes("/App.tsx"))
      throw new Error(`The ${platform} source map does not list /App.tsx, so its paths cannot be checked.`);
    const leakedSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (leakedSources.length > 0) throw new Error(`The ${platform} bundle includes ${leakedSources.join(", ")}.`);
    console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
  }
});
