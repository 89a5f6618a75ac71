import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { runScript } from "../support/runScript";
import { SOURCE_ROOTS, writeAsset, type BuildContext, type BuildStep } from "./buildContext";

const USAGE = "Usage: npm run data -- <source directory> [--only <step>] [--licensed-pictures-only]";
const STEP_DIRECTORY = path.join(__dirname, "steps");

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { only: { type: "string", multiple: true }, "licensed-pictures-only": { type: "boolean" } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);

  const allStepNames = readdirSync(STEP_DIRECTORY).map((fileName) => path.parse(fileName).name);
  const stepNames = values.only ?? allStepNames;
  const unknownStepName = stepNames.find((name) => !allStepNames.includes(name));
  if (unknownStepName) throw new Error(`Unknown step "${unknownStepName}". Steps: ${allStepNames.join(", ")}.`);

  const context: BuildContext = {
    licensedPicturesOnly: values["licensed-pictures-only"] ?? false,
    getSourcePath(source, relativePath) {
      const sourcePath = path.resolve(positionals[0], SOURCE_ROOTS[source], relativePath);
      if (!existsSync(sourcePath)) throw new Error(`Source file ${sourcePath} does not exist. See docs/data.md.`);
      return sourcePath;
    },
  };

  for (const stepName of stepNames) {
    console.log(`Building ${stepName}`);
    const step: BuildStep = await import(`./steps/${stepName}.ts`);
    const credits = await step.buildAssets(context);
    writeAsset(`credits/${stepName}.json`, `${JSON.stringify(credits, null, 2)}\n`);
  }
});
