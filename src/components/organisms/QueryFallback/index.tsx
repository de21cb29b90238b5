import type { ReactNode } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';

import { LoadingCards, StatePanel } from '@/components/molecules';
import { getErrorCode } from '@/domain/errors';
import { translateError } from '@/i18n/errors';

type Props = {
  query: { error: unknown; isFetching: boolean; isPaused: boolean; refetch: () => unknown };
  skeletonHeights?: number[];
};

export function NoAccessPanel(): ReactNode {
  const { t } = useTranslation();
  return (
    <StatePanel
      icon={ShieldOff}
      message={t('common.noAccessHint')}
      title={t('common.errors.no_access')}
    />
  );
}

/** What a screen shows while query has no data: no access, offline, an error or a skeleton. */
export function QueryFallback({ query, skeletonHeights }: Props): ReactNode {
  const { t } = useTranslation();
  const errorCode = getErrorCode(query.error);

  if (errorCode === 'no_access') {
    return <NoAccessPanel />;
  }
  if (query.isPaused) {
    return (
      <StatePanel icon={CloudOff} message={t('common.offlineHint')} title={t('common.offline')} />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <StatePanel
        action={{ icon: RefreshCw, label: t('common.retry'), onPress: query.refetch }}
        icon={CircleAlert}
        message={translateError(errorCode)}
        title={t('common.loadFailed')}
        tone="warning"
      />
    );
  }
  return <LoadingCards heights={skeletonHeights} />;
}
