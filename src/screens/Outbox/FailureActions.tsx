import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { UnsentChange } from '@/sync/unsentChanges';

import { Button, Row } from '@/components/atoms';
import { useConfirm } from '@/context/overlay';
import { useChangeActions } from '@/hooks/sync/useChangeActions';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { EntryRecoveryButton } from './EntryRecoveryButton';

type Props = { change: UnsentChange };

export function FailureActions({ change }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useStackNavigation();
  const { discardChange, retryChange } = useChangeActions();
  const { operation } = change;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('common.discard'),
      isDestructive: true,
      message: t(`sync.discardMessages.${operation.kind}`),
      title: t('sync.discardTitle'),
    });
    if (isConfirmed) {
      discardChange(change);
    }
  }

  return (
    <Row gap={8} wrap>
      {operation.kind === 'entry' && !operation.entry.deleted && (
        <EntryRecoveryButton change={change} entry={operation.entry} />
      )}
      {operation.kind === 'appointment' && !operation.appointment.cancellation && (
        <Button
          grow
          label={t('common.edit')}
          onPress={() =>
            navigation.navigate('AppointmentEditor', { appointment: operation.appointment })
          }
          variant="soft"
        />
      )}
      <Button grow label={t('common.retry')} onPress={() => retryChange(change)} variant="soft" />
      <Button
        grow
        label={t('common.discard')}
        onPress={() => void confirmDiscard()}
        variant="danger"
      />
    </Row>
  );
}
