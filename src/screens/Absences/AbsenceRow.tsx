import type { ReactNode } from 'react';

import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Absence } from '@/domain/absences';

import { IconButton, IconTile } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { announceSuccess } from '@/components/organisms';
import { countDaysBetween } from '@/domain/calendar';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useRemoveAbsence } from '@/hooks/time/useAbsences';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { describeAbsence } from '@/i18n/timeFormat';

import { ABSENCE_ICONS } from './absenceIcons';

type Props = { absence: Absence; canRemove: boolean };

export function AbsenceRow({ absence, canRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirmedAction();
  const isConnected = useIsConnected();
  const removal = useRemoveAbsence();
  const description = describeAbsence(absence);
  const dayCount = countDaysBetween(absence.from, absence.to) + 1;

  function confirmRemoval(): void {
    confirmAction(
      {
        confirmLabel: t('common.remove'),
        isDestructive: true,
        message: t('time.absences.removeMessage', description),
        title: t('time.absences.removeTitle'),
      },
      async () => {
        await removal.mutateAsync(absence);
        announceSuccess(t('time.absences.removed'));
      },
    );
  }

  return (
    <ListRow
      leading={<IconTile icon={ABSENCE_ICONS[absence.kind]} />}
      subtitle={`${description.range}\n${t('time.absences.dayCount', { count: dayCount })}`}
      title={description.kind}
      trailing={
        canRemove && (
          <IconButton
            disabled={!isConnected}
            icon={Trash}
            label={t('time.absences.remove', description)}
            loading={removal.isPending}
            onPress={confirmRemoval}
            variant="row"
          />
        )
      }
    />
  );
}
