// Month and weekday names come from the translations, because Hermes lacks parts of Intl.
import { lruMemoize } from '@reduxjs/toolkit';

import {
  addMinutesToTime,
  countDaysBetween,
  getCurrentDate,
  parseDate,
  toLocalDate,
  toLocalTime,
} from '@/domain/calendar';

import type { common } from './en';

import { i18n } from '.';

type DatePattern = keyof typeof common.datePatterns;

// Lists format dozens of values per render, and creating an Intl formatter is slow on Hermes.
const getLanguageFormats = lruMemoize((language: string) => ({
  decimal: new Intl.NumberFormat(language, {
    maximumFractionDigits: 2,
    minimumFractionDigits: 2,
    useGrouping: false,
  }),
  money: new Intl.NumberFormat(language, { currency: 'EUR', style: 'currency' }),
  names: i18n.t('common.calendarNames', { returnObjects: true }),
}));

function getCalendarName(list: keyof typeof common.calendarNames, ordinal: number): string {
  return getLanguageFormats(i18n.language).names[list].split(' ')[ordinal - 1] ?? '';
}

/** Formats a date (`YYYY-MM-DD`) or a month (`YYYY-MM`). */
export function formatDate(date: string, pattern: DatePattern = 'full'): string {
  const { day, month, weekday, year } = parseDate(date);
  return i18n.t(`common.datePatterns.${pattern}`, {
    day,
    month: getCalendarName('months', month),
    monthShort: getCalendarName('monthsShort', month),
    paddedDay: date.slice(8),
    paddedMonth: date.slice(5, 7),
    weekday: getCalendarName('weekdays', weekday),
    weekdayShort: getCalendarName('weekdaysShort', weekday),
    year,
  });
}

/** Returns "Today", "Yesterday" or "Tomorrow" where they apply, and adds the year to distant dates. */
export function formatRelativeDate(date: string, pattern: DatePattern = 'weekdayShort'): string {
  const dayOffset = countDaysBetween(getCurrentDate(), date);
  const nearbyDay = (['yesterday', 'today', 'tomorrow'] as const)[dayOffset + 1];
  if (nearbyDay) {
    return i18n.t(`common.${nearbyDay}`);
  }
  return formatDate(date, Math.abs(dayOffset) > 180 ? 'full' : pattern);
}

export function formatInstant(instant: string): string {
  return `${formatRelativeDate(toLocalDate(instant))}, ${toLocalTime(instant)}`;
}

export function formatTimeRange(startTime: string, durationMinutes: number): string {
  return `${startTime}–${addMinutesToTime(startTime, durationMinutes)}`;
}

/** The length of one visit: "1 h 15 min". */
export function formatDuration(minutes: number): string {
  const hoursPart = minutes >= 60 ? `${Math.floor(minutes / 60)} h` : '';
  const minutesPart = minutes % 60 > 0 || minutes === 0 ? `${minutes % 60} min` : '';
  return `${hoursPart} ${minutesPart}`.trim();
}

/** A total without its unit: "18:30". */
export function formatHourCount(minutes: number): string {
  const magnitude = Math.abs(minutes);
  return `${minutes < 0 ? '−' : ''}${Math.floor(magnitude / 60)}:${String(magnitude % 60).padStart(2, '0')}`;
}

/** A total: "18:30 h". */
export function formatHours(minutes: number): string {
  return `${formatHourCount(minutes)} h`;
}

/** A time-account balance: "+2:45 h". */
export function formatBalance(minutes: number): string {
  return `${minutes > 0 ? '+' : ''}${formatHours(minutes)}`;
}

export function formatMoney(cents: number): string {
  return getLanguageFormats(i18n.language).money.format(cents / 100);
}

/** Two decimals, without grouping or unit: "1265.40". */
export function formatDecimal(value: number): string {
  return getLanguageFormats(i18n.language).decimal.format(value);
}

/** Hours as a factor of an amount: "7.25 h". */
export function formatDecimalHours(minutes: number): string {
  return i18n.t('billing.decimalHours', { hours: formatDecimal(minutes / 60) });
}
