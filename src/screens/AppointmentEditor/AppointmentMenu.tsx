import type { ReactNode } from 'react';

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { LocalAppointment } from '@/domain/types';

import { ActionSheet, announceSuccess } from '@/components/organisms';
import { useConfirm } from '@/context/overlay';
import { getCurrentDate, toLocalDate } from '@/domain/calendar';
import { useSaveAppointments } from '@/hooks/appointments/useSaveAppointments';
import { attemptWrite } from '@/hooks/sync/attemptWrite';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatInstant } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { appointment: LocalAppointment; onClose: () => void };
type Cancellation = NonNullable<LocalAppointment['cancellation']>;

export function AppointmentMenu({ appointment, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const saveAppointments = useSaveAppointments();
  const caseFile = useWorkingSet().casesById.get(appointment.caseId);
  const isCaseActive = caseFile?.status === 'active';
  const canCancel = caseFile !== undefined && !appointment.cancellation;

  function saveCancellation(cancellation: Cancellation | null): void {
    if (attemptWrite(() => saveAppointments([{ ...appointment, cancellation }]))) {
      announceSuccess(
        t(cancellation ? `appointments.${cancellation}.done` : 'appointments.restored'),
      );
    }
  }

  async function confirmCancellation(cancellation: Cancellation): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t(`appointments.${cancellation}.action`),
      isDestructive: true,
      message: t('appointments.cancellationEffect'),
      title: t(`appointments.${cancellation}.question`),
    });
    if (isConfirmed) {
      saveCancellation(cancellation);
    }
  }

  const actions = [
    appointment.syncState === 'failed' && {
      hint: t('entries.showReason'),
      icon: CircleAlert,
      isDestructive: true,
      label: t('common.syncStates.failed'),
      onPress: () => navigation.navigate('Outbox'),
    },
    canCancel &&
      isCaseActive && {
        icon: CalendarClock,
        label: t('appointments.move'),
        onPress: () => navigation.navigate('AppointmentEditor', { appointment }),
      },
    canCancel && {
      icon: CalendarX,
      isDestructive: true,
      label: t('appointments.cancelled.action'),
      onPress: () => void confirmCancellation('cancelled'),
    },
    canCancel &&
      toLocalDate(appointment.start) <= getCurrentDate() && {
        icon: DoorClosed,
        isDestructive: true,
        label: t('appointments.notMet.action'),
        onPress: () => void confirmCancellation('notMet'),
      },
    appointment.cancellation !== null &&
      isCaseActive && {
        icon: Undo2,
        label: t('appointments.restore'),
        onPress: () => saveCancellation(null),
      },
    {
      icon: FolderOpen,
      label: t('appointments.openCase'),
      onPress: () =>
        navigation.navigate('CaseDetail', { caseId: appointment.caseId }, { pop: true }),
    },
  ].filter((action) => action !== false);

  return (
    <ActionSheet
      actions={actions}
      onClose={onClose}
      title={[caseFile?.name, formatInstant(appointment.start)].filter(Boolean).join('\n')}
    />
  );
}
