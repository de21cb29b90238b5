/** A failed request. Holds nothing of the request, whose headers and body are confidential. */
export class RequestError extends Error {
  readonly code: string;
  /** The server's version of the record, on a 409. */
  readonly current: unknown;
  /** Undefined if no response from the API arrived. */
  readonly status: number | undefined;

  constructor(code: string, status?: number, current?: unknown) {
    super(`request failed with code ${code} and status ${status ?? 'none'}`);
    this.code = code;
    this.status = status;
    this.current = current;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof RequestError ? error.code : 'unknown';
}

export function getErrorStatus(error: unknown): number | undefined {
  return error instanceof RequestError ? error.status : undefined;
}

/** Whether the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is RequestError {
  const status = getErrorStatus(error);
  return status !== undefined && status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}
