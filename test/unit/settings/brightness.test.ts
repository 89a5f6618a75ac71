/** Loads the device adapter over a fake of expo-brightness, on a device whose system brightness is `systemLevel`. */
function loadBrightness(platform, systemLevel) {
  const display = { level: systemLevel };
  const nativeModule = {
    getBrightnessAsync: jest.fn(async () => display.level),
    setBrightnessAsync: jest.fn(async (level) => void (display.level = level)),
    restoreSystemBrightnessAsync: jest.fn(async () => {
      if (platform === "android") display.level = systemLevel;
    }),
  };
  jest.resetModules();
  jest.doMock("react-native", () => ({ Platform: { OS: platform } }));
  jest.doMock("expo-brightness", () => nativeModule);
  return { brightness: jest.requireActual("@/services/device/brightness").brightness, display, nativeModule };
}

describe.each([
  ["ios", 0],
  ["android", 0.01],
])("on %s", (platform, minLevel) => {
  test("dimming sets the minimum level", async () => {
    const { brightness, display } = loadBrightness(platform, 0.6);
    await brightness.dimScreen();
    expect(display.level).toBe(minLevel);
  });

  test("dimming never raises the level", async () => {
    const { brightness, display } = loadBrightness(platform, 0.004);
    await brightness.dimScreen();
    expect(display.level).toBeLessThanOrEqual(0.004);
  });

  test("overlapping calls end at the original level", async () => {
    const { brightness, display } = loadBrightness(platform, 0.6);
    const { dimScreen, restoreScreen } = brightness;
    await Promise.all([dimScreen(), restoreScreen(), dimScreen(), dimScreen(), restoreScreen()]);
    expect(display.level).toBe(0.6);
  });

  test("a refusal resolves and leaves the level unchanged", async () => {
    const { brightness, display, nativeModule } = loadBrightness(platform, 0.6);
    nativeModule.setBrightnessAsync.mockRejectedValue(new Error("Refused"));
    await brightness.dimScreen();
    expect(display.level).toBe(0.6);
  });
});

test("iOS restores a level that was changed between two dimmings", async () => {
  const { brightness, display } = loadBrightness("ios", 0.6);
  await brightness.dimScreen();
  await brightness.restoreScreen();
  display.level = 0.3;
  await brightness.dimScreen();
  await brightness.restoreScreen();
  expect(display.level).toBe(0.3);
});

test("Android returns the window to the system's brightness without writing a level", async () => {
  const { brightness, nativeModule } = loadBrightness("android", 0.6);
  await brightness.dimScreen();
  await brightness.restoreScreen();
  expect(nativeModule.setBrightnessAsync.mock.calls).toEqual([[0.01]]);
});
