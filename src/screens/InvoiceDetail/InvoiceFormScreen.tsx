import type { ComponentProps, ReactNode } from 'react';

import type { Invoice } from '@/domain/billing';

import { AmountCard, StackHeader } from '@/components/molecules';
import { MutationButton } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { useIsConnected } from '@/hooks/sync/useIsConnected';

import { formatInvoiceTitle } from './invoiceTitle';

type Props = {
  children: ReactNode;
  invoice: Invoice;
  mutation: ComponentProps<typeof MutationButton>['mutation'];
  onSubmit: () => void;
  submitLabel: string;
  title: string;
};

/** A form below the invoice that it changes. */
export function InvoiceFormScreen({
  children,
  invoice,
  mutation,
  onSubmit,
  submitLabel,
  title,
}: Props): ReactNode {
  const isConnected = useIsConnected();
  return (
    <ScrollScreen
      footer={
        <MutationButton
          isConnected={isConnected}
          label={submitLabel}
          mutation={mutation}
          onPress={onSubmit}
        />
      }
      header={<StackHeader title={title} />}
    >
      <AmountCard
        amountCents={invoice.amountCents}
        caption={`${formatInvoiceTitle(invoice)} · ${invoice.caseName}`}
      />
      {children}
    </ScrollScreen>
  );
}
