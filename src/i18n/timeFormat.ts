import type { Absence } from '@/domain/absences';

import { getCurrentDate, toLocalTime } from '@/domain/calendar';
import { isEndMissing, type WorkSession } from '@/domain/workSessions';

import { i18n } from '.';
import { formatDate } from './format';

type Interval = { end: null | string; start: string };

/** "08:00–12:30", or "08:00–?" without an end. */
export function formatInterval({ end, start }: Interval): string {
  return `${toLocalTime(start)}–${end ? toLocalTime(end) : '?'}`;
}

export function formatSessionRange(session: WorkSession, now: string): string {
  return session.end || isEndMissing(session, now)
    ? formatInterval(session)
    : `${toLocalTime(session.start)} – ${i18n.t('time.session.now')}`;
}

/** Returns an empty string if there are no breaks. */
export function formatBreaks(breaks: Interval[]): string {
  const range = breaks.map((part) => formatInterval(part)).join(', ');
  return range && i18n.t('time.session.break', { range });
}

/** Returns the interpolation values that name absence. Dates outside this year include theirs. */
export function describeAbsence({ from, kind, to }: Absence): { kind: string; range: string } {
  const year = getCurrentDate().slice(0, 4);
  const pattern = from.startsWith(year) && to.startsWith(year) ? 'dayMonthShort' : 'full';
  const dates = from === to ? [from] : [from, to];
  return {
    kind: i18n.t(`time.absenceKinds.${kind}`),
    range: dates.map((date) => formatDate(date, pattern)).join(' – '),
  };
}

/** Rounds up, so that a distance just outside a radius never reads as equal to it. */
export function formatDistance(distanceM: number): string {
  return distanceM < 1000
    ? `${Math.ceil(distanceM)} m`
    : `${(Math.ceil(distanceM / 100) / 10).toLocaleString(i18n.language)} km`;
}
