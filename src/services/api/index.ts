export { ApiError, hasErrorCode, rethrowUnexpectedError, type ErrorDescription } from './errors';
export * as api from './generated/sdk.gen';
export type * from './generated/types.gen';
export { pagingOptions } from './paging';
