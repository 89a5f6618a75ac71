export type LinkSharing = object;
