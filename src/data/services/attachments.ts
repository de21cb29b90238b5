import type { Attachment } from '@/domain/attachments';
import type { Schemas } from '@/domain/types';

import { type ApiClient, requireAcknowledgement } from '../client';
import { buildFormData, TRANSFER_TIMEOUT_MS } from './files';

type AttachmentForm = Omit<Schemas['AttachmentRequest'], 'file'> & { file: Blob };

export async function postAttachment(
  api: ApiClient,
  form: AttachmentForm,
  onProgress: (percent: number) => void,
): Promise<Attachment> {
  const { data } = await api.postForm<Attachment>('/attachments', buildFormData(form), {
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.round(progress * 100)),
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return requireAcknowledgement(data, form.id);
}

export async function deleteAttachment(api: ApiClient, attachmentId: string): Promise<void> {
  await api.delete(`/attachments/${attachmentId}`);
}

export async function fetchAttachmentPage(
  api: ApiClient,
  caseId: string,
  params: { cursor: null | string; entryId?: string },
): Promise<Schemas['AttachmentPage']> {
  const { data } = await api.get<Schemas['AttachmentPage']>(`/cases/${caseId}/attachments`, {
    params,
  });
  return data;
}
