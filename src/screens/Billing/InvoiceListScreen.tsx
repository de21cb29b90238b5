import type { ReactNode } from 'react';

import type { InvoiceListQuery } from '@/hooks/billing/useInvoices';

import { CardSegment } from '@/components/molecules';
import { InvoiceRow, loadNextPage, PagingFooter, QueryFallback } from '@/components/organisms';
import { ListScreen } from '@/components/templates';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = {
  children: ReactNode;
  emptyState: ReactNode;
  header: ReactNode;
  query: InvoiceListQuery;
  showsMonth?: boolean;
};

export function InvoiceListScreen({
  children,
  emptyState,
  header,
  query,
  showsMonth,
}: Props): ReactNode {
  const navigation = useStackNavigation();
  const refresh = useRefresh();
  const invoices = query.data?.items ?? [];

  return (
    <ListScreen
      data={invoices}
      emptyState={
        query.data ? emptyState : <QueryFallback query={query} skeletonHeights={[100, 100, 100]} />
      }
      header={header}
      keyExtractor={(invoice) => invoice.id}
      listFooter={query.hasNextPage && <PagingFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      refresh={refresh}
      renderItem={({ index, item }) => (
        <CardSegment index={index} rowCount={invoices.length}>
          <InvoiceRow
            invoice={item}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: item.id })}
            showsMonth={showsMonth}
          />
        </CardSegment>
      )}
    >
      {children}
    </ListScreen>
  );
}
