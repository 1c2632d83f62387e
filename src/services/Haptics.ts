export interface Haptics {
  /** Confirms a save. */
  playLightImpact(): void;
  /** Marks an achievement, such as a completed goal or kilometre. */
  playSuccess(): void;
}
