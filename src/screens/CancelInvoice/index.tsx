import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '@/domain/billing';
import type { Schemas } from '@/domain/types';
import type { ScreenProps } from '@/navigation/types';

import { FormTextField, Notice } from '@/components/molecules';
import { announceSuccess } from '@/components/organisms';
import { useConfirm } from '@/context/overlay';
import { cancellationFormSchema } from '@/domain/billingForms';
import { useCancelInvoice } from '@/hooks/billing/useInvoices';
import { formatMoney } from '@/i18n/format';
import { useDiscardGuard } from '@/navigation/useDiscardGuard';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { InvoiceFormScreen } from '../InvoiceDetail/InvoiceFormScreen';
import { InvoiceLoader } from '../InvoiceDetail/InvoiceLoader';

function CancellationForm({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useStackNavigation();
  const cancelInvoice = useCancelInvoice(invoice.id);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(cancellationFormSchema),
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  async function submitCancellation(request: Schemas['CancellationRequest']): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('invoices.cancel.confirm'),
      isDestructive: true,
      message: t('invoices.cancel.confirmMessage', { amount: formatMoney(invoice.amountCents) }),
      title: t('invoices.cancel.confirmTitle', { number: invoice.number }),
    });
    if (!isConfirmed) {
      return;
    }
    cancelInvoice.mutate(request, {
      onSuccess() {
        markSaved();
        announceSuccess(t('invoices.cancel.success'));
        navigation.goBack();
      },
    });
  }

  return (
    <InvoiceFormScreen
      invoice={invoice}
      mutation={cancelInvoice}
      onSubmit={() => void handleSubmit(submitCancellation)()}
      submitLabel={t('invoices.cancel.action')}
      title={t('invoices.cancel.action')}
    >
      <FormTextField
        control={control}
        hint={t('invoices.cancel.reasonHint')}
        label={t('invoices.cancel.reason')}
        multiline
        name="reason"
      />
      <Notice message={t('invoices.cancel.effect')} />
    </InvoiceFormScreen>
  );
}

export function CancelInvoiceScreen({ route }: ScreenProps<'CancelInvoice'>): ReactNode {
  const { t } = useTranslation();
  return (
    <InvoiceLoader invoiceId={route.params.invoiceId} title={t('invoices.cancel.action')}>
      {(invoice) => <CancellationForm invoice={invoice} />}
    </InvoiceLoader>
  );
}
