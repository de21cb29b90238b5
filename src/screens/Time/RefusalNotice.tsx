import PenLine from 'lucide-react-native/icons/pen-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RefusedClockEvent } from '@/hooks/time/useRefusedClockEvents';

import { Notice } from '@/components/molecules';
import { ActionSheet, type SheetAction } from '@/components/organisms';
import { useConfirm } from '@/context/overlay';
import { translateError } from '@/i18n/errors';
import { formatInstant } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { refusal: RefusedClockEvent };

export function RefusalNotice({
  refusal: { discardEvent, item, recordedSession, retryEvent },
}: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useStackNavigation();
  const [isResolving, setIsResolving] = useState(false);
  const { at, type } = item.operation.event;
  const eventName = t(`time.refusal.events.${type}`);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('common.discard'),
      isDestructive: true,
      message: t(
        type === 'in' ? 'time.refusal.discardClockInMessage' : 'time.refusal.discardMessage',
      ),
      title: t('time.refusal.discardTitle'),
    });
    if (isConfirmed) {
      discardEvent();
    }
  }

  const correctionAction: SheetAction = {
    hint: t('time.refusal.enterManuallyHint'),
    icon: PenLine,
    label: t('time.refusal.enterManually'),
    onPress: () => navigation.navigate('WorkSessionEditor', { session: recordedSession }),
  };
  const actions: SheetAction[] = [
    ...(recordedSession ? [correctionAction] : []),
    { icon: RefreshCw, label: t('common.retry'), onPress: retryEvent },
    {
      icon: Trash,
      isDestructive: true,
      label: t('common.discard'),
      onPress: () => void confirmDiscard(),
    },
  ];

  return (
    <>
      <Notice
        action={{ label: t('time.refusal.action'), onPress: () => setIsResolving(true) }}
        message={t('time.refusal.message', {
          at: formatInstant(at),
          event: eventName,
          reason: translateError(item.errorCode ?? 'unknown'),
        })}
        tone="danger"
      />
      {isResolving && (
        <ActionSheet actions={actions} onClose={() => setIsResolving(false)} title={eventName} />
      )}
    </>
  );
}
