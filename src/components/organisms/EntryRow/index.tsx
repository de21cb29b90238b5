import type { ReactNode } from 'react';

import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalEntry } from '@/domain/types';

import { Column, Pill, Row, Touchable, Typography } from '@/components/atoms';
import { SyncPill } from '@/components/molecules';
import { getCurrentDate, toLocalDate } from '@/domain/calendar';
import { formatDuration, formatRelativeDate } from '@/i18n/format';

type Props = { entry: LocalEntry; onPress: () => void; workerName: string | undefined };

export function EntryRow({ entry, onPress, workerName }: Props): ReactNode {
  const { t } = useTranslation();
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
          {entry.confidential && (
            <Pill icon={Lock} label={t('entries.confidential')} tone="danger" />
          )}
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
