import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useRef, useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { Appointment } from '@/domain/types';
import type { ScreenProps } from '@/navigation/types';

import { Button, Card, Divider, FieldError } from '@/components/atoms';
import { DurationStepper, FormTextField, StackHeader } from '@/components/molecules';
import { announceSuccess, VisitStartFields } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import {
  appointmentFormSchema,
  type AppointmentFormValues,
  extractAppointmentValues,
  listOccurrenceDates,
  selectEligibleWorkers,
  suggestStartTime,
} from '@/domain/appointmentForm';
import { buildTimeSpan } from '@/domain/appointments';
import { getCurrentDate, getCurrentInstant } from '@/domain/calendar';
import { DEFAULT_DURATION_MINUTES } from '@/domain/entryForm';
import { useSaveAppointments } from '@/hooks/appointments/useSaveAppointments';
import { useDefaultCaseId } from '@/hooks/entries/useCaseOptions';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatRelativeDate } from '@/i18n/format';
import { useDiscardGuard } from '@/navigation/useDiscardGuard';

import { ParticipantFields } from './ParticipantFields';
import { RepeatCard } from './RepeatCard';
import { ScheduleNotices } from './ScheduleNotices';

function buildAppointments(
  values: AppointmentFormValues,
  edited: Appointment | undefined,
): Appointment[] {
  return listOccurrenceDates(values).map((date) => ({
    ...buildTimeSpan({ ...values, date }),
    cancellation: null,
    caseId: values.caseId,
    documented: false,
    id: edited?.id ?? generateUuid(),
    place: values.place || null,
    workerId: values.workerId,
  }));
}

export function AppointmentEditorScreen({
  navigation,
  route,
}: ScreenProps<'AppointmentEditor'>): ReactNode {
  const { t } = useTranslation();
  const { casesById, members, user } = useWorkingSet();
  const defaultCaseId = useDefaultCaseId();
  const { appointment, caseId = defaultCaseId, date = getCurrentDate() } = route.params;
  const form = useForm<AppointmentFormValues>({
    defaultValues: appointment
      ? extractAppointmentValues(appointment)
      : {
          caseId,
          date,
          durationMinutes: DEFAULT_DURATION_MINUTES,
          place: '',
          repeatUntil: null,
          startTime: suggestStartTime(date, getCurrentInstant()),
          workerId: route.params.workerId ?? user.id,
        },
    mode: 'onChange',
    resolver: zodResolver(appointmentFormSchema),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const saveAppointments = useSaveAppointments();
  const [isStorageFull, setIsStorageFull] = useState(false);
  // A second tap can arrive while the screen is still sliding out.
  const isSavedRef = useRef(false);

  function submitAppointments(values: AppointmentFormValues): void {
    if (isSavedRef.current) {
      return;
    }
    const eligibleWorkers = selectEligibleWorkers(members, casesById.get(values.caseId));
    if (eligibleWorkers.every(({ id }) => id !== values.workerId)) {
      form.setError('workerId', { message: 'worker_not_assigned' });
      return;
    }
    const appointments = buildAppointments(values, appointment);
    try {
      saveAppointments(appointments);
    } catch {
      setIsStorageFull(true);
      return;
    }
    isSavedRef.current = true;
    markSaved();
    announceSuccess(
      t('appointments.saved', {
        count: appointments.length,
        start: `${formatRelativeDate(values.date)}, ${values.startTime}`,
      }),
    );
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        footer={
          <>
            {isStorageFull && <FieldError code="storage_full" />}
            <Button
              label={t('appointments.save')}
              onPress={() => void form.handleSubmit(submitAppointments)()}
            />
          </>
        }
        header={<StackHeader title={t(appointment ? 'appointments.move' : 'appointments.plan')} />}
      >
        <Card>
          <ParticipantFields isCaseFixed={appointment !== undefined} />
          <VisitStartFields />
          <Controller
            control={form.control}
            name="durationMinutes"
            render={({ field }) => (
              <DurationStepper minutes={field.value} onChange={field.onChange} />
            )}
          />
          <Divider />
          <FormTextField
            control={form.control}
            label={t('appointments.place')}
            name="place"
            placeholder={t('entries.placePlaceholder')}
          />
        </Card>
        {!appointment && <RepeatCard />}
        <ScheduleNotices appointmentId={appointment?.id} />
      </ScrollScreen>
    </FormProvider>
  );
}
