import type {
  CustomerCreateRequest,
  CustomerDetail,
  ErrorDescription,
  Item,
  ItemCreateRequest,
  MovementCreateRequest,
  MovementResult,
  PointsEntryCreateRequest,
  PointsEntryResult,
  VisitCreateRequest,
  VisitResult,
} from '../api';

export const WRITE_FORMAT_VERSION = 1;

/** The API operations that work offline. */
interface Operations {
  createItem: { body: ItemCreateRequest; response: Item };
  createMovement: { body: MovementCreateRequest; response: MovementResult };
  registerCustomer: { body: CustomerCreateRequest; response: CustomerDetail };
  logVisit: { body: VisitCreateRequest; response: VisitResult };
  createPointsEntry: { body: PointsEntryCreateRequest; response: PointsEntryResult };
}

export const WRITE_KINDS = [
  'createItem',
  'createMovement',
  'registerCustomer',
  'logVisit',
  'createPointsEntry',
] as const;

export type WriteKind = (typeof WRITE_KINDS)[number];
export type WriteResponse<Kind extends WriteKind> = Operations[Kind]['response'];

/** A write as a form describes it. */
export type WriteRequest<Kind extends WriteKind = WriteKind> = {
  [K in Kind]: {
    kind: K;
    /** The item or customer that the write creates or changes. */
    recordId: string;
    /** Its name or formatted phone, for the Sync screen. */
    recordLabel: string;
    outletId: string;
    /** Without `occurredAt`, and without the `id` of a new record: the sender adds both. */
    body: Operations[K]['body'];
  };
}[Kind];

interface QueueFields {
  version: typeof WRITE_FORMAT_VERSION;
  /** Also the idempotency key. */
  id: string;
  sequence: number;
  occurredAt: string;
  /** The account that sends it: its author, or an admin who took it over. */
  ownerId: string;
  authorName: string;
  /** Once true, the server may have applied the write without the phone knowing. */
  wasSent: boolean;
  serverErrorCount: number;
  /** Set while the write is in Failed sync. */
  failure: ErrorDescription | null;
}

export type QueuedWrite<Kind extends WriteKind = WriteKind> = WriteRequest<Kind> & QueueFields;

/**
 * Each puts a write's response into the caches of the feature that owns the record. It must be
 * synchronous and idempotent: a start after a kill replays the last few responses.
 */
export type ResponseHandlers<Kind extends WriteKind = WriteKind> = {
  [K in Kind]: (response: WriteResponse<K>, write: QueuedWrite<K>) => void;
};

export function isCreation(write: QueuedWrite): boolean {
  return write.kind === 'createItem' || write.kind === 'registerCustomer';
}

export function isWaiting(write: QueuedWrite, ownerId: string | undefined): boolean {
  return write.ownerId === ownerId && write.failure === null;
}

/** Whether an attempt ended without a verdict. The server can fail after it has applied a write. */
export function mayBeApplied({ wasSent, failure }: QueuedWrite): boolean {
  return failure ? failure.code === 'server_error' : wasSent;
}

/** The writes that cannot succeed unless `write` has created its record. */
export function findDependents(write: QueuedWrite, writes: QueuedWrite[]): QueuedWrite[] {
  if (!isCreation(write)) return [];
  // Another account can know the record only if the server has it.
  return writes.filter(
    ({ id, recordId, ownerId }) =>
      id !== write.id && recordId === write.recordId && ownerId === write.ownerId,
  );
}
