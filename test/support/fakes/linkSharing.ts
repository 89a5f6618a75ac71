import type { LinkSharing } from "@/services/linkSharing";

export function createFakeLinkSharing(): LinkSharing {
  return { shareLink: jest.fn().mockResolvedValue("sheetShown") };
}
