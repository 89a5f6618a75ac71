import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

import type { LinkSource } from "../links";

export const links: LinkSource = {
  getInitialUrl: getLinkingURL,
  subscribe(listener) {
    const subscription = addEventListener("url", ({ url }) => listener(url));
    return () => {
      subscription.remove();
      // Android's process outlives its activity, and would give the last link to the next launch from the home screen.
      clearInitialURL();
    };
  },
};
