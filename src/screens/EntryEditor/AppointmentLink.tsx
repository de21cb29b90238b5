import type { ReactNode } from 'react';

import Link from 'lucide-react-native/icons/link';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Appointment } from '@/domain/types';

import { Notice } from '@/components/molecules';
import { needsDocumentation, selectAppointmentsOnDate } from '@/domain/appointments';
import { toLocalDate, toLocalTime } from '@/domain/calendar';
import { buildAppointmentValues, type EntryDraft, type EntryFormValues } from '@/domain/entryForm';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatAppointmentSpan, formatAppointmentTimes } from '@/i18n/visitFormat';

type Props = { draft: EntryDraft };

/** Offers the open appointments of the entry's case and day, and reports a link that no longer fits. */
export function AppointmentLink({ draft }: Props): ReactNode {
  const { t } = useTranslation();
  const { appointments } = useWorkingSet();
  const { control, getValues, setValue } = useFormContext<EntryFormValues>();
  const [appointmentId, caseId, date] = useWatch({
    control,
    name: ['appointmentId', 'caseId', 'date'],
  });
  const isNewEntry = draft.baseVersion === 0;

  /** A new entry also takes the appointment's values for the fields that the user has not changed. */
  function linkAppointment(appointment: Appointment): void {
    setValue('appointmentId', appointment.id);
    const plannedValues = buildAppointmentValues(appointment, getValues('place'));
    for (const name of ['durationMinutes', 'place', 'startTime'] as const) {
      if (isNewEntry && getValues(name) === draft.values[name]) {
        setValue(name, plannedValues[name]);
      }
    }
  }

  function copyStart({ start }: Appointment): void {
    setValue('date', toLocalDate(start), { shouldValidate: true });
    setValue('startTime', toLocalTime(start));
  }

  if (appointmentId === null) {
    return selectAppointmentsOnDate(appointments, date)
      .filter((appointment) => appointment.caseId === caseId && needsDocumentation(appointment))
      .map((appointment) => (
        <Notice
          action={{ label: t('entries.link.add'), onPress: () => linkAppointment(appointment) }}
          icon={Link}
          key={appointment.id}
          message={t('entries.link.offer', { times: formatAppointmentTimes(appointment) })}
        />
      ));
  }

  const linkedAppointment = appointments.find(({ id }) => id === appointmentId);
  if (!linkedAppointment) {
    return null;
  }
  if (isNewEntry && linkedAppointment.cancellation) {
    return <Notice message={t('entries.link.cancelled')} tone="warning" />;
  }
  if (isNewEntry && toLocalDate(linkedAppointment.start) !== date) {
    return (
      <Notice
        action={{ label: t('entries.link.copyStart'), onPress: () => copyStart(linkedAppointment) }}
        icon={Link}
        message={t('entries.link.otherDay', { span: formatAppointmentSpan(linkedAppointment) })}
      />
    );
  }
  return (
    appointmentId !== draft.values.appointmentId && (
      <Notice
        action={{ label: t('entries.link.remove'), onPress: () => setValue('appointmentId', null) }}
        message={t('entries.link.linked', { times: formatAppointmentTimes(linkedAppointment) })}
        tone="success"
      />
    )
  );
}
