import { randomUUID } from 'expo-crypto';

import type { Category, MovementReason } from '../../../services/api';

export const DRAFT_FORMAT_VERSION = 1;

export type DraftKind = 'stockIn' | 'stockOut' | 'stockTake' | 'transfer';

/** Identifies one of the signed-in account's drafts. Also the params of the editor's routes. */
export type DraftLocator = { kind: DraftKind; outletId: string };

export interface DraftLine {
  /** The idempotency key of the line's movement. It does not change when the line is edited. */
  id: string;
  itemId: string;
  /** Shown if the item has left the outlet's list by the time of the review. */
  itemName: string;
  /** In units. An item that was not counted has no line, so 0 always means "none left". */
  quantity: number;
  enteredAt: string;
  /** The item's quantity on this phone at `enteredAt`. */
  stockAtEntry: number;
}

/** The review form's values. Each kind uses only the fields that it shows. */
export interface DraftDetails {
  reason: MovementReason;
  note: string;
  toOutletId: string;
}

export interface Draft {
  version: typeof DRAFT_FORMAT_VERSION;
  /** The idempotency key of a transfer. */
  id: string;
  lines: DraftLine[];
  /** The category filter, which is also the scope of a stock take. */
  category: Category | 'all';
  details: DraftDetails;
  /**
   * Stored before the first attempt to save. The server may have the lines from then on, so the
   * draft is read-only and every further attempt repeats the same requests.
   */
  submittedAt: string | null;
}

export function createDraft(kind: DraftKind): Draft {
  return {
    version: DRAFT_FORMAT_VERSION,
    id: randomUUID(),
    lines: [],
    category: 'all',
    details: { reason: kind === 'stockIn' ? 'delivery' : 'sale', note: '', toOutletId: '' },
    submittedAt: null,
  };
}

/** Adds a line, or replaces the item's line while keeping its id and position. */
export function setLine(draft: Draft, entry: Omit<DraftLine, 'id'>): Draft {
  const existingLine = findLine(draft, entry.itemId);
  const lines = existingLine
    ? draft.lines.map((line) => (line === existingLine ? { ...entry, id: line.id } : line))
    : [...draft.lines, { ...entry, id: randomUUID() }];
  return { ...draft, lines };
}

export function removeLine(draft: Draft, itemId: string): Draft {
  return { ...draft, lines: draft.lines.filter((line) => line.itemId !== itemId) };
}

export function findLine(draft: Draft, itemId: string): DraftLine | undefined {
  return draft.lines.find((line) => line.itemId === itemId);
}

export function filterByCategory<Row extends { category: Category }>(
  items: Row[],
  category: Draft['category'],
): Row[] {
  return category === 'all' ? items : items.filter((item) => item.category === category);
}
