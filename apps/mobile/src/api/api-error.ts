export type ApiFailure = 'timeout' | 'network' | 'refused' | 'invalidResponse';

export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    message: string,
    /** The HTTP status, when `failure` is `refused`. */
    readonly status: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
