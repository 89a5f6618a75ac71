export interface Fact {
  /** Unique among an object's facts. */
  id: string;
  label: string;
  value: string;
}
