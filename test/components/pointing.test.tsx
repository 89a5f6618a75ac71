import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { loadCatalog } from "@/core/catalog/loadCatalog";

import { createFakeMotionSource, createScriptedMotionSource } from "../../dev/fakes/motion";
import { fileAssetReader } from "../../scripts/support/fileAssetReader";
import { renderApp } from "../support/renderApp";

const LONDON = { latDeg: 51.5074, lonDeg: -0.1278, elevationM: 25 };
const LONDON_DECLINATION_DEG = 1.2;
/** Every frame draws the whole sky, so a low frame rate keeps these tests quick. */
const FRAME_INTERVAL_MS = 400;
let catalog;

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

/** Returns a fake phone whose azimuth and altitude read high by the given errors. */
function createFakePhone({ azErrorDeg = -LONDON_DECLINATION_DEG, altErrorDeg = 0 } = {}) {
  let orientation = { azDeg: 0, altDeg: 10, rollDeg: 0 };
  return {
    motion: createScriptedMotionSource(() => orientation),
    async aimAtObject(name, { rightDeg = 0, upDeg = 0 } = {}) {
      // The app's own reads can complete during this one.
      const { target } = await act(() => catalog.loadObject(name));
      const { azDeg, altDeg } = observeTarget(target, createSky(LONDON, Date.now()));
      orientation = { azDeg: azDeg + rightDeg + azErrorDeg, altDeg: altDeg + upDeg + altErrorDeg, rollDeg: 0 };
      await advanceTime(3000);
    },
  };
}

async function startPointing(motion, link = "sky") {
  const services = await renderApp({ link, motion });
  await pressButton("Point-to-sky");
  return services;
}

async function startPushTo() {
  await pressButton("Telescope tools");
  await pressButton(/Push-to/);
}

beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
});
beforeEach(() => {
  const doNotFake = ["setImmediate", "nextTick", "requestAnimationFrame", "cancelAnimationFrame"];
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 15, 23), doNotFake });
  globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);
});
afterEach(() => jest.useRealTimers());

test("sensors that stay silent for 3 s turn Point-to-sky off", async () => {
  await startPointing(createFakeMotionSource("silent"));
  await advanceTime(3000);
  expect(screen.getByText("Motion sensors unavailable")).toBeOnTheScreen();
  expect(screen.getByLabelText("Point-to-sky")).not.toBeSelected();
});

test("an uncalibrated compass raises the figure-eight hint", async () => {
  await startPointing(createScriptedMotionSource(() => ({ azDeg: 0, altDeg: 30, rollDeg: 0 }), [0, 0, 0]));
  await advanceTime(2100);
  expect(screen.getByText(/figure eight/)).toBeOnTheScreen();
});

test("the sensors stop while another screen is showing", async () => {
  const unsubscribe = jest.fn();
  await startPointing({ isContinuous: true, subscribe: () => unsubscribe });
  await pressButton("Tours");
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test("arriving at the selected object is felt once and heard", async () => {
  const { motion, aimAtObject } = createFakePhone();
  const { haptics } = await startPointing(motion, "sky?fov=40&select=Jupiter");
  await screen.findByText(/to go/);
  await aimAtObject("Jupiter");
  await advanceTime(1000);
  expect(haptics.playEffect.mock.calls.filter(([effect]) => effect === "success")).toHaveLength(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Jupiter, Planet in Leo");
});

test("Align asks to return to the present sky first", async () => {
  await startPointing(createFakePhone().motion, "sky?time=2030-06-01T00:00:00Z");
  await pressButton("Align");
  expect(screen.queryByText("Confirm")).toBeNull();
  await pressButton("Show here and now");
  expect(await screen.findByText("Confirm")).toBeOnTheScreen();
});

/** Aligns a skewed phone on two stars, with M42 selected. Returns the function that aims it. */
async function startAlignedPushTo() {
  const { motion, aimAtObject } = createFakePhone({ azErrorDeg: 25, altErrorDeg: -70 });
  await renderApp({ link: "sky?fov=40&select=M42", motion });
  await startPushTo();
  for (const step of [1, 2]) {
    await screen.findByText(`Push-to · star ${step} of 2`);
    const instruction = await screen.findByText(/in the eyepiece/);
    await aimAtObject(instruction.props.children.match(/centre (.+) \(/i)[1]);
    await pressButton("It’s centred");
  }
  return aimAtObject;
}

test("Push-to aligns a skewed phone on two stars and gives the way to the target", async () => {
  const aimAtObject = await startAlignedPushTo();
  await aimAtObject("M42", { rightDeg: 20, upDeg: -12 });
  expect(screen.getByLabelText("Left 20°")).toBeOnTheScreen();
  expect(screen.getByLabelText("Up 12°")).toBeOnTheScreen();
});

test("a target from Search leaves the field of Push-to as it is", async () => {
  await startAlignedPushTo();
  await pressButton("Search");
  fireEvent.changeText(await screen.findByLabelText("Search the sky"), "M57");
  fireEvent.press(await screen.findByText("Ring Nebula"));
  await advanceTime(3000);
  expect(screen.getByTestId("bearing")).toHaveTextContent(/Field 40.0°/);
});

test("turning Point-to-sky on closes Push-to", async () => {
  await renderApp({ motion: createFakePhone().motion });
  await startPushTo();
  await screen.findByText(/^Push-to/);
  await pressButton("Point-to-sky");
  expect(screen.queryByText(/^Push-to/)).toBeNull();
});
