import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

import { calendar as deviceCalendar } from "@/services/device/calendar";

import { createFakeCalendar } from "../support/fakes/calendar";
import { renderApp } from "../support/renderApp";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: "saved" })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

// The last days of the supported range, so that the search ends quickly.
const EVENTS_LINK = "events?lat=51.5&lon=-0.13&time=2200-12-20T12:00:00Z";

async function addFirstEventToCalendar(calendar) {
  await renderApp({ link: EVENTS_LINK, calendar });
  const [card] = await screen.findAllByTestId("event");
  await act(async () => fireEvent.press(within(card).getByLabelText("Add to calendar")));
}

test("a target added to the plan appears in it", async () => {
  await renderApp({ link: "tonight?lat=51.5&lon=-0.13&time=2026-01-15T21:00:00Z" });
  fireEvent.press(await screen.findByLabelText("Add Jupiter to plan"));
  fireEvent.press(await screen.findByText("My plan · 1"));
  expect(within(await screen.findByTestId("plan-step")).getByText("Jupiter")).toBeTruthy();
});

test.each([
  ["saved", "Added to your calendar"],
  ["denied", "Alidade is not allowed to use your calendar"],
])("the calendar outcome %s is reported", async (outcome, expectedNotice) => {
  await addFirstEventToCalendar(createFakeCalendar(outcome));
  expect(await screen.findByText(expectedNotice)).toBeTruthy();
});

test("a calendar that cannot be opened is reported", async () => {
  await addFirstEventToCalendar({ addEntry: () => Promise.reject(new Error("No activity handles the intent.")) });
  expect(await screen.findByText(/The event could not be added/)).toBeTruthy();
});

describe("the device's calendar", () => {
  const entry = { id: "id", title: "Full Moon", notes: "", locationName: "London", startUtcMs: 0, endUtcMs: 60_000 };

  beforeEach(() => jest.clearAllMocks());

  test("opens the system form without asking for permission on a current system", async () => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(Platform.select({ ios: "17.0", android: 34 }));
    await deviceCalendar.addEntry(entry);
    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({ title: "Full Moon", startDate: new Date(0) }),
    );
  });

  test("needs permission on the oldest supported iOS, but not on the oldest Android", async () => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(Platform.select({ ios: "16.4", android: 29 }));
    expect(await deviceCalendar.addEntry(entry)).toBe(Platform.select({ ios: "denied", android: "saved" }));
  });
});
