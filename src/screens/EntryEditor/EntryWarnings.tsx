import type { ReactNode } from 'react';

import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryDraft, EntryFormValues } from '@/domain/entryForm';
import type { CaseFile } from '@/domain/types';

import { Notice } from '@/components/molecules';
import { findApprovalPeriod, type MonthUsage } from '@/domain/caseHours';
import { calculateUsageAfterSave, findOverlappingEntry } from '@/domain/entryWarnings';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatDate, formatHourCount, formatHours, formatTimeRange } from '@/i18n/format';

type Props = { caseFile: CaseFile; draft: EntryDraft };

function HoursWarning({
  usage: { level, month, period, usedMinutes },
}: {
  usage: MonthUsage;
}): ReactNode {
  const { t } = useTranslation();
  const grantedMinutes = period?.grantedMinutesPerMonth ?? 0;
  const excessMinutes = usedMinutes - grantedMinutes;
  if (level === 'normal' && excessMinutes <= 0) {
    return null;
  }
  const grant = { granted: formatHours(grantedMinutes), month: formatDate(month, 'month') };
  return (
    <Notice
      message={
        excessMinutes > 0
          ? t('entries.warnings.hoursExceeded', { ...grant, excess: formatHours(excessMinutes) })
          : t('entries.warnings.hoursLow', { ...grant, used: formatHourCount(usedMinutes) })
      }
      tone="warning"
    />
  );
}

/** None of these warnings prevents saving. */
export function EntryWarnings({ caseFile, draft }: Props): ReactNode {
  const { t } = useTranslation();
  const { casesById, entries, entriesFrom } = useWorkingSet();
  const { control } = useFormContext<EntryFormValues>();
  const [date, startTime, durationMinutes] = useWatch({
    control,
    name: ['date', 'startTime', 'durationMinutes'],
  });
  const edited = { date, durationMinutes, id: draft.entryId, startTime, workerId: draft.workerId };
  const overlappingEntry = findOverlappingEntry(entries, edited);
  const isApproved = findApprovalPeriod(caseFile, date) !== undefined;
  const hasMonthTotal = date >= entriesFrom;

  return (
    <>
      {!isApproved && <Notice message={t('entries.warnings.outsideApproval')} tone="warning" />}
      {isApproved && hasMonthTotal && (
        <HoursWarning usage={calculateUsageAfterSave(caseFile, entries, edited)} />
      )}
      {overlappingEntry && (
        <Notice
          message={t('entries.warnings.overlap', {
            name: casesById.get(overlappingEntry.caseId)?.name ?? t('entries.unavailableCase'),
            times: formatTimeRange(overlappingEntry.startTime, overlappingEntry.durationMinutes),
          })}
          tone="warning"
        />
      )}
    </>
  );
}
