export type ApiErrorKind = 'unreachable' | 'timeout' | 'invalidReply' | 'status';

/** `message` is fit to show to the user. `status` and `code` are set when the server replied. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly code: string | null;

  constructor(kind: ApiErrorKind, message: string, reply?: { status: number; code?: string }) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = reply?.status ?? null;
    this.code = reply?.code ?? null;
  }
}

/** A refusal is the server's final answer: repeating the same request cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status < 500 && error.status !== 408 && error.status !== 429;
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
