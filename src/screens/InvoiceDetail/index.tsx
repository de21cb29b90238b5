import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { Button } from '@/components/atoms';
import { SectionHeading, StackHeader } from '@/components/molecules';
import { PositionList } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useRefresh } from '@/hooks/sync/useRefresh';

import { BilledCaseHeading } from '../Billing/BilledCaseHeading';
import { ConnectionNotice } from '../Billing/ConnectionNotice';
import { BalanceCard } from './BalanceCard';
import { CancellationLink } from './CancellationLink';
import { DraftActions } from './DraftActions';
import { EmailSection } from './EmailSection';
import { InvoiceLoader } from './InvoiceLoader';
import { InvoiceMenu } from './InvoiceMenu';
import { formatInvoiceTitle } from './invoiceTitle';
import { PaymentList } from './PaymentList';
import { PdfActions } from './PdfActions';

export function InvoiceDetailScreen({
  navigation,
  route,
}: ScreenProps<'InvoiceDetail'>): ReactNode {
  const { invoiceId } = route.params;
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const refresh = useRefresh();

  return (
    <InvoiceLoader invoiceId={invoiceId} title={t('invoices.kinds.invoice')}>
      {(invoice) => (
        <ScrollScreen
          footer={
            invoice.openCents > 0 && (
              <Button
                disabled={!isConnected}
                label={t('invoices.payment.record')}
                onPress={() => navigation.navigate('RecordPayment', { invoiceId })}
              />
            )
          }
          header={
            <StackHeader
              title={formatInvoiceTitle(invoice)}
              trailing={<InvoiceMenu invoice={invoice} />}
            />
          }
          refresh={refresh}
        >
          <BilledCaseHeading item={invoice} />
          <ConnectionNotice />
          <BalanceCard invoice={invoice} />
          {invoice.status === 'draft' && <DraftActions invoice={invoice} />}
          <CancellationLink invoice={invoice} />
          {invoice.pdfFileKey !== null && (
            <PdfActions fileKey={invoice.pdfFileKey} invoice={invoice} />
          )}
          <SectionHeading title={t('invoices.positions')} />
          <PositionList positions={invoice.positions} />
          {invoice.payments.length > 0 && <PaymentList invoice={invoice} />}
          {(invoice.canSendEmail || invoice.email !== null) && <EmailSection invoice={invoice} />}
        </ScrollScreen>
      )}
    </InvoiceLoader>
  );
}
