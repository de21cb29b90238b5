import type { ReactNode } from 'react';

import Repeat from 'lucide-react-native/icons/repeat';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Column, Decoration, Icon, Row, Toggle, Typography } from '@/components/atoms';
import { DateTimeField } from '@/components/molecules';
import { type AppointmentFormValues, listOccurrenceDates } from '@/domain/appointmentForm';
import { addDays, DAYS_PER_WEEK } from '@/domain/calendar';
import { formatDate } from '@/i18n/format';

const DEFAULT_REPEAT_DAYS = 7 * DAYS_PER_WEEK;

export function RepeatCard(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<AppointmentFormValues>();
  const {
    field: { onChange, value: repeatUntil },
    fieldState,
  } = useController({ control, name: 'repeatUntil' });
  const [date, startTime] = useWatch({ control, name: ['date', 'startTime'] });
  const dates = listOccurrenceDates({ date, repeatUntil });
  const lastDate = dates.at(-1);

  return (
    <Card>
      <Row>
        <Decoration>
          <Icon color={repeatUntil ? 'primary' : 'muted'} glyph={Repeat} />
        </Decoration>
        <Column gap={2} grow>
          <Typography variant="strong">{t('appointments.repeat')}</Typography>
          <Typography color="muted" variant="caption">
            {t('appointments.repeatPattern', {
              time: startTime,
              weekday: formatDate(date, 'weekday'),
            })}
          </Typography>
        </Column>
        <Toggle
          label={t('appointments.repeat')}
          onChange={(isRepeated) =>
            onChange(isRepeated ? addDays(date, DEFAULT_REPEAT_DAYS) : null)
          }
          value={repeatUntil !== null}
        />
      </Row>
      {repeatUntil !== null && (
        <DateTimeField
          errorCode={fieldState.error?.message}
          hint={
            lastDate &&
            t('appointments.seriesSummary', { count: dates.length, date: formatDate(lastDate) })
          }
          label={t('appointments.repeatUntil')}
          mode="date"
          onChange={onChange}
          value={repeatUntil}
        />
      )}
    </Card>
  );
}
