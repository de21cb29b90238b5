import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryKeys } from '@/data/queryKeys';
import {
  type ConfirmedTotal,
  createInvoices,
  fetchBillingEntries,
  fetchBillingLines,
  putReview,
} from '@/data/services/billing';
import { type BillingEntry, type BillingLine, type Invoice, replaceLines } from '@/domain/billing';

import { useUserSession } from '../session/useSession';

/** Mutations that share a scope run one at a time, in the order of their calls. */
const MUTATION_SCOPE = { id: 'billingLines' };
const REVIEW_MUTATION_KEY = ['reviewLine'];

function buildLinesKey(month: string): QueryKey {
  return queryKeys.billing('lines', month);
}

/** The month's lines with pending reviews applied. A refused review never reaches the cache. */
export function useBillingLines(month: string): {
  lines: BillingLine[] | undefined;
  query: UseQueryResult;
} {
  const { api } = useUserSession();
  const query = useQuery({
    queryFn: () => fetchBillingLines(api, month),
    queryKey: buildLinesKey(month),
  });
  const pendingLines = useMutationState({
    filters: { mutationKey: REVIEW_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as BillingLine,
  });

  const lines = useMemo(
    () => query.data && replaceLines(query.data, pendingLines),
    [pendingLines, query.data],
  );

  return { lines, query };
}

export function useBillingEntries(month: string, caseId: string): UseQueryResult<BillingEntry[]> {
  const { api } = useUserSession();
  return useQuery({
    queryFn: () => fetchBillingEntries(api, month, caseId),
    queryKey: queryKeys.case(caseId, 'billingEntries', month),
  });
}

/** Takes the line as displayed, with the new value of `reviewed`. */
export function useReviewLine(): UseMutationResult<BillingLine, Error, BillingLine> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (line) => putReview(api, line),
    mutationKey: REVIEW_MUTATION_KEY,
    onError: (_error, { month }) =>
      void queryClient.invalidateQueries({ queryKey: buildLinesKey(month) }),
    async onSuccess(savedLine) {
      const queryKey = buildLinesKey(savedLine.month);
      // A read that started before the write would overwrite the review with older data.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<BillingLine[]>(
        queryKey,
        (lines) => lines && replaceLines(lines, [savedLine]),
      );
    },
    scope: MUTATION_SCOPE,
  });
}

/** Takes a month and resolves to its current lines, after all pending reviews have settled. */
export function useReloadLines(): UseMutationResult<BillingLine[], Error, string> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (month) => fetchBillingLines(api, month),
    onSuccess: (lines, month) => void queryClient.setQueryData(buildLinesKey(month), lines),
    scope: MUTATION_SCOPE,
  });
}

/** Resolves to the month's new invoices and remaining drafts. */
export function useCreateInvoices(): UseMutationResult<Invoice[], Error, ConfirmedTotal> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (total) => createInvoices(api, total),
    // Issuing also locks entries, so case queries and the snapshot are stale too.
    onSettled: () => void queryClient.invalidateQueries(),
    scope: MUTATION_SCOPE,
  });
}
