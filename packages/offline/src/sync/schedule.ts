const IDLE_MS = 30_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

/** The wait before the next round. Jitter keeps a fleet from hitting a recovering server at once. */
export function nextRoundDelay(failedRounds: number, random: number): number {
  const delay =
    failedRounds === 0
      ? IDLE_MS
      : Math.min(FIRST_RETRY_MS * 2 ** (failedRounds - 1), LONGEST_RETRY_MS);
  return delay * (0.75 + random / 2);
}
