import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ServiceRow } from '@/domain/serviceRecords';

import { Column, Row, Typography } from '@/components/atoms';
import { CardList } from '@/components/molecules';
import { formatDate, formatHours } from '@/i18n/format';

type Props = { caseName: string | undefined; rows: ServiceRow[]; totalMinutes: number };

/** The client reads this list, so a confidential row has neither its text nor a label. */
export function ServiceRows({ caseName, rows, totalMinutes }: Props): ReactNode {
  const { t } = useTranslation();
  const visitCount = t('serviceRecords.visitCount', { count: rows.length });
  return (
    <CardList>
      {rows.map(({ date, durationMinutes, endTime, entryId, startTime, text }) => (
        // Focusable, so that a keyboard or switch can scroll through the rows before signing.
        <Column accessible gap={2} key={entryId} style={styles.row} tabIndex={0}>
          <Row align="flex-start" gap={4} spread wrap>
            <Typography variant="strong">{`${formatDate(date, 'dayMonthShort')} · ${startTime}–${endTime}`}</Typography>
            <Typography style={styles.hours} tabular variant="strong">
              {formatHours(durationMinutes)}
            </Typography>
          </Row>
          {text ? (
            <Typography color="muted" variant="caption">
              {text}
            </Typography>
          ) : null}
        </Column>
      ))}
      <Row spread style={styles.row}>
        <Typography color="muted" variant="caption">
          {caseName ? `${caseName} · ${visitCount}` : visitCount}
        </Typography>
        <Typography style={styles.hours} tabular variant="heading">
          {formatHours(totalMinutes)}
        </Typography>
      </Row>
    </CardList>
  );
}

const styles = StyleSheet.create({
  hours: { flexShrink: 0 },
  row: { paddingVertical: 13 },
});
