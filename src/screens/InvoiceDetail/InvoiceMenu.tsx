import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms';
import { ActionSheet, announceError } from '@/components/organisms';
import { type Invoice, isPayable } from '@/domain/billing';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { formatInvoiceTitle } from './invoiceTitle';

type Props = { invoice: Invoice };

export function InvoiceMenu({ invoice }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const hasPayments = invoice.paidCents > 0;

  function startCancellation(): void {
    if (hasPayments) {
      announceError('invoice_has_payments');
    } else {
      navigation.navigate('CancelInvoice', { invoiceId: invoice.id });
    }
  }

  const actions = [
    {
      icon: FolderOpen,
      label: t('billing.openCase'),
      onPress: () => navigation.push('CaseDetail', { caseId: invoice.caseId }),
    },
    invoice.status === 'paid' && {
      icon: Banknote,
      label: t('invoices.payment.recordAnother'),
      onPress: () => navigation.navigate('RecordPayment', { invoiceId: invoice.id }),
    },
    isPayable(invoice) && {
      hint: hasPayments ? t('invoices.cancel.voidFirst') : undefined,
      icon: Ban,
      isDestructive: true,
      label: t('invoices.cancel.action'),
      onPress: startCancellation,
    },
  ].filter((action) => action !== false);

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          actions={actions}
          onClose={() => setIsOpen(false)}
          title={formatInvoiceTitle(invoice)}
        />
      )}
    </>
  );
}
