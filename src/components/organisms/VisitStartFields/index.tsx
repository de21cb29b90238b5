import type { ReactNode } from 'react';

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/atoms';
import { DateTimeField } from '@/components/molecules';

type Props = { maximumDate?: string };
type VisitStart = { date: string; startTime: string };

const DATE_WIDTH = 160;
const TIME_WIDTH = 110;

/** Edits `date` and `startTime` of the surrounding FormProvider. */
export function VisitStartFields({ maximumDate }: Props): ReactNode {
  const { t } = useTranslation();
  const date = useController<VisitStart>({ name: 'date' });
  const startTime = useController<VisitStart>({ name: 'startTime' });
  const { fontScale } = useWindowDimensions();
  return (
    <Row align="flex-start" wrap>
      <Column style={[styles.field, { flexBasis: DATE_WIDTH * fontScale }]}>
        <DateTimeField
          errorCode={date.fieldState.error?.message}
          label={t('entries.date')}
          maximumDate={maximumDate}
          mode="date"
          onChange={date.field.onChange}
          value={date.field.value}
        />
      </Column>
      <Column style={[styles.field, { flexBasis: TIME_WIDTH * fontScale }]}>
        <DateTimeField
          label={t('entries.startTime')}
          mode="time"
          onChange={startTime.field.onChange}
          value={startTime.field.value}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
});
