import type { ApprovalPeriod, CaseFile } from './types';

import { addMonths, getCurrentDate, toMonth } from './calendar';

const WARNING_PERCENT = 90;

export type UsageLevel = 'exhausted' | 'normal' | 'warning';

export type MonthUsage = {
  level: UsageLevel;
  month: string;
  percent: number;
  /** Undefined if no approval period touches the month. */
  period: ApprovalPeriod | undefined;
  usedMinutes: number;
};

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
  return month >= addMonths(toMonth(getCurrentDate()), -1);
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
