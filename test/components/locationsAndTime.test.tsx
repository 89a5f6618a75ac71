import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createFakeLocationSource } from "../../dev/fakes/location";
import { renderApp } from "../support/renderApp";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const SYDNEY_LINK = "sky?lat=-33.8688&lon=151.2093&time=2030-01-01T12:00Z";

const pressLabel = (label) => fireEvent.press(screen.getByLabelText(label));
const pressText = (text) => fireEvent.press(screen.getByText(text));
const expectText = (testID, text) => waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

async function openTimeControl(isoTime, options) {
  const services = await renderApp({ link: `time?lat=40.71&lon=-74.01&time=${isoTime}`, ...options });
  await expectText("place", /^New York/);
  return services;
}

function querySystemPicker() {
  return Platform.OS === "ios" ? screen.queryByTestId("system-picker") : screen.queryByLabelText("Open the calendar");
}

function pickSystemDate(date) {
  if (Platform.OS === "ios") return fireEvent(querySystemPicker(), "valueChange", {}, date);
  fireEvent.press(querySystemPicker());
  act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
}

describe("locations", () => {
  test("a link's location requests no permission and saves nothing", async () => {
    const location = { ...createFakeLocationSource(), requestPermission: jest.fn() };
    const { storage } = await renderApp({ link: SYDNEY_LINK, location });
    await expectText("place", "Sydney");
    expect(location.requestPermission).not.toHaveBeenCalled();
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  test("a blocked permission offers the system settings", async () => {
    const location = { ...createFakeLocationSource(), getPermission: async () => "blocked" };
    const { openAppSettings } = await renderApp({ link: "locations", location });
    fireEvent.press(await screen.findByLabelText("Open settings"));
    expect(openAppSettings).toHaveBeenCalled();
  });

  test("closing a changed form asks first, and “Keep editing” keeps the text", async () => {
    await renderApp({ link: "locations", location: createFakeLocationSource("denied") });
    pressLabel("Add place");
    fireEvent.changeText(screen.getByLabelText("Name"), "Garden");
    pressLabel("Close");
    pressLabel("Keep editing");
    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Garden");
  });

  test("an edited place may keep its own name", async () => {
    await renderApp({ link: "locations?lat=-33.8688&lon=151.2093" });
    fireEvent.press(await screen.findByText("Sydney"));
    pressLabel("Save");
    fireEvent.press(await screen.findByTestId("place"));
    pressLabel("Edit Sydney");
    pressText("City");
    pressLabel("Save");
    await expectText("saved-location", /Sydney.*0 m · City/);
  });

  test("point-to-sky offers one tap back to here and now", async () => {
    await renderApp({ link: SYDNEY_LINK });
    pressLabel("Point-to-sky");
    await screen.findByText("This sky is for another place and time");
    pressText("Show my sky");
    await expectText("place", "London");
    await expectText("clock", /Live/);
  });
});

describe("Time Control", () => {
  test("a drag of the rail is saved once, at its end", async () => {
    const { storage } = await openTimeControl("2027-01-15T20:00");
    act(() =>
      fireGestureHandler(
        getByGestureTestId("time-rail-pan"),
        [0, 0, -30, -60, -90].map((translationX) => ({ translationX })),
      ),
    );
    await expectText("clock", /21:30 EST/);
    expect(storage.setItem.mock.calls).toEqual([["alidade.session", expect.stringContaining("2027-01-16T02:30")]]);
  });

  test("a screen reader moves the rail by 15 minutes", async () => {
    await openTimeControl("2027-01-15T20:00", { uses24HourClock: false });
    fireEvent(screen.getByLabelText("Time of day"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    expect(screen.getByLabelText("Time of day")).toHaveAccessibilityValue({ text: "8:15\u00A0pm" });
  });

  test("the editor explains a wall time that does not exist", async () => {
    await openTimeControl("2027-03-14T20:30", { uses24HourClock: false });
    pressLabel(/^Set date and time/);
    pressLabel("Hour 8 pm");
    pressText("2 am");
    expect(screen.getByText(/skip this time. It becomes 3:30 am/)).toBeOnTheScreen();
  });

  test("the system picker's value is a wall time at the active location", async () => {
    await openTimeControl("2027-01-15T20:00");
    pressLabel(/^Set date and time/);
    pickSystemDate(new Date("2027-07-04T20:00Z"));
    pressLabel("Show this sky");
    await expectText("clock", /4 Jul 2027\W+20:00 EDT/);
  });

  test("the system picker is not offered before 1900", async () => {
    await openTimeControl("1850-01-15T20:00");
    pressLabel(/^Set date and time/);
    expect(querySystemPicker()).toBeNull();
  });

  test("the system picker is not offered in night mode", async () => {
    await openTimeControl("2027-01-15T20:00");
    pressLabel("Night mode");
    pressLabel(/^Set date and time/);
    expect(querySystemPicker()).toBeNull();
  });
});
