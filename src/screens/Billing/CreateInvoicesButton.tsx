import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms';
import { announceError, announceFailure, announceSuccess } from '@/components/organisms';
import { useConfirm } from '@/context/overlay';
import { type BillingLine, selectReviewedLines, sumAmountCents } from '@/domain/billing';
import { useCreateInvoices, useReloadLines } from '@/hooks/billing/useBillingLines';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { formatDate, formatMoney } from '@/i18n/format';

type Props = { disabled?: boolean; month: string; onCreated?: () => void; variant?: 'hero' };

export function CreateInvoicesButton({ disabled, month, onCreated, variant }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isConnected = useIsConnected();
  const reloadLines = useReloadLines();
  const createInvoices = useCreateInvoices();

  function confirmLines(lines: BillingLine[]): Promise<boolean> {
    const draftCount = lines.filter((line) => line.missingDetails.length > 0).length;
    const paragraphs = [
      t('billing.create.total', {
        amount: formatMoney(sumAmountCents(lines)),
        month: formatDate(month, 'monthYear'),
      }),
      draftCount < lines.length && t('billing.create.effect'),
      draftCount > 0 && t('billing.create.drafts', { count: draftCount }),
    ];
    return confirm({
      confirmLabel: t('billing.create.confirm', { count: lines.length }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      title: t('billing.create.title', { count: lines.length }),
    });
  }

  async function invoiceReviewedLines(): Promise<void> {
    // The confirmation must include other managers' reviews, which the server invoices too.
    const lines = selectReviewedLines(await reloadLines.mutateAsync(month));
    if (lines.length === 0) {
      announceError('nothing_reviewed');
      return;
    }
    if (!(await confirmLines(lines))) {
      return;
    }
    const invoices = await createInvoices.mutateAsync({
      amountCents: sumAmountCents(lines),
      month,
    });
    if (invoices.length === 0) {
      announceError('nothing_reviewed');
      return;
    }
    const issuedCount = invoices.filter(({ status }) => status !== 'draft').length;
    announceSuccess(
      issuedCount > 0
        ? t('billing.create.issued', { count: issuedCount })
        : t('billing.create.drafted', { count: invoices.length }),
    );
    onCreated?.();
  }

  return (
    <Button
      disabled={!isConnected || disabled}
      label={t('billing.create.action')}
      loading={reloadLines.isPending || createInvoices.isPending}
      onPress={() => void invoiceReviewedLines().catch(announceFailure)}
      variant={variant}
    />
  );
}
