/** Calls take effect in order and never reject: when the platform refuses, the brightness stays as it is. */
export interface Brightness {
  /** Lowers the screen to its minimum brightness. */
  dimScreen(): Promise<void>;
  /** Undoes `dimScreen`. */
  restoreScreen(): Promise<void>;
}
