import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { Button, Column, Typography } from '@/components/atoms';
import { Notice, StackHeader } from '@/components/molecules';
import { QrCodeCard } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { formatInstant } from '@/i18n/format';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactNode {
  const { t } = useTranslation();
  const { displayName: name, signInCode } = route.params;

  return (
    <ScrollScreen
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      header={<StackHeader title={t('auth.codeLabel')} />}
    >
      <Column gap={4}>
        <Typography centered variant="heading">
          {name}
        </Typography>
        <Typography centered color="muted" variant="caption">
          {t('team.code.instructions')}
        </Typography>
      </Column>
      <QrCodeCard
        fileName={t('team.code.fileName')}
        imageCaption={signInCode.code}
        label={t('team.code.qrLabel', { name })}
        shareLabel={t('common.share')}
        value={signInCode.code}
      >
        <Column gap={2}>
          <Typography centered selectable tabular variant="strong">
            {signInCode.code}
          </Typography>
          <Typography centered color="muted" variant="caption">
            {t('team.code.expiry', { instant: formatInstant(signInCode.expiresAt) })}
          </Typography>
        </Column>
      </QrCodeCard>
      <Notice message={t('team.code.warning', { name })} tone="warning" />
    </ScrollScreen>
  );
}
