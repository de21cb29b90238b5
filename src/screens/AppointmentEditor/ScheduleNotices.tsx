import type { ReactNode } from 'react';

import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules';
import { type AppointmentFormValues, listOccurrenceDates } from '@/domain/appointmentForm';
import { buildTimeSpan, getScheduleWindow, hasOverlap } from '@/domain/appointments';
import { getCurrentDate } from '@/domain/calendar';
import { findApprovalPeriod } from '@/domain/caseHours';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatDate } from '@/i18n/format';
import { formatAppointmentSpan } from '@/i18n/visitFormat';

type Props = { appointmentId: string | undefined };

/** None of these notices prevents saving. */
export function ScheduleNotices({ appointmentId }: Props): ReactNode {
  const { t } = useTranslation();
  const { appointments, casesById } = useWorkingSet();
  const { control } = useFormContext<AppointmentFormValues>();
  const [caseId, firstDate, durationMinutes, repeatUntil, startTime, workerId] = useWatch({
    control,
    name: ['caseId', 'date', 'durationMinutes', 'repeatUntil', 'startTime', 'workerId'],
  });
  const caseFile = casesById.get(caseId);
  const dates = listOccurrenceDates({ date: firstDate, repeatUntil });
  const spans = dates.map((date) => buildTimeSpan({ date, durationMinutes, startTime }));
  const overlappingAppointment = appointments.find(
    (other) =>
      other.id !== appointmentId &&
      other.workerId === workerId &&
      !other.cancellation &&
      spans.some((span) => hasOverlap(span, other)),
  );
  const unapprovedDate = caseFile && dates.find((date) => !findApprovalPeriod(caseFile, date));
  const { lastDate } = getScheduleWindow(getCurrentDate());

  return (
    <>
      {overlappingAppointment && (
        <Notice
          message={t('appointments.overlap', {
            name:
              casesById.get(overlappingAppointment.caseId)?.name ?? t('entries.unavailableCase'),
            span: formatAppointmentSpan(overlappingAppointment),
          })}
          tone="warning"
        />
      )}
      {unapprovedDate !== undefined && (
        <Notice
          message={t('appointments.outsideApproval', { date: formatDate(unapprovedDate) })}
          tone="warning"
        />
      )}
      {dates.some((date) => date > lastDate) && <Notice message={t('appointments.beyondWindow')} />}
    </>
  );
}
