import type { CaseMonth, ServiceMonth, ServiceRecord } from '@/domain/serviceRecords';
import type { Schemas } from '@/domain/types';

import { type ApiClient, requireAcknowledgement } from '../client';
import { buildFormData } from './files';

/** The request uploads the signature, and the server renders the PDF before it responds. */
const SIGNING_TIMEOUT_MS = 60_000;

type ServiceRecordForm = Omit<Schemas['ServiceRecordRequest'], 'signature'> & {
  signature: Blob;
};

export async function fetchServiceMonth(
  api: ApiClient,
  { caseId, month }: CaseMonth,
): Promise<ServiceMonth> {
  const { data } = await api.get<ServiceMonth>(`/cases/${caseId}/service-records/${month}`);
  return data;
}

export async function postServiceRecord(
  api: ApiClient,
  form: ServiceRecordForm,
): Promise<ServiceRecord> {
  const { data } = await api.postForm<ServiceRecord>('/service-records', buildFormData(form), {
    timeout: SIGNING_TIMEOUT_MS,
  });
  return requireAcknowledgement(data, form.id);
}
