import type { Documents } from "@/services/documents";

export function createFakeDocuments(): Documents {
  return {};
}
