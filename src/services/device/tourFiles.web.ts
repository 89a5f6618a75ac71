/** expo-file-system has no browser implementation, so a browser only streams. */
export const tourFiles = null;

export function downloadMedia(): Promise<string> {
  return Promise.reject(new Error("Tour downloads are not supported in a browser."));
}
