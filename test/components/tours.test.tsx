import { readFileSync } from "node:fs";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { createFakeTourServices } from "../../dev/fakes/tours";
import { renderApp } from "../support/renderApp";

const LONDON_NOON = "lat=51.5&lon=0&time=2027-01-15T12:00:00Z";

const getPlayer = () => screen.UNSAFE_getByProps({ surfaceType: "textureView" }).props.player;

async function pressButton(name) {
  const button = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(button));
}

async function openPlayer() {
  const fetchCaptions = async () => readFileSync("dev/tours/orion.vtt", "utf8");
  await renderApp({ link: "tours/orion", tours: { ...createFakeTourServices(), fetchCaptions } });
  await screen.findByText(/^If you learn only one constellation/);
}

async function startOrionWalk() {
  const services = await renderApp({ link: `tours?${LONDON_NOON}` });
  fireEvent.press(await screen.findByText("Two giant stars and a nursery"));
  await screen.findByTestId("walk-panel");
  return services;
}

test("the player starts by itself and pauses when it is left", async () => {
  await openPlayer();
  const player = getPlayer();
  expect(player.playing).toBe(true);
  await pressButton("Tours");
  await screen.findAllByTestId("walk");
  expect(player.playing).toBe(false);
});

test("a video that fails can be retried", async () => {
  await openPlayer();
  act(() => getPlayer().emit("statusChange", { status: "error" }));
  await pressButton("Retry");
  expect(await screen.findByLabelText("Pause")).toBeOnTheScreen();
});

test("a retried video resumes at the position of the failure", async () => {
  await openPlayer();
  act(() => getPlayer().emit("timeUpdate", { currentTime: 31 }));
  act(() => getPlayer().emit("statusChange", { status: "error" }));
  await pressButton("Retry");
  act(() => getPlayer().emit("timeUpdate", { currentTime: 0 }));
  act(() => getPlayer().emit("statusChange", { status: "readyToPlay" }));
  expect(getPlayer().currentTime).toBe(31);
});

test("a download whose file has gone is offered again", async () => {
  const tours = createFakeTourServices();
  const { storage } = await renderApp({ link: "tours", tours });
  await pressButton("Download: Orion, the Hunter");
  await screen.findByText("Downloaded");
  screen.unmount();
  await renderApp({
    link: "tours",
    storage,
    tours: { ...tours, files: { ...tours.files, getMedia: () => undefined } },
  });
  expect(await screen.findByLabelText("Download: Orion, the Hunter")).toBeOnTheScreen();
});

test("autoplay moves on when a stop has been read aloud", async () => {
  const { speech } = await startOrionWalk();
  await pressButton("Read aloud");
  await pressButton("Autoplay");
  act(() => speech.utterance.onDone());
  await waitFor(() => expect(speech.utterance.text).toMatch(/^Betelgeuse/));
});

test("the system's Back button leaves a walk and stops its speech", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  const { speech } = await startOrionWalk();
  await pressButton("Read aloud");
  const [, handleBack] = addBackListener.mock.lastCall;
  await act(async () => handleBack());
  expect(screen.queryByTestId("walk-panel")).toBeNull();
  expect(speech.utterance).toBeNull();
});
