import type { AxiosResponse } from 'axios';

import type { Error as ErrorBody, ErrorCode } from './generated';

/** The server's codes, and those of failures on the phone. */
export type AppErrorCode = ErrorCode | 'network' | 'storage' | 'dependency_failed';

export interface ErrorDescription {
  code: AppErrorCode;
  details: Record<string, unknown>;
}

/** A failure that the app expects and can explain. Its message holds no user data. */
export class ApiError extends Error implements ErrorDescription {
  readonly code: AppErrorCode;
  readonly details: Record<string, unknown>;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;

  constructor(
    code: AppErrorCode,
    options: { details?: Record<string, unknown>; status?: number; cause?: unknown } = {},
  ) {
    super(`Request failed with code ${code}`, { cause: options.cause });
    this.name = 'ApiError';
    this.code = code;
    this.details = options.details ?? {};
    this.status = options.status ?? null;
  }
}

export function hasErrorCode(error: unknown, ...codes: AppErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the server refused the request's `fieldName` with the validation code `problemCode`. */
export function hasFieldProblem(
  { code, details }: ErrorDescription,
  fieldName: string,
  problemCode: string,
): boolean {
  const problems = details[fieldName];
  if (code !== 'validation_error' || !Array.isArray(problems)) return false;
  return problems.some((problem: { code?: string }) => problem.code === problemCode);
}

/** A response without the API's error body came from a proxy or a Wi-Fi portal: a network error. */
export function parseErrorResponse(response: AxiosResponse<unknown> | undefined): ApiError {
  const status = response?.status;
  const body = response?.data;
  return isErrorBody(body)
    ? new ApiError(body.code, { details: body.details, status })
    : new ApiError('network', { status });
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string' &&
    'details' in body
  );
}

/** For a background call whose failure the HTTP client has already shown as "Offline" or a sign-out. */
export function rethrowUnexpectedError(error: unknown): undefined {
  if (!(error instanceof ApiError)) throw error;
}
