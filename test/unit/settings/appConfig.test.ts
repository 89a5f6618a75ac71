import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import sharp from "sharp";

import { LAUNCH_MARK_SIZE } from "@/theme/markGeometry";

import { expo as appConfig } from "../../../app.json";
import { countNonRedPixels } from "../../support/nightPixels";

function getPluginOptions(name) {
  return appConfig.plugins.find((plugin) => plugin[0] === name)[1];
}

describe("the native configuration after every config plugin has run", () => {
  let nativeConfig;

  beforeAll(() => {
    const cliArguments = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
    nativeConfig = JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: "utf8" }))._internal.modResults;
  });

  test("Android declares only the permissions in use", () => {
    const permissions = nativeConfig.android.manifest.manifest["uses-permission"]
      .filter((element) => element.$["tools:node"] !== "remove")
      .map((element) => element.$["android:name"].replace("android.permission.", ""));
    expect(permissions.sort()).toEqual(["ACCESS_COARSE_LOCATION", "HIGH_SAMPLING_RATE_SENSORS", "INTERNET", "VIBRATE"]);
  });

  test("Android requires API 29, the first with blend modes", () => {
    expect(nativeConfig.android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: "android.minSdkVersion", value: "29" }),
    );
  });

  test("Android leaves the stored positions out of cloud backups", () => {
    expect(nativeConfig.android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("a right-to-left system language does not mirror the layout, in which the sky is placed from the left", () => {
    const androidString = nativeConfig.android.strings.resources.string.find(
      (element) => element.$.name === "ExpoLocalization_supportsRTL",
    );
    expect(androidString._).toBe("false");
    expect(nativeConfig.ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test("iOS has the app's own purpose string for each permission in use, and no other", () => {
    const purposeStrings = Object.entries(nativeConfig.ios.infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );
    expect(Object.fromEntries(purposeStrings)).toEqual({
      NSCalendarsUsageDescription: expect.stringMatching(/^Alidade/),
      // The development client adds this one, with a build phase that strips it from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Alidade/),
      NSMotionUsageDescription: expect.stringMatching(/^Alidade/),
    });
  });
});

test("the privacy manifest declares no tracking and no collected data", () => {
  expect(appConfig.ios.privacyManifests).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
});

test("the store icon is an opaque 1024-pixel square", async () => {
  expect(await sharp(appConfig.icon).metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test("the native splash screen is red on black", async () => {
  const { backgroundColor, image } = getPluginOptions("expo-splash-screen");
  expect(backgroundColor).toBe("#000000");
  expect(await countNonRedPixels(image)).toBe(0);
});

test("the native splash screen and the launch screen draw the mark at one size", () => {
  expect(getPluginOptions("expo-splash-screen").imageWidth).toBe(LAUNCH_MARK_SIZE);
});

test("both entry points have the same HTML template", () => {
  expect(readFileSync("dev/public/index.html", "utf8")).toBe(readFileSync("public/index.html", "utf8"));
});
