import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '@/data/client';
import type { InvoiceDetail } from '@/domain/billing';
import type { Schemas } from '@/domain/types';

import { CURSOR_PAGING } from '@/data/paging';
import { queryKeys } from '@/data/queryKeys';
import {
  cancelInvoice,
  fetchInvoice,
  fetchInvoicePage,
  type InvoiceFilter,
  recordPayment,
  sendInvoiceEmail,
  voidPayment,
} from '@/data/services/billing';

import { useUserSession } from '../session/useSession';

export type InvoiceListQuery = UseInfiniteQueryResult<InvoiceList>;

type InvoicePage = Schemas['InvoicePage'];
type InvoiceList = Omit<InvoicePage, 'nextCursor'>;
type InvoiceMutation<Variables> = UseMutationResult<InvoiceDetail, Error, Variables>;

function mergePages({ pages }: { pages: InvoicePage[] }): InvoiceList {
  const { openCents = 0, openCount = 0 } = pages.at(-1) ?? {};
  return { items: pages.flatMap((page) => page.items), openCents, openCount };
}

export function useInvoiceList(filter: InvoiceFilter): InvoiceListQuery {
  const { api } = useUserSession();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryFn: ({ pageParam }) => fetchInvoicePage(api, { ...filter, cursor: pageParam }),
    queryKey: queryKeys.billing('invoices', filter),
    select: mergePages,
  });
}

export function useInvoice(invoiceId: string): UseQueryResult<InvoiceDetail> {
  const { api } = useUserSession();
  return useQuery({
    queryFn: () => fetchInvoice(api, invoiceId),
    queryKey: queryKeys.billing('invoice', invoiceId),
  });
}

function useInvoiceMutation<Variables = void>(
  invoiceId: string,
  sendRequest: (api: ApiClient, invoiceId: string, variables: Variables) => Promise<InvoiceDetail>,
  staleQueryKeys = [queryKeys.billing()],
): InvoiceMutation<Variables> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, invoiceId, variables),
    // Also after an error, because the server may have committed a request whose response was lost.
    onSettled() {
      for (const queryKey of staleQueryKeys) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
    onSuccess: (invoice) =>
      void queryClient.setQueryData(queryKeys.billing('invoice', invoiceId), invoice),
  });
}

export function useRecordPayment(invoiceId: string): InvoiceMutation<Schemas['PaymentRequest']> {
  return useInvoiceMutation(invoiceId, recordPayment);
}

export function useVoidPayment(invoiceId: string): InvoiceMutation<string> {
  return useInvoiceMutation(invoiceId, voidPayment);
}

export function useCancelInvoice(
  invoiceId: string,
): InvoiceMutation<Schemas['CancellationRequest']> {
  // Cancelling also unlocks entries.
  return useInvoiceMutation(invoiceId, cancelInvoice, [
    queryKeys.billing(),
    queryKeys.cases(),
    queryKeys.snapshot(),
  ]);
}

export function useSendInvoiceEmail(invoiceId: string): InvoiceMutation<void> {
  return useInvoiceMutation(invoiceId, sendInvoiceEmail);
}
