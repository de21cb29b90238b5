import type { ReactNode } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import type { InvoiceDetail, Payment } from '@/domain/billing';

import { Button, Pill } from '@/components/atoms';
import { CardList, ListRow, SectionHeading } from '@/components/molecules';
import { announceSuccess } from '@/components/organisms';
import { useVoidPayment } from '@/hooks/billing/useInvoices';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatDate, formatMoney } from '@/i18n/format';

type Props = { invoice: InvoiceDetail };

function PaymentRow({ invoiceId, payment }: { invoiceId: string; payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirmedAction();
  const isConnected = useIsConnected();
  const voidPayment = useVoidPayment(invoiceId);
  const amount = formatMoney(payment.amountCents);
  const date = formatDate(payment.date);

  function confirmVoiding(): void {
    confirmAction(
      {
        confirmLabel: t('invoices.payment.voidConfirm'),
        isDestructive: true,
        message: t('invoices.payment.voidMessage', { amount, date }),
        title: t('invoices.payment.voidTitle'),
      },
      async () => {
        await voidPayment.mutateAsync(payment.id);
        announceSuccess(t('invoices.payment.voidSuccess'));
      },
    );
  }

  return (
    <ListRow
      subtitle={date}
      title={amount}
      trailing={
        payment.voidedAt === null ? (
          <Button
            disabled={!isConnected}
            label={t('invoices.payment.void')}
            loading={voidPayment.isPending}
            onPress={confirmVoiding}
            variant="text"
          />
        ) : (
          <Pill icon={Ban} label={t('invoices.payment.voided')} />
        )
      }
    />
  );
}

export function PaymentList({ invoice }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('invoices.payment.listTitle')} />
      <CardList>
        {invoice.payments.map((payment) => (
          <PaymentRow invoiceId={invoice.id} key={payment.id} payment={payment} />
        ))}
      </CardList>
    </>
  );
}
