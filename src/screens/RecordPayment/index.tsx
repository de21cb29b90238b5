import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { ScreenProps } from '@/navigation/types';

import { DateTimeField, FormTextField } from '@/components/molecules';
import { announceSuccess } from '@/components/organisms';
import { useConfirm } from '@/context/overlay';
import { calculateExcessCents, type InvoiceDetail } from '@/domain/billing';
import { type PaymentFormOutput, paymentFormSchema } from '@/domain/billingForms';
import { getCurrentDate } from '@/domain/calendar';
import { useRecordPayment } from '@/hooks/billing/useInvoices';
import { formatDecimal, formatMoney } from '@/i18n/format';
import { useDiscardGuard } from '@/navigation/useDiscardGuard';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { InvoiceFormScreen } from '../InvoiceDetail/InvoiceFormScreen';
import { InvoiceLoader } from '../InvoiceDetail/InvoiceLoader';

function PaymentForm({ invoice }: { invoice: InvoiceDetail }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useStackNavigation();
  const recordPayment = useRecordPayment(invoice.id);
  // Every attempt of this form sends the same id, so the server counts the payment once.
  const [paymentId] = useState(() => generateUuid());
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      amountCents: invoice.openCents > 0 ? formatDecimal(invoice.openCents / 100) : '',
      date: getCurrentDate(),
    },
    resolver: zodResolver(paymentFormSchema),
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  function confirmExcess(excessCents: number): Promise<boolean> {
    return confirm({
      confirmLabel: t('invoices.payment.excessConfirm'),
      message: t('invoices.payment.excessMessage', {
        excess: formatMoney(excessCents),
        open: formatMoney(invoice.openCents),
      }),
      title: t('invoices.payment.excessTitle'),
    });
  }

  async function submitPayment(values: PaymentFormOutput): Promise<void> {
    const payment = { ...values, id: paymentId };
    const excessCents = calculateExcessCents(invoice, payment);
    if (excessCents > 0 && !(await confirmExcess(excessCents))) {
      return;
    }
    recordPayment.mutate(payment, {
      onSuccess() {
        markSaved();
        announceSuccess(t('invoices.payment.recorded'));
        navigation.goBack();
      },
    });
  }

  return (
    <InvoiceFormScreen
      invoice={invoice}
      mutation={recordPayment}
      onSubmit={() => void handleSubmit(submitPayment)()}
      submitLabel={t('invoices.payment.save')}
      title={t('invoices.payment.record')}
    >
      <FormTextField
        control={control}
        hint={t('invoices.amountOpen', { amount: formatMoney(invoice.openCents) })}
        inputMode="decimal"
        label={t('invoices.payment.amount')}
        name="amountCents"
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateTimeField
            errorCode={fieldState.error?.message}
            label={t('invoices.payment.date')}
            maximumDate={getCurrentDate()}
            mode="date"
            onChange={field.onChange}
            value={field.value}
          />
        )}
      />
    </InvoiceFormScreen>
  );
}

export function RecordPaymentScreen({ route }: ScreenProps<'RecordPayment'>): ReactNode {
  const { t } = useTranslation();
  return (
    <InvoiceLoader invoiceId={route.params.invoiceId} title={t('invoices.payment.record')}>
      {(invoice) => <PaymentForm invoice={invoice} />}
    </InvoiceLoader>
  );
}
