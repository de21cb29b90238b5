import type { ReactNode } from 'react';

import { Card, Row, Typography } from '@/components/atoms';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

import { SyncStatus } from './SyncStatus';

export function StatusCard(): ReactNode {
  const { user } = useWorkingSet();
  return (
    <Card background="hero">
      <Row spread wrap>
        <Typography color="onHero" variant="heading">
          {user.displayName}
        </Typography>
        <SyncStatus />
      </Row>
    </Card>
  );
}
