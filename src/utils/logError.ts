/** Logs a handled failure in development. Release builds log nothing: `error` may hold user data. */
export function logError(operationName: string, error: unknown): void {
  if (__DEV__) {
    console.info(`${operationName} failed:`, error);
  }
}
