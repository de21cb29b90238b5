import type { ApprovalPeriod, CaseFile } from './types';

import { addDays, addMonths, getCurrentMonth, toMonth } from './calendar';

const WARNING_PERCENT = 90;
const APPROVAL_WARNING_DAYS = 42;

export type UsageLevel = 'exhausted' | 'normal' | 'warning';

export type MonthUsage = {
  level: UsageLevel;
  month: string;
  percent: number;
  /** Undefined if no approval period touches the month. */
  period: ApprovalPeriod | undefined;
  usedMinutes: number;
};

type ApprovalWarning =
  { date: string; kind: 'ended' | 'ending' | 'upcoming' } | { date?: undefined; kind: 'missing' };

export function findApprovalPeriod(caseFile: CaseFile, date: string): ApprovalPeriod | undefined {
  return caseFile.approvalPeriods.find(
    (period) => period.startDate <= date && date <= period.endDate,
  );
}

function getUsageLevel(percent: number): UsageLevel {
  if (percent >= 100) {
    return 'exhausted';
  }
  return percent >= WARNING_PERCENT ? 'warning' : 'normal';
}

/** Compares the month of date with the period that covers date, else another period of that month. */
export function calculateMonthUsage(caseFile: CaseFile, date: string): MonthUsage {
  const month = toMonth(date);
  const period =
    findApprovalPeriod(caseFile, date) ??
    caseFile.approvalPeriods.find(
      ({ endDate, startDate }) => toMonth(startDate) <= month && month <= toMonth(endDate),
    );
  const usedMinutes = caseFile.usedMinutesByMonth[month] ?? 0;
  const grantedMinutes = period?.grantedMinutesPerMonth ?? 0;
  const percent = grantedMinutes > 0 ? Math.floor((usedMinutes * 100) / grantedMinutes) : 0;
  return { level: getUsageLevel(percent), month, percent, period, usedMinutes };
}

/** The snapshot has the used minutes of the current and the previous month only. */
export function isSnapshotMonth(month: string): boolean {
  return month >= addMonths(getCurrentMonth(), -1);
}

/** Keeps the totals of workingCase, which include unsent entries, and adds the earlier months. */
export function addEarlierUsage(workingCase: CaseFile, fetchedCase: CaseFile): CaseFile {
  const earlierUsage = Object.entries(fetchedCase.usedMinutesByMonth).filter(
    ([month]) => !isSnapshotMonth(month),
  );
  return {
    ...workingCase,
    usedMinutesByMonth: { ...workingCase.usedMinutesByMonth, ...Object.fromEntries(earlierUsage) },
  };
}

/** A past month is compared with the period that covered its last day. */
export function calculateUsageUntil(caseFile: CaseFile, month: string, today: string): MonthUsage {
  const lastDate = addDays(addMonths(month, 1), -1);
  return calculateMonthUsage(caseFile, lastDate < today ? lastDate : today);
}

export function hasEarlierMonth(caseFile: CaseFile, month: string): boolean {
  return [
    ...caseFile.approvalPeriods.map(({ startDate }) => toMonth(startDate)),
    ...Object.keys(caseFile.usedMinutesByMonth),
  ].some((otherMonth) => otherMonth < month);
}

/** Returns the last approved day, following periods that continue without a gap. */
function findApprovalEnd(caseFile: CaseFile, { endDate }: ApprovalPeriod): string {
  const nextPeriod = findApprovalPeriod(caseFile, addDays(endDate, 1));
  return nextPeriod ? findApprovalEnd(caseFile, nextPeriod) : endDate;
}

/** Relies on the server's order of approvalPeriods, which is by startDate. */
export function findApprovalWarning(
  caseFile: CaseFile,
  today: string,
): ApprovalWarning | undefined {
  const currentPeriod = findApprovalPeriod(caseFile, today);
  if (currentPeriod) {
    const date = findApprovalEnd(caseFile, currentPeriod);
    return date <= addDays(today, APPROVAL_WARNING_DAYS) ? { date, kind: 'ending' } : undefined;
  }
  const nextPeriod = caseFile.approvalPeriods.find(({ startDate }) => startDate > today);
  if (nextPeriod) {
    return { date: nextPeriod.startDate, kind: 'upcoming' };
  }
  const lastPeriod = caseFile.approvalPeriods.at(-1);
  return lastPeriod ? { date: lastPeriod.endDate, kind: 'ended' } : { kind: 'missing' };
}
