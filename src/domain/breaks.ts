// Rest breaks under § 4 ArbZG.
import { MINUTE_MS } from './calendar';
import { countClockMinutes, type WorkSession } from './workSessions';

const MIN_BREAK_MINUTES = 15;
const BREAK_THRESHOLD_MINUTES = 6 * 60;
const LONG_BREAK_THRESHOLD_MINUTES = 9 * 60;
const LONG_BREAK_MINUTES = 45;

type WorkInterval = { end: string; start: string };

/** Splits sessions at their breaks. An interval without an end lasts until now. */
function listWorkIntervals(sessions: WorkSession[], now: string): WorkInterval[] {
  return sessions.flatMap(({ breaks, end, start }) =>
    [start, ...breaks.map((part) => part.end ?? now)].map((intervalStart, index) => ({
      end: breaks[index]?.start ?? end ?? now,
      start: intervalStart,
    })),
  );
}

function countGapMinutes(previous: undefined | WorkInterval, next: WorkInterval): number {
  return previous ? countClockMinutes(previous.end, next.start) : 0;
}

/** Sums the breaks, and the gaps between the ordered sessions, of at least 15 minutes. */
export function calculateBreakMinutes(sessions: WorkSession[], now: string): number {
  return listWorkIntervals(sessions, now)
    .map((interval, index, intervals) => countGapMinutes(intervals[index - 1], interval))
    .filter((minutes) => minutes >= MIN_BREAK_MINUTES)
    .reduce((total, minutes) => total + minutes, 0);
}

export function calculateRequiredBreakMinutes(
  workedMinutes: number,
  breakRuleMinutes: number,
): number {
  if (workedMinutes > LONG_BREAK_THRESHOLD_MINUTES) {
    return Math.max(LONG_BREAK_MINUTES, breakRuleMinutes);
  }
  return workedMinutes > BREAK_THRESHOLD_MINUTES ? breakRuleMinutes : 0;
}

/**
 * Returns the instant at which runningSession reaches 6 hours of work since the last break of at
 * least 15 minutes, including work in the ended sessions. runningSession must have no open break.
 */
export function calculateBreakDeadline(
  sessions: WorkSession[],
  runningSession: WorkSession,
): string {
  const resumedAt = runningSession.breaks.at(-1)?.end ?? runningSession.start;
  const endedSessions = sessions.filter(({ end }) => end !== null);
  const intervals = listWorkIntervals([...endedSessions, runningSession], resumedAt);
  let workedMinutes = 0;
  for (const [index, interval] of intervals.entries()) {
    if (countGapMinutes(intervals[index - 1], interval) >= MIN_BREAK_MINUTES) {
      workedMinutes = 0;
    }
    workedMinutes += countClockMinutes(interval.start, interval.end);
  }
  const remainingMs = (BREAK_THRESHOLD_MINUTES - workedMinutes) * MINUTE_MS;
  return new Date(Date.parse(resumedAt) + remainingMs).toISOString();
}
