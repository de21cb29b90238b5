import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { Invoice } from '@/domain/billing';

import { Notice } from '@/components/molecules';
import { useBillingLines } from '@/hooks/billing/useBillingLines';
import { useRefetchOnFocus } from '@/navigation/useRefetchOnFocus';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { CreateInvoicesButton } from '../Billing/CreateInvoicesButton';
import { MissingDetailsNotices } from '../Billing/MissingDetailsNotices';

type Props = { invoice: Invoice };

/** The next step towards issuing a draft. */
export function DraftActions({ invoice }: Props): ReactNode {
  const { caseId, month } = invoice;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { lines, query } = useBillingLines(month);
  useRefetchOnFocus(query);

  if (invoice.missingDetails.length > 0) {
    return <MissingDetailsNotices items={[invoice]} />;
  }
  if (lines && !lines.some((line) => line.caseId === caseId && line.reviewed)) {
    return (
      <Notice
        action={{
          label: t('invoices.draft.reviewAgain'),
          // A new review deletes this draft, so its screen must leave the stack.
          onPress: () => navigation.replace('BillingLine', { caseId, month }),
        }}
        message={t('invoices.draft.outdated')}
        tone="warning"
      />
    );
  }
  return (
    <>
      <Notice message={t('invoices.draft.complete')} tone="success" />
      <CreateInvoicesButton month={month} />
    </>
  );
}
