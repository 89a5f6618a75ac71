import { addEventListener, getLinkingURL } from "expo-linking";

import type { LinkSource } from "../links";

export const links: LinkSource = {
  getInitialUrl: getLinkingURL,
  subscribe(listener) {
    const subscription = addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
