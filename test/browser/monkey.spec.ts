import { appendFileSync } from "node:fs";

import { expect, LONDON_EVENING, test } from "../support/browser/fixtures";
import { createActions } from "../support/browser/monkey/actions";
import { createInvariantChecker } from "../support/browser/monkey/invariants";
import { generateSteps } from "../support/browser/monkey/steps";
import { BACKUP_PATH, seedRecords, USER_RECORDS } from "../support/browser/storedRecords";

const SEEDS = (process.env.MONKEY_SEEDS ?? "3").split(",").map(Number);
const STEP_COUNT = Number(process.env.MONKEY_STEPS ?? 200);
const TIMEOUT_PER_STEP_MS = 2000;

for (const seed of SEEDS) {
  test(`${STEP_COUNT} random steps from seed ${seed} break nothing`, async ({ page, pageErrors }, testInfo) => {
    test.setTimeout(testInfo.timeout + STEP_COUNT * TIMEOUT_PER_STEP_MS);
    await seedRecords(page, USER_RECORDS);
    // The next step can close the chooser first.
    page.on("filechooser", (chooser) => chooser.setFiles(BACKUP_PATH).catch(() => {}));
    const findViolations = await createInvariantChecker(page);
    const actions = await createActions(page);
    const logPath = testInfo.outputPath("steps.jsonl");
    const steps = [
      { action: "openLink", link: `/sky?${LONDON_EVENING}` },
      ...generateSteps(seed, STEP_COUNT),
      { action: "returnToSky" },
    ];

    for (const step of steps) {
      const controlName = await actions[step.action](step);
      appendFileSync(logPath, `${JSON.stringify({ controlName, ...step, url: page.url() })}\n`);
      expect([...(await findViolations()), ...pageErrors], `Problems after the last step in ${logPath}`).toEqual([]);
    }
  });
}
