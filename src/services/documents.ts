interface TextDocument {
  fileName: string;
  mimeType: string;
  text: string;
}

type PickedDocument = { status: "picked"; text: string } | { status: "cancelled" } | { status: "tooLarge" };

/** Exchanges UTF-8 text files with the user. Both methods reject when the file cannot be written or read. */
export interface Documents {
  /** Opens the share sheet on a phone, which does not report whether the file was kept. A browser downloads it. */
  saveDocument(document: TextDocument): Promise<"sheetShown" | "downloaded">;
  /** Lets the user choose a file. One larger than `maxBytes` is not read. */
  pickDocument(maxBytes: number): Promise<PickedDocument>;
}
