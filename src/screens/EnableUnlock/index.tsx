import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms';
import { Notice, StatePanel } from '@/components/molecules';
import { ScrollScreen } from '@/components/templates';
import { useUnlockMethod } from '@/hooks/device/useUnlockMethod';
import { useSessionController } from '@/hooks/session/useSession';

import { UNLOCK_ICONS } from '../Unlock/unlockIcons';

export function EnableUnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const controller = useSessionController();
  const unlockMethod = useUnlockMethod() ?? 'passcode';
  const [status, setStatus] = useState<'failed' | 'idle' | 'pending'>('idle');

  function enableUnlock(): void {
    setStatus('pending');
    controller.enableUnlock().catch(() => setStatus('failed'));
  }

  return (
    <ScrollScreen>
      <StatePanel
        icon={UNLOCK_ICONS[unlockMethod]}
        largeTitle
        message={t('auth.enableHint')}
        title={t('auth.enableTitle')}
      />
      {status === 'failed' && <Notice message={t('auth.enableFailed')} tone="warning" />}
      <Button
        icon={UNLOCK_ICONS[unlockMethod]}
        label={t(`auth.enable.${unlockMethod}`)}
        loading={status === 'pending'}
        onPress={enableUnlock}
      />
    </ScrollScreen>
  );
}
