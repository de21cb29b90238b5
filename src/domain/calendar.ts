// A date is `YYYY-MM-DD`, a time `HH:mm` and a month `YYYY-MM`, all in the organisation's time
// zone. An instant is an ISO 8601 string with an offset.
import { DateTime, Settings } from 'luxon';

import { CachedZone, DAY_MS } from './cachedZone';

export const DAYS_PER_WEEK = 7;
export const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;
const TIMEZONE_BEFORE_UNLOCK = 'Europe/Berlin';

declare module 'luxon' {
  interface TSSettings {
    throwOnInvalid: true;
  }
}
Settings.throwOnInvalid = true;
// Keeps digits Latin on phones whose locale uses another numbering system.
Settings.defaultLocale = 'en-US';
// Unlike the system's zone, a named one makes Intl load its rules while the unlock prompt is open.
Settings.defaultZone = TIMEZONE_BEFORE_UNLOCK;

export function setOrganisationTimezone(timezone: string): void {
  Settings.defaultZone = new CachedZone(timezone);
}

/** Parses a date or a month. Calendar arithmetic needs no zone, and UTC avoids slow Intl calls. */
export function parseDate(date: string): DateTime {
  return DateTime.fromMillis(Date.parse(date), { zone: 'utc' });
}

export function getCurrentDate(): string {
  return DateTime.now().toISODate();
}

export function getCurrentMonth(): string {
  return toMonth(getCurrentDate());
}

export function getCurrentInstant(): string {
  return new Date().toISOString();
}

export function toLocalDate(instant: string): string {
  return DateTime.fromMillis(Date.parse(instant)).toISODate();
}

export function toLocalTime(instant: string): string {
  return DateTime.fromMillis(Date.parse(instant)).toFormat('HH:mm');
}

export function toInstant(date: string, time: string): string {
  return DateTime.fromISO(`${date}T${time}`).toUTC().toISO();
}

export function toMonth(date: string): string {
  return date.slice(0, 7);
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Returns Monday to Sunday of the week that contains date. */
export function listWeekDates(date: string): string[] {
  const monday = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index));
}

export function getWeekStart(date: string): string {
  return addDays(date, 1 - parseDate(date).weekday);
}

export function addMonths(month: string, months: number): string {
  return toMonth(parseDate(month).plus({ months }).toISODate());
}

export function addMinutesToTime(time: string, minutes: number): string {
  const total = (Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) + minutes) % MINUTES_PER_DAY;
  return [Math.floor(total / 60), total % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function countMinutesBetween(startInstant: string, endInstant: string): number {
  return (Date.parse(endInstant) - Date.parse(startInstant)) / MINUTE_MS;
}
