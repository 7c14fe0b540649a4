import { randomUUID } from 'expo-crypto';

export type IdempotencyHeaders = Record<'Idempotency-Key', string>;

/**
 * Call it at each attempt of an edit. An edit sets values, so a repeat is harmless, whereas a
 * reused key would make the server refuse a correction after a lost response.
 */
export function createIdempotencyHeaders(): IdempotencyHeaders {
  return { 'Idempotency-Key': randomUUID() };
}
