import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Invoice } from '@/domain/billing';

import { Column, Row, Touchable, Typography } from '@/components/atoms';
import { AmountRow, EmailStatusPill, InvoiceStatusPills } from '@/components/molecules';
import { formatDate, formatMoney } from '@/i18n/format';

type Props = { invoice: Invoice; onPress: () => void; showsMonth?: boolean };

export function InvoiceRow({ invoice, onPress, showsMonth }: Props): ReactNode {
  const { t } = useTranslation();
  const details = [
    invoice.number,
    showsMonth && formatDate(invoice.month, 'month'),
    invoice.welfareOffice,
  ];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column gap={2}>
        <AmountRow amountCents={invoice.amountCents} label={invoice.caseName} />
        <Typography color="muted" variant="caption">
          {details.filter(Boolean).join(' · ')}
        </Typography>
      </Column>
      <Row gap={6} spread wrap>
        <Row gap={6} wrap>
          <InvoiceStatusPills invoice={invoice} />
          {invoice.emailStatus && <EmailStatusPill status={invoice.emailStatus} />}
        </Row>
        {invoice.status === 'partPaid' && (
          <Typography color="muted" tabular variant="caption">
            {t('invoices.amountOpen', { amount: formatMoney(invoice.openCents) })}
          </Typography>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 13 },
});
