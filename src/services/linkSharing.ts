interface SharedLink {
  title: string;
  /** A link path of the app, such as "object/m42". */
  path: string;
}

export interface LinkSharing {
  /** Opens the system's share sheet or, where there is none, copies the link. Rejects if that fails. */
  shareLink(link: SharedLink): Promise<"sheetShown" | "copied">;
}
