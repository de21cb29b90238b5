import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Typography } from '@/components/atoms';
import { Notice, StatePanel } from '@/components/molecules';
import { CameraScanner } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { usePermission } from '@/hooks/device/usePermission';
import { useUnlockMethod } from '@/hooks/device/useUnlockMethod';
import { useSignIn } from '@/hooks/session/useSignIn';
import { translateError } from '@/i18n/errors';
import { useStoreSelector } from '@/store';

import { CodeSheet } from './CodeSheet';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const unlockMethod = useUnlockMethod();
  const cameraPermission = usePermission('camera');
  const { errorCode, isPending, retryCode, submitCode, submitScan } = useSignIn();
  const signOutReason = useStoreSelector((state) => state.session.signOutReason);
  const [isTyping, setIsTyping] = useState(false);

  if (unlockMethod === undefined) {
    return null;
  }
  // Without a passcode the session cannot be stored, and the exchange would spend the code.
  if (unlockMethod === null) {
    return (
      <ScrollScreen>
        <StatePanel
          action={{ label: t('common.openSettings'), onPress: cameraPermission.openSettings }}
          icon={LockKeyhole}
          largeTitle
          message={t('auth.noPasscodeHint')}
          title={t('auth.noPasscodeTitle')}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen>
      <Column gap={0} style={styles.brand}>
        <Typography centered role="heading" variant="title">
          {t('common.appName')}
        </Typography>
        <Typography centered color="muted" variant="caption">
          {t('auth.tagline')}
        </Typography>
      </Column>
      {signOutReason && signOutReason !== 'manual' && <Notice message={t('auth.signedOut')} />}
      <Column gap={26} style={styles.scanner}>
        <CameraScanner onScan={submitScan} permission={cameraPermission} />
        {errorCode && !isTyping ? (
          <Notice
            action={
              errorCode === 'invalid_code'
                ? undefined
                : { label: t('common.retry'), onPress: retryCode }
            }
            message={translateError(errorCode)}
            tone="danger"
          />
        ) : (
          <Column gap={10}>
            <Typography aria-live="polite" centered variant="heading">
              {t(isPending ? 'auth.checkingCode' : 'auth.scanTitle')}
            </Typography>
            <Typography centered color="muted" variant="caption">
              {t('auth.scanHint')}
            </Typography>
          </Column>
        )}
      </Column>
      <Button
        icon={KeyboardIcon}
        label={t('auth.enterCode')}
        onPress={() => setIsTyping(true)}
        variant="soft"
      />
      <Typography centered color="muted" variant="caption">
        {t('auth.privacy')}
      </Typography>
      {isTyping && (
        <CodeSheet
          errorCode={errorCode}
          isPending={isPending}
          onClose={() => setIsTyping(false)}
          onSubmit={submitCode}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { marginTop: 32 },
  scanner: { flexGrow: 1, justifyContent: 'center', paddingVertical: 16 },
});
