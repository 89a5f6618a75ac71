import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./scripts/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  globalSetup: "./test/support/browser/serveExports.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    // Unlike that of any location in the tests, so that using the device's zone by mistake shows.
    timezoneId: "Pacific/Marquesas",
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
  },
});
