/** The cause of a failure and its remedy, in the user's words. */
export interface ErrorDescription {
  title: string;
  message: string;
}
