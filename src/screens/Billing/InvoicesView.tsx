import type { ReactNode } from 'react';

import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { Button, Typography } from '@/components/atoms';
import { AmountCard, SectionHeading, StatePanel } from '@/components/molecules';
import { useInvoiceList } from '@/hooks/billing/useInvoices';
import { formatDate, formatMoney } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { ConnectionNotice } from './ConnectionNotice';
import { InvoiceListScreen } from './InvoiceListScreen';

type Props = { controls: ReactNode; header: ReactNode; month: string; onShowLines: () => void };

export function InvoicesView({ controls, header, month, onShowLines }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const monthQuery = useInvoiceList({ month });
  const { data: openInvoices } = useInvoiceList({ openOnly: true });

  return (
    <InvoiceListScreen
      emptyState={
        <StatePanel
          action={{ label: t('invoices.reviewMonth'), onPress: onShowLines }}
          icon={FileText}
          message={t('invoices.emptyHint')}
          title={t('invoices.emptyTitle', { month: formatDate(month, 'month') })}
        />
      }
      header={header}
      query={monthQuery}
    >
      {controls}
      {monthQuery.data && <ConnectionNotice />}
      {openInvoices && (
        <AmountCard
          action={
            openInvoices.openCount > 0 && (
              <Button
                label={t('invoices.showOpen')}
                onPress={() => navigation.navigate('OpenInvoices')}
                variant="heroSoft"
              />
            )
          }
          amountCents={openInvoices.openCents}
          caption={t('invoices.openTotal')}
        />
      )}
      {monthQuery.data && monthQuery.data.items.length > 0 && (
        <SectionHeading
          title={formatDate(month, 'month')}
          trailing={
            <Typography color="muted" tabular variant="caption">
              {t('invoices.amountOpen', { amount: formatMoney(monthQuery.data.openCents) })}
            </Typography>
          }
        />
      )}
    </InvoiceListScreen>
  );
}
