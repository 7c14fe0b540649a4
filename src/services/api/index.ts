export {
  ApiError,
  hasErrorCode,
  hasFieldProblem,
  rethrowUnexpectedError,
  type ErrorDescription,
} from './errors';
export * as api from './generated/sdk.gen';
export type * from './generated/types.gen';
export { createIdempotencyHeaders, type IdempotencyHeaders } from './idempotency';
export { pagingOptions } from './paging';
