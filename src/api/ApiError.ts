export type ApiErrorKind =
  /** No complete response arrived: a network error or a timeout. */
  | 'unreachable'
  /** The response has an unexpected HTTP status. */
  | 'status'
  /** The response is not the API's, for example a Wi-Fi login page. */
  | 'invalidResponse'
  | 'cancelled';

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): error is ApiError {
  return error instanceof ApiError && error.kind === kind;
}
