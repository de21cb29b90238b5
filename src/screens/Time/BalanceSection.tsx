import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/domain/types';

import { LoadingCards, Notice } from '@/components/molecules';
import { BalanceCards } from '@/components/organisms';
import { getErrorCode } from '@/domain/errors';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { translateError } from '@/i18n/errors';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { query: UseQueryResult<Schemas['TimeAccountResponse']> };

export function BalanceSection({ query: { data, error, refetch } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isConnected = useIsConnected();

  if (isConnected && !data) {
    return error ? (
      <Notice
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
        message={`${t('time.account.title')}: ${translateError(getErrorCode(error))}`}
        tone="warning"
      />
    ) : (
      <LoadingCards heights={[76]} />
    );
  }
  return (
    <>
      {data && (
        <BalanceCards account={data} onPress={() => navigation.navigate('TimeAccount', {})} />
      )}
      {!isConnected && <Notice icon={CloudOff} message={t('time.account.offline')} />}
    </>
  );
}
