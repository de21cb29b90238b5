import type { ReactNode } from 'react';

import type { InvoiceDetail } from '@/domain/billing';

import { StackHeader } from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { useInvoice } from '@/hooks/billing/useInvoices';
import { useRefetchOnFocus } from '@/navigation/useRefetchOnFocus';

type Props = { children: (invoice: InvoiceDetail) => ReactNode; invoiceId: string; title: string };

/** Renders children with the invoice, or a fallback screen named title while it has no data. */
export function InvoiceLoader({ children, invoiceId, title }: Props): ReactNode {
  const query = useInvoice(invoiceId);
  useRefetchOnFocus(query);

  return query.data ? (
    children(query.data)
  ) : (
    <ScrollScreen header={<StackHeader title={title} />}>
      <QueryFallback query={query} skeletonHeights={[76, 160, 120]} />
    </ScrollScreen>
  );
}
