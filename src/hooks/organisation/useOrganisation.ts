import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Organisation } from '@/domain/organisation';
import type { Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { fetchOrganisation, updateOrganisation } from '@/data/services/organisation';

import { useUserSession } from '../session/useSession';
import { type ManagementMutation, useManagementMutation } from './useManagementMutation';

const QUERY_KEY = queryKeys.organisation('details');

export function useOrganisation(): UseQueryResult<Organisation> {
  const { api } = useUserSession();
  return useQuery({ queryFn: () => fetchOrganisation(api), queryKey: QUERY_KEY });
}

export function useUpdateOrganisation(): ManagementMutation<
  Organisation,
  Schemas['OrganisationPatch']
> {
  return useManagementMutation(updateOrganisation, (queryClient, organisation) =>
    queryClient.setQueryData(QUERY_KEY, organisation),
  );
}
