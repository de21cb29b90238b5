import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Site } from '@/domain/sites';
import type { Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { fetchSites, removeSite, replaceSiteToken, saveSite } from '@/data/services/organisation';
import { upsertById } from '@/domain/collections';

import { useUserSession } from '../session/useSession';
import { type ManagementMutation, useManagementMutation } from './useManagementMutation';

const QUERY_KEY = queryKeys.organisation('sites');

function cacheSite(queryClient: QueryClient, site: Site): void {
  queryClient.setQueryData<Site[]>(QUERY_KEY, (sites) => sites && upsertById(sites, [site]));
}

export function useSites(): UseQueryResult<Site[]> {
  const { api } = useUserSession();
  return useQuery({ queryFn: () => fetchSites(api), queryKey: QUERY_KEY });
}

export function useSaveSite(
  siteId: string | undefined,
): ManagementMutation<Site, Schemas['SiteRequest']> {
  return useManagementMutation((api, request) => saveSite(api, siteId, request), cacheSite);
}

export function useReplaceSiteToken(siteId: string): ManagementMutation<Site> {
  return useManagementMutation((api) => replaceSiteToken(api, siteId), cacheSite);
}

export function useRemoveSite(siteId: string): ManagementMutation<void> {
  return useManagementMutation((api) => removeSite(api, siteId));
}
