import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The headers of a form's online-only write. Submitting again after a lost reply applies it once. */
export function useIdempotencyHeaders(): { 'Idempotency-Key': string } {
  const [headers] = useState(() => ({ 'Idempotency-Key': randomUUID() }));
  return headers;
}
