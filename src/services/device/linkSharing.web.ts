import { createURL } from "expo-linking";

import type { LinkSharing } from "../linkSharing";

export const linkSharing: LinkSharing = {
  async shareLink({ title, path }) {
    const url = createURL(path);
    if (!navigator.share) {
      await navigator.clipboard.writeText(url);
      return "copied";
    }
    try {
      await navigator.share({ title, url });
    } catch (error) {
      const isDismissal = error instanceof DOMException && error.name === "AbortError";
      if (!isDismissal) throw error;
    }
    return "sheetShown";
  },
};
