const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

export function calculateBackoffMs(retryCount: number): number {
  return Math.min(MIN_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
}
