import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import type { LocalEntry } from '@/domain/types';

import { Column, Row, Touchable, Typography } from '@/components/atoms';
import { ConfidentialPill, SyncPill } from '@/components/molecules';
import { getCurrentDate, toLocalDate } from '@/domain/calendar';
import { formatDuration, formatRelativeDate } from '@/i18n/format';

type Props = { entry: LocalEntry; onPress: () => void; workerName: string | undefined };

export function EntryRow({ entry, onPress, workerName }: Props): ReactNode {
  // "Synced" confirms today's changes; on older entries it would be noise.
  const showsSyncState =
    entry.syncState !== undefined || toLocalDate(entry.updatedAt) === getCurrentDate();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap={6} spread wrap>
        <Column gap={2} style={styles.heading}>
          <Typography variant="strong">{`${formatRelativeDate(entry.date)}, ${entry.startTime}`}</Typography>
          <Typography color="muted" variant="caption">
            {[formatDuration(entry.durationMinutes), workerName].filter(Boolean).join(' · ')}
          </Typography>
        </Column>
        <Row gap={6} wrap>
          {entry.confidential && <ConfidentialPill />}
          {showsSyncState && <SyncPill state={entry.syncState ?? 'synced'} />}
        </Row>
      </Row>
      <Typography numberOfLines={4}>{entry.text}</Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { maxWidth: '100%' },
  row: { gap: 8, paddingVertical: 13 },
});
