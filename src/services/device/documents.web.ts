import { getDocumentAsync } from "expo-document-picker";

import type { Documents } from "../documents";

/** A browser may ask the user before it starts to read the URL. */
const DOWNLOAD_URL_LIFETIME_MS = 300_000;

export const documents: Documents = {
  async saveDocument({ fileName, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
    return "downloaded";
  },
  async pickDocument(maxBytes) {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset?.file) return { status: "cancelled" };
    URL.revokeObjectURL(asset.uri);
    return asset.file.size > maxBytes ? { status: "tooLarge" } : { status: "picked", text: await asset.file.text() };
  },
};
