import type { Organisation, WelfareOffice } from '@/domain/organisation';
import type { Site } from '@/domain/sites';
import type { Schemas } from '@/domain/types';

import type { ApiClient } from '../client';

export async function fetchOrganisation(api: ApiClient): Promise<Organisation> {
  const { data } = await api.get<Organisation>('/organisation');
  return data;
}

export async function updateOrganisation(
  api: ApiClient,
  patch: Schemas['OrganisationPatch'],
): Promise<Organisation> {
  const { data } = await api.patch<Organisation>('/organisation', patch);
  return data;
}

export async function fetchWelfareOffices(api: ApiClient): Promise<WelfareOffice[]> {
  const { data } = await api.get<Schemas['WelfareOfficeList']>('/welfare-offices');
  return data.items;
}

/** Creates an office if officeId is undefined. */
export async function saveWelfareOffice(
  api: ApiClient,
  officeId: string | undefined,
  request: Schemas['WelfareOfficeRequest'],
): Promise<WelfareOffice> {
  const { data } = await (officeId
    ? api.put<WelfareOffice>(`/welfare-offices/${officeId}`, request)
    : api.post<WelfareOffice>('/welfare-offices', request));
  return data;
}

export async function fetchSites(api: ApiClient): Promise<Site[]> {
  const { data } = await api.get<Schemas['SiteList']>('/sites');
  return data.items;
}

/** Creates a site if siteId is undefined. */
export async function saveSite(
  api: ApiClient,
  siteId: string | undefined,
  request: Schemas['SiteRequest'],
): Promise<Site> {
  const { data } = await (siteId
    ? api.put<Site>(`/sites/${siteId}`, request)
    : api.post<Site>('/sites', request));
  return data;
}

export async function replaceSiteToken(api: ApiClient, siteId: string): Promise<Site> {
  const { data } = await api.post<Site>(`/sites/${siteId}/token`);
  return data;
}

export async function removeSite(api: ApiClient, siteId: string): Promise<void> {
  await api.delete(`/sites/${siteId}`);
}
