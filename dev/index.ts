import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { deviceServices } from "@/services/device/deviceServices";
import type { Services } from "@/services/services";

import { App } from "../App";
import { createFakeLocationSource } from "./fakes/location";
import { createFakeMotionSource } from "./fakes/motion";
import { createFakeTourServices } from "./fakes/tours";

const query = new URLSearchParams(deviceServices.links.getInitialUrl()?.split("?")[1]);

/** The launch URL's parameter `name` selects a scenario of the fake, or "device" for the real service. */
function selectService<Name extends keyof Services>(
  name: Name,
  createFake: (scenario?: string) => Services[Name],
): Services[Name] {
  const scenario = query.get(name) ?? undefined;
  return scenario === "device" ? deviceServices[name] : createFake(scenario);
}

const services: Services = {
  ...deviceServices,
  location: selectService("location", createFakeLocationSource),
  motion: selectService("motion", createFakeMotionSource),
  tours: selectService("tours", createFakeTourServices),
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
