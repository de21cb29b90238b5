import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { InvoiceListQuery } from '@/hooks/billing/useInvoices';

import { Button } from '@/components/atoms';
import { CardSegment } from '@/components/molecules';
import { InvoiceRow, QueryFallback } from '@/components/organisms';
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
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const refresh = useRefresh();
  const invoices = query.data?.items ?? [];

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <ListScreen
      data={invoices}
      emptyState={
        query.data ? emptyState : <QueryFallback query={query} skeletonHeights={[100, 100, 100]} />
      }
      header={header}
      keyExtractor={(invoice) => invoice.id}
      listFooter={
        query.hasNextPage && (
          <Button
            label={t('invoices.loadMore')}
            loading={query.isFetching}
            onPress={loadNextPage}
            variant="text"
          />
        )
      }
      onEndReached={loadNextPage}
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
