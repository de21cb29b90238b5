import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { BillingLine, Invoice } from '@/domain/billing';

import { Column, Typography } from '@/components/atoms';
import { formatDate } from '@/i18n/format';

type Props = { item: BillingLine | Invoice };

export function BilledCaseHeading({ item }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={2}>
      <Typography role="heading" variant="title">
        {item.caseName}
      </Typography>
      <Typography color="muted" variant="caption">
        {`${formatDate(item.month, 'monthYear')} · ${t(`cases.helpTypes.${item.helpType}`)}`}
      </Typography>
      <Typography
        color="muted"
        variant="caption"
      >{`${item.welfareOffice} · ${item.clientRef}`}</Typography>
    </Column>
  );
}
