import type { ReactNode } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules';
import { useIsConnected } from '@/hooks/sync/useIsConnected';

export function ConnectionNotice(): ReactNode {
  const { t } = useTranslation();
  return useIsConnected() ? null : <Notice icon={CloudOff} message={t('billing.offline')} />;
}
