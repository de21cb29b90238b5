import { useMemo } from 'react';

import { toLocalDate } from '@/domain/calendar';
import { findRunningSession, type WorkSession } from '@/domain/workSessions';
import { overlayClockEvents } from '@/sync/clockQueue';

import { useNow } from '../device/useNow';
import { useOutboxItems } from '../sync/useOutboxItems';
import { useWorkingSet } from '../sync/useWorkingSet';

export type Clock = {
  /** Today's sessions. While a session runs past midnight, also those of the day it started. */
  daySessions: WorkSession[];
  now: string;
  runningSession: undefined | WorkSession;
  /** The sessions since yesterday and any without an end, earliest first. */
  sessions: WorkSession[];
};

/** The user's clock with the queued events applied, updated every minute. */
export function useClock(): Clock {
  const { clock } = useWorkingSet();
  const items = useOutboxItems();
  const now = useNow();
  const sessions = useMemo(() => overlayClockEvents(clock, items), [clock, items]);
  const runningSession = findRunningSession(sessions, now);
  const firstDate = runningSession?.date ?? toLocalDate(now);
  const daySessions = sessions.filter(({ date }) => date >= firstDate);
  return { daySessions, now, runningSession, sessions };
}
