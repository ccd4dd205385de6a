export interface Haptics {
  /** Plays the feedback for a completed item. */
  playSuccess(): void;
  /** Plays the feedback for a light tap. */
  playTap(): void;
}
