import { defineConfig } from "@playwright/test";

import { findChromiumPath } from "./scripts/support/chromium";

const DISABLED_FEATURES = [
  // Chromium starts these renderers for every context, and together they cost as much CPU as launching the app.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "SpareRendererForSitePerProcess",
  // The switch replaces Playwright's own. These are its entries that stop background requests and navigation races.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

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
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ["--disable-gpu", `--disable-features=${DISABLED_FEATURES.join()}`],
    },
  },
});
