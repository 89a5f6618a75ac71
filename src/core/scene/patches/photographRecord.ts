/** A row of the generated table of photograph credits. */
export interface PhotographCreditRecord {
  author: string;
  license: string;
  objectIds: readonly string[];
}
