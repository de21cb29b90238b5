import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/domain/types';

import { Card, Meter, Row, Typography } from '@/components/atoms';
import { formatHourCount, formatHours } from '@/i18n/format';

type Props = { account: Schemas['TimeAccountResponse'] };

export function TargetCard({ account: { targetMinutes, workedMinutes } }: Props): ReactNode {
  const { t } = useTranslation();
  if (!targetMinutes) {
    return null;
  }
  return (
    <Card>
      <Row gap={4} spread wrap>
        <Typography color="muted" variant="caption">
          {t('time.account.worked')}
        </Typography>
        <Typography tabular variant="strong">
          {t('time.account.workedOfTarget', {
            target: formatHours(targetMinutes),
            worked: formatHourCount(workedMinutes),
          })}
        </Typography>
      </Row>
      <Meter label={t('time.account.worked')} percent={(workedMinutes / targetMinutes) * 100} />
      <Typography color="muted" variant="caption">
        {t('time.account.balanceHint')}
      </Typography>
    </Card>
  );
}
