import { randomUUID } from "node:crypto";

import { render, screen } from "@testing-library/react-native";

import { App } from "../../App";
import { createFakeLocationSource } from "../../dev/fakes/location";
import { createFakeMotionSource } from "../../dev/fakes/motion";
import { createFakeTourServices } from "../../dev/fakes/tours";
import { fileAssetReader } from "../../scripts/support/fileAssetReader";
import { createFakeBrightness } from "./fakes/brightness";
import { createFakeCalendar } from "./fakes/calendar";
import { createFakeDocuments } from "./fakes/documents";
import { createFakeLinkSharing } from "./fakes/linkSharing";
import { createFakeSpeech } from "./fakes/speech";
import { createFakeStorage } from "./fakes/storage";

/** `link` is a path such as "sky?fov=60". Other options replace services. */
function createFakeServices({ link, ...overrides } = {}) {
  return {
    assets: fileAssetReader,
    brightness: createFakeBrightness(),
    calendar: createFakeCalendar(),
    documents: createFakeDocuments(),
    haptics: { playEffect: jest.fn() },
    links: { getInitialUrl: () => (link ? `alidade://${link}` : null), subscribe: () => () => {} },
    linkSharing: createFakeLinkSharing(),
    location: createFakeLocationSource(),
    motion: createFakeMotionSource(),
    speech: createFakeSpeech(),
    storage: createFakeStorage(),
    tours: createFakeTourServices(),
    createUuid: randomUUID,
    hideSplashScreen: jest.fn(),
    keepScreenAwake: () => () => {},
    openAppSettings: jest.fn(async () => {}),
    uses24HourClock: true,
    ...overrides,
  };
}

/** Renders the whole app on fake services, waits for it to launch and returns the services. */
export async function renderApp(options) {
  const services = createFakeServices(options);
  render(<App services={services} />);
  await screen.findByLabelText("Point-to-sky");
  return services;
}
