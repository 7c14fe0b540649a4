import { api, ApiError } from '../api';
import { resolveRecordId } from './queueStorage';
import type { QueuedWrite, WriteKind, WriteResponse } from './writes';

type Poster<Kind extends WriteKind> = (
  write: QueuedWrite<Kind>,
) => Promise<{ data: WriteResponse<Kind> }>;

const POSTERS: { [Kind in WriteKind]: Poster<Kind> } = {
  createItem: (write) => api.createItem(buildOptions(write, { ...write.body, id: write.recordId })),
  createMovement: (write) =>
    api.createMovement({
      ...buildOptions(write, write.body),
      path: { itemId: resolveRecordId(write.recordId) },
    }),
  registerCustomer: (write) =>
    api.registerCustomer(buildOptions(write, { ...write.body, id: write.recordId })),
  logVisit: (write) =>
    api.logVisit({
      ...buildOptions(write, write.body),
      path: { customerId: resolveRecordId(write.recordId) },
    }),
  createPointsEntry: (write) =>
    api.createPointsEntry({
      ...buildOptions(write, write.body),
      path: { customerId: resolveRecordId(write.recordId) },
    }),
};

/** A field that proves that a 2xx response came from the API. */
const EXPECTED_FIELDS: { [Kind in WriteKind]: keyof WriteResponse<Kind> } = {
  createItem: 'productId',
  createMovement: 'item',
  registerCustomer: 'pointsBalance',
  logVisit: 'visit',
  createPointsEntry: 'entry',
};

/** Posts `write` once. Every attempt has the same key and body, so the server applies it once. */
export async function postWrite<Kind extends WriteKind>(
  write: QueuedWrite<Kind>,
): Promise<WriteResponse<Kind>> {
  const post: Poster<Kind> = POSTERS[write.kind];
  const { data } = await post(write);
  if (!Object.hasOwn(data ?? {}, EXPECTED_FIELDS[write.kind])) throw new ApiError('network');
  return data;
}

function buildOptions<Body>({ id, occurredAt }: QueuedWrite, body: Body) {
  return { headers: { 'Idempotency-Key': id }, body: { ...body, occurredAt } };
}
