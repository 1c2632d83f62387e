export interface SplashScreen {
  /** Safe to call more than once. */
  hideSplash(): void;
}
