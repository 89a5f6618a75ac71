import {
  expect,
  getButton,
  openApp,
  openDevApp,
  readBearing,
  test,
  waitForStableBearing,
} from "../support/browser/fixtures";

const SEATTLE_DECLINATION_DEG = 14.8;
const SEATTLE_NIGHT = "2027-01-16T07:00:00Z";
const SEATTLE_NOON = "2027-01-15T20:00:00Z";

test.use({
  geolocation: { latitude: 47.61, longitude: -122.33 },
  permissions: ["geolocation", "accelerometer", "gyroscope", "magnetometer"],
});

/** Overrides Chromium's orientation sensor. Returns a function that aims the back of the phone, from true north. */
async function overrideOrientationSensor(page) {
  const type = "absolute-orientation";
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSensorOverrideEnabled", { enabled: true, type });
  return ({ azDeg, altDeg }) => {
    // From flat: a turn about the vertical, then a tilt about the phone's x axis.
    const halfTurnRad = ((SEATTLE_DECLINATION_DEG - azDeg) * Math.PI) / 360;
    const halfTiltRad = ((90 + altDeg) * Math.PI) / 360;
    const quaternion = {
      w: Math.cos(halfTurnRad) * Math.cos(halfTiltRad),
      x: Math.cos(halfTurnRad) * Math.sin(halfTiltRad),
      y: Math.sin(halfTurnRad) * Math.sin(halfTiltRad),
      z: Math.sin(halfTurnRad) * Math.cos(halfTiltRad),
    };
    return session.send("Emulation.setSensorOverrideReadings", { type, reading: { quaternion } });
  };
}

/** Opens the production build on Seattle's live sky with `objectName` selected, and turns Point-to-sky on. */
async function startPointing(page, objectName, isoTime = SEATTLE_NIGHT) {
  const aimPhone = await overrideOrientationSensor(page);
  await page.clock.setFixedTime(isoTime);
  await openApp(page, `/sky?fov=100&select=${objectName}`);
  await expect(page.getByTestId("selection")).toBeVisible();
  await expect(page.getByTestId("place")).toContainText("Seattle");
  const target = await waitForStableBearing(page);
  await aimPhone({ azDeg: target.azDeg, altDeg: target.altDeg + 30 });
  await getButton(page, "Point-to-sky").click();
  return { aimPhone, target };
}

async function expectBearing(page, { azDeg, altDeg }) {
  const expected = { azDeg: expect.closeTo(azDeg, 0), altDeg: expect.closeTo(altDeg, 0) };
  await expect.poll(() => readBearing(page)).toMatchObject(expected);
}

async function expectUnavailable(page) {
  await expect(page.getByText("Motion sensors unavailable")).toBeVisible();
  await expect(getButton(page, "Point-to-sky")).toHaveAttribute("aria-pressed", "false");
}

test("Acceptance check 4: tilting to the zenith brings the view to about 90° within 1 s", async ({ page }) => {
  await page.clock.install({ time: SEATTLE_NOON });
  await openDevApp(page, "/?motion=zenith");
  await expect(page.getByTestId("bearing")).toBeVisible();
  await page.clock.pauseAt(SEATTLE_NIGHT);
  await getButton(page, "Point-to-sky").click();
  await page.clock.runFor(500);
  await expect(page.getByTestId("bearing")).toContainText("Alt 0.0°");

  await page.clock.runFor(1000);
  await expect.poll(async () => (await readBearing(page)).altDeg).toBeGreaterThan(88);
});

test("Acceptance check 5: without a magnetometer, Point-to-sky says so and turns off", async ({ page }) => {
  await openDevApp(page, "/?motion=no-magnetometer");
  await getButton(page, "Point-to-sky").click();
  await expectUnavailable(page);
});

test("a browser without sensors reports them unavailable", async ({ page }) => {
  await openApp(page);
  await getButton(page, "Point-to-sky").click();
  await expectUnavailable(page);
});

test("the view follows the browser's sensor, from true north and up to the zenith", async ({ page }) => {
  const { aimPhone } = await startPointing(page, "Jupiter");
  await aimPhone({ azDeg: 5, altDeg: 20 });
  await expectBearing(page, { azDeg: 5, altDeg: 20 });

  await aimPhone({ azDeg: 5, altDeg: 90 });
  await expect.poll(async () => (await readBearing(page)).altDeg).toBeGreaterThan(89.5);
});

test("the guide counts down to the selected object", async ({ page }) => {
  const { aimPhone, target } = await startPointing(page, "Jupiter");
  await expect(page.getByTestId("guide")).toContainText("30° to go · down");

  await aimPhone(target);
  await expect(page.getByTestId("guide")).toContainText("On target: Jupiter");
});

test("a degree off Jupiter, the reticle names it and a tap selects it", async ({ page }) => {
  const { aimPhone, target } = await startPointing(page, "Jupiter");
  await page.getByTestId("reticle").click();
  await expect(page.getByTestId("selection")).not.toContainText("Jupiter");

  await aimPhone({ ...target, altDeg: target.altDeg + 1 });
  await getButton(page, "Pointing at Jupiter, Planet in Leo").click();
  await expect(page.getByTestId("selection")).toContainText("Jupiter");
});

test("Align removes a 25° compass error until it is cleared", async ({ page }) => {
  const { aimPhone, target } = await startPointing(page, "Jupiter");
  const biasedAim = { ...target, azDeg: target.azDeg + 25 };
  await aimPhone(biasedAim);
  await expectBearing(page, biasedAim);
  await waitForStableBearing(page);

  await getButton(page, "Align").click();
  await getButton(page, "Confirm").click();
  await expectBearing(page, target);

  await getButton(page, "Aligned").click();
  await getButton(page, "Clear").click();
  await expectBearing(page, biasedAim);
});

test("a guide to the Sun comes with a warning", async ({ page }) => {
  await startPointing(page, "Sun", SEATTLE_NOON);
  await expect(page.getByText("Never look at the Sun")).toBeVisible();
});

test("starting from a close-up widens the field to one that a hand can hold", async ({ page }) => {
  await openDevApp(page, "/sky?select=Saturn&fov=0.24");
  await expect(page.getByTestId("selection")).toBeVisible();
  await getButton(page, "Point-to-sky").click();
  await expect.poll(() => readBearing(page)).toMatchObject({ fovDeg: 40 });
});
