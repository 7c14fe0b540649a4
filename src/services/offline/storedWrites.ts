import { mixed, number, object, string } from 'yup';

import {
  WRITE_FORMAT_VERSION,
  WRITE_KINDS,
  type QueuedWrite,
  type WriteKind,
  type WriteResponse,
} from './writes';

/** An acknowledged write stays on disk, with its response, until the stored caches include it. */
export type StoredWrite = QueuedWrite & { response?: WriteResponse<WriteKind> };

const storedWriteSchema = object({
  version: number().oneOf([WRITE_FORMAT_VERSION]).required(),
  kind: string().oneOf(WRITE_KINDS).required(),
  id: string().required(),
  sequence: number().required(),
  recordId: string().required(),
  ownerId: string().required(),
  occurredAt: string().required(),
  body: mixed().required(),
}).strict();

/** Returns null when `text` is damaged, or is in a format that this version does not know. */
export function parseStoredWrite(text: string): StoredWrite | null {
  try {
    const value: unknown = JSON.parse(text);
    return storedWriteSchema.isValidSync(value) ? (value as StoredWrite) : null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
