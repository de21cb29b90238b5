import type { CaseFile } from '@/domain/types';

import type { ApiClient } from '../client';

export async function fetchCase(api: ApiClient, caseId: string): Promise<CaseFile> {
  const { data } = await api.get<CaseFile>(`/cases/${caseId}`);
  return data;
}
