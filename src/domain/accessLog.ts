import type { Schemas } from './types';

import { countMinutesBetween, MINUTE_MS, toLocalDate } from './calendar';

/** Every open is reported with the device's time. A shorter delay is a retry or clock skew. */
const OFFLINE_DELAY_MINUTES = 5;

type Access = Schemas['AccessLogResponse'];

type AccessGroup = Access & { date: string; isOffline: boolean };

function isReportedLate({ at, receivedAt }: Access): boolean {
  return receivedAt !== null && countMinutesBetween(at, receivedAt) >= OFFLINE_DELAY_MINUTES;
}

/** Merges the rows of one user, action and minute, since one open writes several. Keeps the order. */
export function groupAccesses(accesses: Access[]): AccessGroup[] {
  const groups = new Map<string, AccessGroup>();
  for (const access of accesses) {
    const key = `${access.userId} ${access.action} ${Math.floor(Date.parse(access.at) / MINUTE_MS)}`;
    const group = groups.get(key) ?? { ...access, date: toLocalDate(access.at), isOffline: true };
    groups.set(key, { ...group, isOffline: group.isOffline && isReportedLate(access) });
  }
  return [...groups.values()];
}

export type AccessDay = { date: string; groups: AccessGroup[] };

/** Expects groups in chronological order, ascending or descending. */
export function splitByDay(groups: AccessGroup[]): AccessDay[] {
  const days: AccessDay[] = [];
  for (const group of groups) {
    const lastDay = days.at(-1);
    if (lastDay?.date === group.date) {
      lastDay.groups.push(group);
    } else {
      days.push({ date: group.date, groups: [group] });
    }
  }
  return days;
}
