import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, Meter, Row, Typography } from '@/components/atoms';
import { InvoiceStatusPills } from '@/components/molecules';
import { type Invoice, isPayable } from '@/domain/billing';
import { formatDate, formatMoney } from '@/i18n/format';

type Props = { invoice: Invoice };

function LabelledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible gap={4} spread wrap>
      <Typography color="muted" variant="caption">
        {label}
      </Typography>
      <Typography tabular variant="captionStrong">
        {value}
      </Typography>
    </Row>
  );
}

export function BalanceCard({ invoice }: Props): ReactNode {
  const { t } = useTranslation();
  const { amountCents, dueDate, issueDate, openCents, paidCents } = invoice;

  return (
    <Card>
      <Row gap={8} spread wrap>
        <Typography tabular variant="title">
          {formatMoney(amountCents)}
        </Typography>
        <Row gap={6} wrap>
          <InvoiceStatusPills invoice={invoice} />
        </Row>
      </Row>
      {issueDate !== null && (
        <>
          {paidCents > 0 ? (
            <Meter label={t('invoices.received')} percent={(paidCents / amountCents) * 100} />
          ) : (
            <Divider />
          )}
          <Column gap={6}>
            {paidCents > 0 && (
              <LabelledValue label={t('invoices.received')} value={formatMoney(paidCents)} />
            )}
            {invoice.status === 'partPaid' && (
              <LabelledValue label={t('invoices.stillOpen')} value={formatMoney(openCents)} />
            )}
            {isPayable(invoice) && paidCents > amountCents && (
              <LabelledValue
                label={t('invoices.overpaid')}
                value={formatMoney(paidCents - amountCents)}
              />
            )}
            <LabelledValue label={t('invoices.issueDate')} value={formatDate(issueDate)} />
            {dueDate !== null && openCents > 0 && (
              <LabelledValue label={t('invoices.dueDate')} value={formatDate(dueDate)} />
            )}
          </Column>
        </>
      )}
    </Card>
  );
}
