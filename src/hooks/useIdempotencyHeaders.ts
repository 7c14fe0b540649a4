import { useState } from 'react';

import { createIdempotencyHeaders, type IdempotencyHeaders } from '../services/api';

/** One key for every attempt of a form that adds a record, so that a lost response cannot double it. */
export function useIdempotencyHeaders(): IdempotencyHeaders {
  const [headers] = useState(createIdempotencyHeaders);
  return headers;
}
