import type { Speech } from "@/services/speech";

export function createFakeSpeech(): Speech {
  return {};
}
