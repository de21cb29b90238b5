import type { ReactNode } from 'react';

import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Entry } from '@/domain/types';

import { Card, Column, Divider, Pill, Row, Typography } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { findChangedFields, type TextSegment } from '@/domain/entryDiff';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatDuration } from '@/i18n/format';

import { formatField } from './formatField';
import { MarkedText } from './MarkedText';

type Props = {
  children: ReactNode;
  entry: Entry;
  otherEntry: Entry;
  segments: TextSegment[];
  subtitle: string;
  title: string;
};

/** Shows entry with everything marked that differs from otherEntry. */
export function VersionCard({
  children,
  entry,
  otherEntry,
  segments,
  subtitle,
  title,
}: Props): ReactNode {
  const { t } = useTranslation();
  const workingSet = useWorkingSet();
  const changedFields = entry.deleted ? [] : findChangedFields(entry, otherEntry);

  return (
    <Card>
      <Row gap={6} spread wrap>
        <Column gap={2} style={styles.heading}>
          <Typography role="heading" variant="strong">
            {title}
          </Typography>
          <Typography color="muted" variant="caption">
            {subtitle}
          </Typography>
        </Column>
        {!entry.deleted && (
          <Pill
            label={formatDuration(entry.durationMinutes)}
            tone={entry.durationMinutes === otherEntry.durationMinutes ? 'neutral' : 'warning'}
          />
        )}
      </Row>
      {entry.deleted ? (
        <Notice icon={Trash} message={t('sync.conflict.deleted')} tone="warning" />
      ) : (
        <MarkedText segments={segments} />
      )}
      {changedFields.length > 0 && <Divider />}
      {changedFields.map((field) => (
        <Row gap={6} key={field} spread wrap>
          <Typography color="muted" variant="caption">
            {t(`sync.conflict.fields.${field}`)}
          </Typography>
          <MarkedText
            segments={[{ isChanged: true, text: formatField(field, entry, workingSet) }]}
          />
        </Row>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexBasis: 140, flexGrow: 1, flexShrink: 1 },
});
