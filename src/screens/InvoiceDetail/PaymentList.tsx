import type { ReactNode } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import type { InvoiceDetail, Payment } from '@/domain/billing';

import { Button, Pill } from '@/components/atoms';
import { CardList, ListRow, SectionHeading } from '@/components/molecules';
import { announceError, announceSuccess } from '@/components/organisms';
import { useConfirm } from '@/context/overlay';
import { getErrorCode } from '@/domain/errors';
import { useVoidPayment } from '@/hooks/billing/useInvoices';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { formatDate, formatMoney } from '@/i18n/format';

type Props = { invoice: InvoiceDetail };

function PaymentRow({ invoiceId, payment }: { invoiceId: string; payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isConnected = useIsConnected();
  const voidPayment = useVoidPayment(invoiceId);
  const amount = formatMoney(payment.amountCents);
  const date = formatDate(payment.date);

  async function confirmVoiding(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('invoices.payment.voidConfirm'),
      isDestructive: true,
      message: t('invoices.payment.voidMessage', { amount, date }),
      title: t('invoices.payment.voidTitle'),
    });
    if (isConfirmed) {
      await voidPayment.mutateAsync(payment.id);
      announceSuccess(t('invoices.payment.voidSuccess'));
    }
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
            onPress={() =>
              void confirmVoiding().catch((error: unknown) => announceError(getErrorCode(error)))
            }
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
