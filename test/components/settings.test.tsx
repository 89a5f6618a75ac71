import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, ScrollView, StatusBar, TextInput } from "react-native";

import { encodeRecord } from "@/core/records/recordDefinition";

import { createFakeStorage } from "../support/fakes/storage";
import { renderApp } from "../support/renderApp";

function renderSettings(settings = {}) {
  const storage = createFakeStorage({ "alidade.displaySettings": encodeRecord(settings) });
  return renderApp({ link: "settings", storage });
}

function readRecord(storage, name) {
  return JSON.parse(storage.entries.get(`alidade.${name}`)).data;
}

function pressControl(label) {
  return act(async () => fireEvent.press(screen.getByLabelText(label)));
}

function pressKeys(...names) {
  for (const name of names) fireEvent.press(within(screen.getByTestId("night-keyboard")).getByLabelText(name));
}

async function focusPresetName() {
  await pressControl("Save as preset");
  const field = screen.getByLabelText("Name");
  fireEvent(field, "focus");
  return field;
}

function setAppState(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === "change");
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = "active";
  AppState.addEventListener.mockClear();
});

describe("night mode", () => {
  test("dims the screen until it is turned off", async () => {
    const { brightness } = await renderSettings({ nightMode: true });
    expect(brightness.isDimmed).toBe(true);
    await act(async () => fireEvent.press(screen.getByRole("switch", { name: "Night mode" })));
    expect(brightness.isDimmed).toBe(false);
  });

  test("restores the brightness while the app is inactive", async () => {
    const { brightness } = await renderSettings({ nightMode: true });
    await setAppState("inactive");
    expect(brightness.isDimmed).toBe(false);
    await setAppState("active");
    expect(brightness.isDimmed).toBe(true);
  });

  test("hides the status bar", async () => {
    await renderSettings({ nightMode: true });
    expect(screen.UNSAFE_getByType(StatusBar).props.hidden).toBe(true);
  });
});

describe("the night keyboard", () => {
  test("is not used outside night mode", async () => {
    await renderSettings();
    await focusPresetName();
    expect(screen.queryByTestId("night-keyboard")).toBeNull();
  });

  test("types and submits a preset name", async () => {
    const { storage } = await renderSettings({ nightMode: true });
    await focusPresetName();
    pressKeys("D", "e", "e", "o", "Backspace", "p", "Done");
    await waitFor(() => expect(readRecord(storage, "presets")).toMatchObject([{ name: "Deep" }]));
  });

  test("types over the selection and leaves the caret after the new text", async () => {
    await renderSettings({ nightMode: true });
    const field = await focusPresetName();
    pressKeys("M", "1", "0", "1");
    fireEvent(field, "selectionChange", { nativeEvent: { selection: { start: 1, end: 3 } } });
    pressKeys("3");
    expect(field.props).toMatchObject({ value: "M31", selection: { start: 2, end: 2 } });
  });

  test("is replaced by the system keyboard on request, until that closes", async () => {
    await renderSettings({ nightMode: true });
    const field = await focusPresetName();
    pressKeys("System keyboard");
    expect(screen.queryByTestId("night-keyboard")).toBeNull();
    expect(field).not.toHaveProp("showSoftInputOnFocus", false);
    await act(async () => DeviceEventEmitter.emit("keyboardDidHide", { endCoordinates: { screenY: 844, height: 0 } }));
    expect(field).toHaveProp("showSoftInputOnFocus", false);
  });
});

test("a field is scrolled back into view when a keyboard shrinks its sheet", async () => {
  await renderSettings();
  await focusPresetName();
  const focusedInput = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300, 200, 46) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce(focusedInput);
  const scrollView = within(screen.getByLabelText("Save preset")).UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 200 } } });
  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 182 });
});

test("a slider stores the step nearest to the native 32-bit value", async () => {
  const { storage } = await renderSettings();
  const [slider] = within(screen.getByLabelText("Limiting magnitude")).UNSAFE_getAllByProps({ tapToSeek: true });
  await act(async () => fireEvent(slider, "valueChange", Math.fround(6.1)));
  expect(readRecord(storage, "displaySettings").limitingMag).toBe(6.1);
});

test("a screen reader adjusts a slider", async () => {
  await renderSettings();
  const slider = screen.getByLabelText("Limiting magnitude");
  await act(async () => fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "increment" } }));
  expect(slider).toHaveAccessibilityValue({ text: "7.0" });
});
