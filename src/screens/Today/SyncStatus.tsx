import type { ReactNode } from 'react';

import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/atoms';
import { useOutboxItems } from '@/hooks/sync/useOutboxItems';
import { selectUserItems } from '@/session/outboxIndex';

export function SyncStatus(): ReactNode {
  const { t } = useTranslation();
  const count = selectUserItems(useOutboxItems()).length;
  return count === 0 ? (
    <Pill icon={Check} label={t('sync.allSynced')} tone="hero" />
  ) : (
    <Pill icon={CloudUpload} label={t('sync.pendingCount', { count })} tone="hero" />
  );
}
