import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { deviceServices } from "@/services/device/deviceServices";

import { App } from "./App";

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services: deviceServices }));
