import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import { z } from 'zod';

import { RequestError } from '@/domain/errors';

const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = z.object({ code: z.string(), current: z.unknown().optional() });

export type ApiClient = AxiosInstance;

type ClientOptions = {
  adapter: AxiosAdapter;
  apiOrigin: string;
  onUnauthenticated?: () => void;
  token?: string;
};

function convertError(error: unknown): RequestError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) {
    return new RequestError('unreachable');
  }
  const { data: body } = errorBodySchema.safeParse(response.data);
  if (body) {
    return new RequestError(body.code, response.status, body.current);
  }
  if (response.status === 413) {
    return new RequestError('content_too_large', 413);
  }
  // Any other 4xx without the API's error body comes from a captive portal or a proxy.
  return response.status >= 500
    ? new RequestError('unavailable', response.status)
    : new RequestError('unreachable');
}

function rejectPortalPage(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new RequestError('unreachable');
  }
  return response;
}

/** A client is bound to one token, so a request can never be sent as a later user. */
export function createApiClient({
  adapter,
  apiOrigin,
  onUnauthenticated,
  token,
}: ClientOptions): ApiClient {
  const client = axios.create({
    adapter,
    baseURL: apiOrigin,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    timeout: REQUEST_TIMEOUT_MS,
  });
  client.interceptors.response.use(rejectPortalPage, (error: unknown) => {
    const requestError = convertError(error);
    if (requestError.status === 401) {
      onUnauthenticated?.();
    }
    throw requestError;
  });
  return client;
}

/** Returns body if it acknowledges expectedId. Only then may an outbox item be removed. */
export function requireAcknowledgement<Body extends { id: string }>(
  body: Body | null | undefined,
  expectedId: string,
): Body {
  if (body?.id !== expectedId) {
    throw new RequestError('unreachable');
  }
  return body;
}
