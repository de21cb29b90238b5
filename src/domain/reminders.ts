import { calculateBreakDeadline } from './breaks';
import { MINUTE_MS } from './calendar';
import { findOpenBreak, findRunningSession, type WorkSession } from './workSessions';

const CLOCK_OUT_REMINDER_MINUTES = 10 * 60;

/** Also the ids of their notifications, so that scheduling one replaces its predecessor. */
export const REMINDER_IDS = ['break', 'clockOut'] as const;

export type ReminderId = (typeof REMINDER_IDS)[number];

/** When each reminder is due, in milliseconds since the epoch. Undefined if it does not apply. */
export type ReminderTimestamps = Partial<Record<ReminderId, number>>;

export function calculateReminderTimestamps(
  sessions: WorkSession[],
  now: string,
): ReminderTimestamps {
  const runningSession = findRunningSession(sessions, now);
  if (!runningSession) {
    return {};
  }
  return {
    break: findOpenBreak(runningSession)
      ? undefined
      : Date.parse(calculateBreakDeadline(sessions, runningSession)),
    clockOut: Date.parse(runningSession.start) + CLOCK_OUT_REMINDER_MINUTES * MINUTE_MS,
  };
}
