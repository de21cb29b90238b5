import type { ReactNode } from 'react';

import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import type { InvoiceDetail } from '@/domain/billing';
import type { Schemas } from '@/domain/types';

import { Button, Card, Column, Typography } from '@/components/atoms';
import { EmailStatusPill, Notice, SectionHeading } from '@/components/molecules';
import { useSendInvoiceEmail } from '@/hooks/billing/useInvoices';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { i18n } from '@/i18n';
import { formatInstant } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { formatInvoiceTitle } from './invoiceTitle';

type Props = { invoice: InvoiceDetail };

function describeDelivery({ failure, sentAt, status }: Schemas['InvoiceEmailResponse']): string {
  if (sentAt !== null) {
    return formatInstant(sentAt);
  }
  if (status === 'queued') {
    return i18n.t(failure === null ? 'invoices.email.queuedHint' : 'invoices.email.retryHint');
  }
  return i18n.t(`invoices.email.failures.${failure ?? 'unavailable'}`);
}

function SendAction({ invoice }: Props): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirmedAction();
  const navigation = useStackNavigation();
  const isConnected = useIsConnected();
  const sendEmail = useSendInvoiceEmail(invoice.id);

  function confirmSending(): void {
    confirmAction(
      {
        confirmLabel: t('invoices.email.confirm'),
        message: t('invoices.email.confirmMessage', {
          invoice: formatInvoiceTitle(invoice),
          recipient: invoice.welfareOfficeEmail,
        }),
        title: t('invoices.email.confirmTitle'),
      },
      async () => {
        await sendEmail.mutateAsync();
      },
    );
  }

  return invoice.welfareOfficeEmail ? (
    <Button
      disabled={!isConnected}
      icon={Mail}
      label={t(invoice.email ? 'invoices.email.sendAgain' : 'invoices.email.send')}
      loading={sendEmail.isPending}
      onPress={confirmSending}
      variant="soft"
    />
  ) : (
    <Notice
      action={{
        label: t('invoices.email.addAddress'),
        onPress: () => navigation.navigate('WelfareOffices'),
      }}
      message={t('invoices.errors.welfare_office_email_missing')}
    />
  );
}

export function EmailSection({ invoice }: Props): ReactNode {
  const { t } = useTranslation();
  const { email } = invoice;
  return (
    <>
      <SectionHeading
        title={t('invoices.email.title')}
        trailing={email && <EmailStatusPill status={email.status} />}
      />
      <Card>
        <Column gap={2}>
          <Typography variant="captionStrong">
            {email?.recipient ?? invoice.welfareOfficeEmail ?? invoice.welfareOffice}
          </Typography>
          {email && (
            <Typography
              aria-live="polite"
              color={email.status === 'failed' ? 'danger' : 'muted'}
              variant="caption"
            >
              {describeDelivery(email)}
            </Typography>
          )}
        </Column>
        {invoice.canSendEmail && email?.status !== 'queued' && <SendAction invoice={invoice} />}
      </Card>
    </>
  );
}
