import type { LinkSource } from "../links";

// Read before the navigator rewrites the address.
const initialUrl = window.location.href;

/** Opening a link in a browser reloads the page, so there are no later ones. */
export const links: LinkSource = {
  getInitialUrl: () => initialUrl,
  subscribe: () => () => {},
};
