import type { ReactNode } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { AmountCard, StackHeader, StatePanel } from '@/components/molecules';
import { useInvoiceList } from '@/hooks/billing/useInvoices';

import { ConnectionNotice } from '../Billing/ConnectionNotice';
import { InvoiceListScreen } from '../Billing/InvoiceListScreen';

export function OpenInvoicesScreen({ navigation }: ScreenProps<'OpenInvoices'>): ReactNode {
  const { t } = useTranslation();
  const query = useInvoiceList({ openOnly: true });

  return (
    <InvoiceListScreen
      emptyState={
        <StatePanel
          action={{ label: t('billing.backToBilling'), onPress: () => navigation.goBack() }}
          icon={CircleCheck}
          message={t('invoices.allPaidHint')}
          title={t('invoices.allPaidTitle')}
          tone="success"
        />
      }
      header={<StackHeader title={t('invoices.openTitle')} />}
      query={query}
      showsMonth
    >
      <ConnectionNotice />
      {query.data && query.data.openCount > 0 && (
        <AmountCard
          amountCents={query.data.openCents}
          caption={t('invoices.openCount', { count: query.data.openCount })}
        />
      )}
    </InvoiceListScreen>
  );
}
