import { act, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createFakeStorage } from "../support/fakes/storage";
import { renderApp } from "../support/renderApp";

// Sirius is at azimuth 149.3°, altitude 16.6°.
const SIRIUS_LINK = "sky?lat=51.5074&lon=-0.1278&time=2027-01-15T21:00:00Z&az=149.3&alt=16.6&fov=60";

async function renderSky() {
  const services = await renderApp({ link: SIRIUS_LINK });
  await screen.findByText(/Az 149.3°/);
  return services;
}

test("the native splash screen stays until the stored settings have been read", async () => {
  const events = [];
  const storage = createFakeStorage();
  storage.getItem.mockImplementation(async (key) => {
    await new Promise((resolve) => setTimeout(resolve));
    if (key === "alidade.displaySettings") events.push("settingsRead");
    return null;
  });
  await renderApp({ storage, hideSplashScreen: () => events.push("splashHidden") });
  expect(events).toEqual(["settingsRead", "splashHidden"]);
});

test("a link opens the sky with its stars named", async () => {
  await renderSky();
  expect(screen.getByText("Sirius", { includeHiddenElements: true })).toBeTruthy();
});

test("a link opened while another screen is showing returns to the sky with its view", async () => {
  const listeners = new Set();
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  await renderApp({ links: { getInitialUrl: () => "alidade://locations", subscribe } });
  act(() => listeners.forEach((listener) => listener(`alidade://${SIRIUS_LINK}`)));
  expect(await screen.findByText(/Az 149.3°/)).toBeOnTheScreen();
});

test("the development client's launch URL opens the default sky", async () => {
  await renderApp({ link: "expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081" });
  expect(await screen.findByTestId("clock")).toHaveTextContent(/Live/);
});

test("a pinch to twice the size about halves the field", async () => {
  await renderSky();
  const pinch = { focalX: 200, focalY: 400, numberOfPointers: 2 };
  act(() =>
    fireGestureHandler(getByGestureTestId("sky-pinch"), [
      { ...pinch, scale: 1 },
      { ...pinch, scale: 2 },
    ]),
  );
  expect(await screen.findByText(/Field 30.5°/)).toBeTruthy();
});

test("the view is saved when a drag ends", async () => {
  const { storage } = await renderSky();
  const events = [0, 100].map((translationX) => ({
    x: 200 + translationX,
    y: 400,
    translationX,
    translationY: 0,
    velocityX: 0,
    velocityY: 0,
  }));
  act(() => fireGestureHandler(getByGestureTestId("sky-pan"), events));
  await waitFor(() => expect(JSON.parse(storage.entries.get("alidade.session")).data.viewAzDeg).toBeLessThan(146));
});

test("a tap selects the star under it", async () => {
  await renderSky();
  const { width, height } = Dimensions.get("window");
  act(() => fireGestureHandler(getByGestureTestId("sky-tap"), [{ state: State.ACTIVE, x: width / 2, y: height / 2 }]));
  expect(await screen.findByTestId("selection")).toHaveTextContent(/Sirius/);
});
