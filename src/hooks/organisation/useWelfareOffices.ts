import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { WelfareOffice } from '@/domain/organisation';
import type { Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { fetchWelfareOffices, saveWelfareOffice } from '@/data/services/organisation';
import { upsertById } from '@/domain/collections';

import { useUserSession } from '../session/useSession';
import { type ManagementMutation, useManagementMutation } from './useManagementMutation';

const QUERY_KEY = queryKeys.organisation('welfareOffices');

export function useWelfareOffices(): UseQueryResult<WelfareOffice[]> {
  const { api } = useUserSession();
  return useQuery({ queryFn: () => fetchWelfareOffices(api), queryKey: QUERY_KEY });
}

export function useSaveWelfareOffice(
  officeId: string | undefined,
): ManagementMutation<WelfareOffice, Schemas['WelfareOfficeRequest']> {
  return useManagementMutation(
    (api, request) => saveWelfareOffice(api, officeId, request),
    (queryClient, office) =>
      queryClient.setQueryData<WelfareOffice[]>(
        QUERY_KEY,
        (offices) => offices && upsertById(offices, [office]),
      ),
  );
}
