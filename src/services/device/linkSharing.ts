import { createURL } from "expo-linking";
import { Share } from "react-native";

import type { LinkSharing } from "../linkSharing";

export const linkSharing: LinkSharing = {
  async shareLink({ title, path }) {
    // Android ignores the `url` field, so the link goes in the message.
    await Share.share({ title, message: `${title}\n${createURL(path)}` }, { subject: title });
    return "sheetShown";
  },
};
