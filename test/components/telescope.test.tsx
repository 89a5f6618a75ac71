import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { encodeRecord } from "@/core/records/recordDefinition";

import { createFakeStorage } from "../support/fakes/storage";
import { renderApp } from "../support/renderApp";
import { DOBSONIAN, EYEPIECE_25 } from "../unit/telescope/telescopeTestSupport";

const MOONLESS_EVENING = "lat=51.5074&lon=-0.1278&time=2027-01-05T20:00:00Z";

function createEquipmentStorage() {
  return createFakeStorage({ "alidade.equipment": encodeRecord([DOBSONIAN, EYEPIECE_25]) });
}

async function pressButtons(...labels) {
  for (const label of labels) {
    const button = await screen.findByLabelText(label);
    await act(async () => fireEvent.press(button));
  }
}

test("a telescope typed in inches and as a focal ratio is stored in millimetres", async () => {
  const { storage } = await renderApp({ link: `equipment?${MOONLESS_EVENING}` });
  fireEvent.press(await screen.findByLabelText("Add telescope"));
  fireEvent.changeText(await screen.findByLabelText("Aperture"), "8in");
  fireEvent.changeText(screen.getByLabelText("Focal length"), "f/6");
  fireEvent.press(screen.getByLabelText("Save"));
  await waitFor(async () => {
    const { data } = JSON.parse(await storage.getItem("alidade.equipment"));
    expect(data).toMatchObject([{ apertureMm: 203.2, focalLengthMm: 1219.2 }]);
  });
});

test("Back closes the eyepiece view", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  await renderApp({ link: `sky?${MOONLESS_EVENING}&fov=2`, storage: createEquipmentStorage() });
  fireEvent.press(await screen.findByLabelText("Telescope tools"));
  fireEvent.press(await screen.findByLabelText("Eyepiece view"));
  await screen.findByText("Upside down · 25 mm");
  const [, handleBack] = addBackListener.mock.lastCall;
  act(() => void handleBack());
  expect(screen.queryByText("Upside down · 25 mm")).toBeNull();
});

test("Object Detail starts a star hop", async () => {
  await renderApp({ link: `object/M31?${MOONLESS_EVENING}` });
  await pressButtons("Star hop to it");
  expect(await screen.findByText(/^Find Mirach in Andromeda by eye/)).toBeTruthy();
});

test("the eyepiece view says when its object is below the horizon", async () => {
  await renderApp({ link: `sky?${MOONLESS_EVENING}&select=M5`, storage: createEquipmentStorage() });
  await screen.findByTestId("selection");
  await pressButtons("Telescope tools", "Eyepiece view");
  expect(await screen.findByText(/^Below.*horizon/)).toBeOnTheScreen();
});

test("closing Measure selects the object that it started from", async () => {
  await renderApp({ link: `sky?${MOONLESS_EVENING}&fov=2&select=Castor` });
  await screen.findByTestId("selection");
  await pressButtons("Telescope tools", "Measure", "Close");
  expect(await screen.findByTestId("selection")).toHaveTextContent(/Castor/);
});

test("a star hop that starts while Measure is open keeps its target", async () => {
  await renderApp({ link: `sky?${MOONLESS_EVENING}&fov=2` });
  await pressButtons("Telescope tools", "Measure", "Tonight", "Observing log");
  fireEvent.press(await screen.findByText("Messier"));
  fireEvent.press(await screen.findByText("Crab Nebula"));
  await pressButtons("Star hop to it");
  expect(await screen.findByText(/^Star hop · step 1/)).toBeOnTheScreen();
});

test("a link ends a star hop and selects its own object", async () => {
  const listeners = [];
  const links = {
    getInitialUrl: () => `alidade://object/M31?${MOONLESS_EVENING}`,
    subscribe(listener) {
      listeners.push(listener);
      return () => {};
    },
  };
  await renderApp({ links });
  await pressButtons("Star hop to it");
  await screen.findByText(/^Find Mirach/);
  await act(async () => listeners.forEach((listener) => listener("alidade://sky?select=Castor")));
  await waitFor(() => expect(screen.getByTestId("selection")).toHaveTextContent(/Castor/));
});
