import type { AxiosResponseHeaders } from 'axios';

import type { ApiClient } from '../client';

/** Android applies the timeout to the whole request, so a file transfer needs minutes. */
export const TRANSFER_TIMEOUT_MS = 10 * 60_000;

/** With responseType `arraybuffer`, the API's JSON error body also arrives as bytes. */
function parseErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  return headers['content-type'] === 'application/json'
    ? JSON.parse(String.fromCodePoint(...new Uint8Array(body)))
    : body;
}

export async function downloadFile(
  api: ApiClient,
  path: string,
  signal?: AbortSignal,
): Promise<ArrayBuffer> {
  const { data } = await api.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
    transformResponse: parseErrorBody,
  });
  return data;
}

/** Omits null fields, which FormData would send as the text "null". */
export function buildFormData(fields: Record<string, Blob | null | string>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null) {
      formData.append(name, value);
    }
  }
  return formData;
}
