import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appointment, Member } from '@/domain/types';

import { Button } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { announceSuccess, OptionSheet } from '@/components/organisms';
import { useConfirm } from '@/context/overlay';
import { useSaveAppointments } from '@/hooks/appointments/useSaveAppointments';
import { attemptWrite } from '@/hooks/sync/attemptWrite';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

type Props = {
  /** The planned visits of workerId, who can no longer open their case. */
  appointments: Appointment[];
  eligibleWorkers: Member[];
  /** False for a cached list: saving it would undo later moves and cancellations. */
  isListCurrent: boolean;
  workerId: string;
};

export function HandoverNotice({
  appointments,
  eligibleWorkers,
  isListCurrent,
  workerId,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { membersById } = useWorkingSet();
  const isConnected = useIsConnected();
  const confirm = useConfirm();
  const saveAppointments = useSaveAppointments();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = appointments.length;
  const notice = t('appointments.unattended.notice', {
    count,
    name: membersById.get(workerId)?.displayName,
  });

  function saveChange(change: Partial<Appointment>, successMessage: string): void {
    const changedAppointments = appointments.map((appointment) => ({ ...appointment, ...change }));
    if (attemptWrite(() => saveAppointments(changedAppointments))) {
      announceSuccess(successMessage);
    }
  }

  async function confirmHandover(successorId: string): Promise<void> {
    setIsSheetOpen(false);
    const name = membersById.get(successorId)?.displayName;
    const isConfirmed = await confirm({
      confirmLabel: t('appointments.handover.confirm'),
      message: t('appointments.handover.effect', { count, name }),
      title: t('appointments.handover.question', { count }),
    });
    if (isConfirmed) {
      saveChange({ workerId: successorId }, t('appointments.handover.done', { count }));
    }
  }

  async function confirmCancellation(): Promise<void> {
    setIsSheetOpen(false);
    const isConfirmed = await confirm({
      confirmLabel: t('appointments.cancelAll.action', { count }),
      isDestructive: true,
      message: t('appointments.cancelAll.effect'),
      title: t('appointments.cancelAll.question', { count }),
    });
    if (isConfirmed) {
      saveChange({ cancellation: 'cancelled' }, t('appointments.cancelAll.done', { count }));
    }
  }

  return (
    <>
      <Notice
        action={
          isConnected && isListCurrent
            ? { label: t('appointments.unattended.action'), onPress: () => setIsSheetOpen(true) }
            : undefined
        }
        message={isConnected ? notice : `${notice} ${t('appointments.unattended.offline')}`}
        tone="warning"
      />
      {isSheetOpen && (
        <OptionSheet
          footer={
            <Button
              label={t('appointments.cancelAll.action', { count })}
              onPress={() => void confirmCancellation()}
              variant="danger"
            />
          }
          onClose={() => setIsSheetOpen(false)}
          onSelect={(successorId) => void confirmHandover(successorId)}
          options={eligibleWorkers.map(({ displayName, id, role }) => ({
            hint: t(`common.roles.${role}`),
            label: displayName,
            value: id,
          }))}
          selectedValues={[]}
          title={t('appointments.handover.title')}
        />
      )}
    </>
  );
}
