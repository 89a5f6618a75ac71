import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { encodeRecord } from "@/core/records/recordDefinition";

import { createFakeStorage } from "../support/fakes/storage";
import { renderApp } from "../support/renderApp";
import { DOBSONIAN, EYEPIECE_25 } from "../unit/telescope/telescopeTestSupport";

const MOONLESS_EVENING = "lat=51.5074&lon=-0.1278&time=2027-01-05T20:00:00Z";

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
  const storage = createFakeStorage({ "alidade.equipment": encodeRecord([DOBSONIAN, EYEPIECE_25]) });
  await renderApp({ link: `sky?${MOONLESS_EVENING}&fov=2`, storage });
  fireEvent.press(await screen.findByLabelText("Telescope tools"));
  fireEvent.press(await screen.findByLabelText("Eyepiece view"));
  await screen.findByText("Upside down · 25 mm");
  const [, handleBack] = addBackListener.mock.lastCall;
  act(() => void handleBack());
  expect(screen.queryByText("Upside down · 25 mm")).toBeNull();
});

test("Object Detail starts a star hop", async () => {
  await renderApp({ link: `object/M31?${MOONLESS_EVENING}` });
  fireEvent.press(await screen.findByLabelText("Star hop to it"));
  expect(await screen.findByText(/^Find Mirach in Andromeda by eye/)).toBeTruthy();
});
