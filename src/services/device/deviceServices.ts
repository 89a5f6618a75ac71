import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { Linking } from "react-native";

import type { Services } from "../services";
import { assetReader } from "./assetReader";
import { brightness } from "./brightness";
import { calendar } from "./calendar";
import { uses24HourClock } from "./clockPreference";
import { documents } from "./documents";
import { haptics } from "./haptics";
import { keepScreenAwake } from "./keepAwake";
import { links } from "./links";
import { linkSharing } from "./linkSharing";
import { location } from "./location";
import { motion } from "./motion";
import { speech } from "./speech";
import { tours } from "./tours";

export const deviceServices: Services = {
  assets: assetReader,
  brightness,
  calendar,
  documents,
  haptics,
  links,
  linkSharing,
  location,
  motion,
  speech,
  storage: AsyncStorage,
  tours,
  createUuid: () => randomUUID(),
  hideSplashScreen,
  keepScreenAwake,
  openAppSettings: async () => Linking.openSettings(),
  uses24HourClock,
};
