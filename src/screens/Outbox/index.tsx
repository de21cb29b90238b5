import type { ReactNode } from 'react';

import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms';
import { StackHeader, StatePanel } from '@/components/molecules';
import { ListScreen } from '@/components/templates';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useUnsentChanges } from '@/hooks/sync/useUnsentChanges';

import { ChangeCard } from './ChangeCard';
import { ReminderNotice } from './ReminderNotice';
import { SyncSummary } from './SyncSummary';

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const refresh = useRefresh();
  const { isOverdue, pendingChanges, refusedChanges } = useUnsentChanges();

  return (
    <ListScreen
      data={[...refusedChanges, ...pendingChanges]}
      emptyState={
        <StatePanel
          icon={CloudCheck}
          message={t('sync.emptyHint')}
          title={t('sync.emptyTitle')}
          tone="success"
        />
      }
      footer={
        <Button
          disabled={!isConnected}
          icon={RefreshCw}
          label={t('sync.syncNow')}
          loading={refresh.refreshing}
          onPress={refresh.onRefresh}
        />
      }
      header={<StackHeader title={t('sync.outbox')} />}
      keyExtractor={({ id }) => id}
      listFooter={pendingChanges.length > 0 && <ReminderNotice />}
      refresh={refresh}
      renderItem={({ item }) => <ChangeCard change={item} refusedChanges={refusedChanges} />}
      spaced
    >
      <SyncSummary isOverdue={isOverdue} />
    </ListScreen>
  );
}
