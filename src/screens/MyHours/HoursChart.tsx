import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WorkerHours } from '@/domain/workerHours';

import { Card, Column, Meter, Row, Typography } from '@/components/atoms';
import { CardList } from '@/components/molecules';
import { formatDate, formatHours } from '@/i18n/format';

type Props = { hours: WorkerHours };

/** The month's total and one bar per case, scaled to the largest. */
export function HoursChart({ hours: { items, month, totalMinutes } }: Props): ReactNode {
  const { t } = useTranslation();
  const maxMinutes = Math.max(...items.map(({ minutes }) => minutes));
  return (
    <>
      <Card background="hero">
        <Column accessible gap={4}>
          <Typography color="heroCaption" variant="caption">
            {t('time.hours.documented', { month: formatDate(month, 'month') })}
          </Typography>
          <Typography color="onHero" tabular variant="display">
            {formatHours(totalMinutes)}
          </Typography>
          <Typography color="heroCaption" variant="caption">
            {t('time.hours.caseCount', { count: items.length })}
          </Typography>
        </Column>
      </Card>
      <CardList>
        {items.map(({ caseId, caseName, minutes }) => {
          const name = caseName ?? t('time.hours.formerCase');
          return (
            <Column gap={8} key={caseId} style={styles.row}>
              <Row align="flex-start">
                <Column grow>
                  <Typography color={caseName ? 'text' : 'muted'} variant="strong">
                    {name}
                  </Typography>
                </Column>
                <Typography tabular variant="strong">
                  {formatHours(minutes)}
                </Typography>
              </Row>
              <Meter label={name} percent={(minutes / maxMinutes) * 100} />
            </Column>
          );
        })}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 16 },
});
