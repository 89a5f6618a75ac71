/** The attribution of a bundled data set or picture. The data build writes these to assets/credits. */
export interface Credit {
  /** What is credited, such as "Star positions" or "M42". */
  subject: string;
  author: string;
  license: string;
}
