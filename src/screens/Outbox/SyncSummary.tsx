import type { ReactNode } from 'react';

import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Card, Column, Typography } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useSnapshotQuery } from '@/hooks/sync/useWorkingSet';
import { formatInstant } from '@/i18n/format';

type Props = { isOverdue: boolean };

export function SyncSummary({ isOverdue }: Props): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { dataUpdatedAt, isError } = useSnapshotQuery();

  return (
    <>
      <Card background="hero">
        <Column gap={2}>
          <Typography color="heroCaption" variant="caption">
            {t('sync.lastSync')}
          </Typography>
          <Typography color="onHero" tabular variant="heading">
            {formatInstant(new Date(dataUpdatedAt).toISOString())}
          </Typography>
        </Column>
      </Card>
      {!isConnected && <Notice icon={CloudOff} message={t('sync.offlineNotice')} />}
      {isConnected && isError && <Notice icon={CloudOff} message={t('sync.unreachableNotice')} />}
      {isOverdue && <Notice icon={ClockAlert} message={t('sync.overdueNotice')} tone="warning" />}
    </>
  );
}
