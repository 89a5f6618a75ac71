import type { LinkSharing } from "../linkSharing";

export const linkSharing: LinkSharing = {};
