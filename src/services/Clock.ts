export interface Clock {
  /** Returns the wall-clock time, which the user can set backwards. */
  getCurrentTime(): Date;
}
