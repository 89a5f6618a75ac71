import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { renderApp } from "../support/renderApp";

const backListeners = new Set();

beforeAll(() => {
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/** Android calls the newest listener first, and stops at one that returns true. */
function pressBackKey() {
  return act(async () => [...backListeners].reverse().some((listener) => listener()));
}

function swipeFromLeftEdge() {
  return act(async () => fireGestureHandler(getByGestureTestId("back-swipe"), [{ translationX: 120 }]));
}

function performVoiceOverEscape() {
  return act(async () => fireEvent(screen.getByLabelText("Close"), "accessibilityEscape"));
}

test("the platform's back action leaves a page that a link opened for the sky", async () => {
  await renderApp({ link: "locations" });
  await Platform.select({ ios: swipeFromLeftEdge, android: pressBackKey })();
  expect(await screen.findByTestId("place")).toBeOnTheScreen();
});

test("the platform's back action closes a sheet and keeps its page", async () => {
  await renderApp({ link: "locations" });
  fireEvent.press(screen.getByLabelText("Sky conditions"));
  await Platform.select({ ios: performVoiceOverEscape, android: pressBackKey })();
  expect(screen.queryByText("Light pollution")).toBeNull();
  expect(screen.getByText("Saved places")).toBeOnTheScreen();
});
