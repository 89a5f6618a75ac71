import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Documents } from "../documents";

export const documents: Documents = {
  async saveDocument({ fileName, mimeType, text }) {
    // The file stays in the cache, because the receiving app may read it after the sheet has closed.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
    return "sheetShown";
  },
  async pickDocument(maxBytes) {
    // There is no type filter, because mail and messaging apps often store JSON under another MIME type.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return { status: "cancelled" };
    const file = new File(asset.uri);
    try {
      return file.size > maxBytes ? { status: "tooLarge" } : { status: "picked", text: await file.text() };
    } finally {
      // Only the picker's copy may be deleted, never the user's own file.
      if (file.uri.startsWith(Paths.cache.uri)) file.delete();
    }
  },
};
