import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';

import { Button } from '@/components/atoms';
import { Notice, StatePanel } from '@/components/molecules';
import { ScrollScreen } from '@/components/templates';
import { useBackButton } from '@/context/device';
import { useUnlockMethod } from '@/hooks/device/useUnlockMethod';
import { useSessionController } from '@/hooks/session/useSession';
import { useSignOut } from '@/hooks/session/useSignOut';
import { useUnsentCount } from '@/hooks/session/useUnsentCount';
import { useStoreSelector } from '@/store';
import { selectIsPasscodeOffered } from '@/store/session';

import { UNLOCK_ICONS } from './unlockIcons';

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const controller = useSessionController();
  const signOut = useSignOut();
  const unsentCount = useUnsentCount();
  const unlockMethod = useUnlockMethod() ?? 'passcode';
  const hasFailed = useStoreSelector((state) => state.session.failedUnlockCount > 0);
  const isPasscodeOffered = useStoreSelector(selectIsPasscodeOffered);
  const icon = UNLOCK_ICONS[isPasscodeOffered ? 'passcode' : unlockMethod];

  // The hidden screens must receive neither Back nor keystrokes.
  useBackButton(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ScrollScreen>
      <StatePanel
        icon={icon}
        largeTitle
        message={t('auth.lockedHint')}
        title={t('auth.lockedTitle')}
      />
      {unsentCount > 0 && (
        <Notice icon={CloudUpload} message={t('auth.lockedUnsent', { count: unsentCount })} />
      )}
      {hasFailed && (
        <Notice
          message={t(isPasscodeOffered ? 'auth.passcodeHint' : 'auth.unlockFailed')}
          tone="warning"
        />
      )}
      <Button
        icon={icon}
        label={t(isPasscodeOffered ? 'auth.usePasscode' : 'auth.unlock')}
        onPress={() => void controller.unlockApp()}
      />
      <Button label={t('auth.signOut')} onPress={() => void signOut()} variant="text" />
    </ScrollScreen>
  );
}
