import { spawn } from "node:child_process";

import { test as baseTest, expect, getButton } from "../support/browser/fixtures";

const PORT = 18081;
const FIRST_BUNDLE_TIMEOUT_MS = 300_000;

const test = baseTest.extend({
  async devServerUrl({ request }, runTest) {
    const server = spawn("npm", ["run", "dev", "--", "--localhost", "--port", `${PORT}`], {
      env: { ...process.env, BROWSER: "none", CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: "ignore",
      detached: true,
    });
    const url = `http://localhost:${PORT}`;
    try {
      await expect(() => request.get(`${url}/status`)).toPass({ timeout: 60_000 });
      await runTest(url);
    } finally {
      // A negative pid signals the whole process group.
      process.kill(-server.pid);
    }
  },
});

test("npm run dev serves the screens that an export splits into a second script", async ({ page, devServerUrl }) => {
  test.setTimeout(FIRST_BUNDLE_TIMEOUT_MS);
  await page.goto(devServerUrl);
  await getButton(page, "Tours").click();
  await expect(page.getByTestId("tour")).toHaveCount(3);
});
