/** Reports the failure of background work that has no caller and is repeated later. */
export function logError(error: unknown): void {
  console.warn(error);
}
