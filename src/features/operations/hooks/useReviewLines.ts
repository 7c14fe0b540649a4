import { useMemo } from 'react';

import { useWaitingWrites } from '../../../hooks/useQueuedWrites';
import { resolveRecordId } from '../../../services/offline';
import type { StockItem } from '../../stock';
import type { Draft, DraftKind, DraftLine } from '../utils/draft';
import { computeLineEffect, type LineEffect } from '../utils/review';

export type ReviewSection = 'problems' | 'differences' | 'matching' | 'items';

export interface ReviewLine {
  line: DraftLine;
  /** Undefined if the item was archived or discarded after the line was entered. */
  item: StockItem | undefined;
  /** Null without an item, and in a submitted draft, whose lines the stock may already include. */
  effect: LineEffect | null;
  section: ReviewSection;
}

const SECTION_ORDER: ReviewSection[] = ['problems', 'differences', 'matching', 'items'];

/** The draft's lines with their effects. Those that need attention come first. */
export function useReviewLines(kind: DraftKind, draft: Draft, items: StockItem[]): ReviewLine[] {
  const waitingWrites = useWaitingWrites();

  return useMemo(() => {
    const itemsById = new Map(items.map((item) => [item.id, item]));

    function reviewLine(line: DraftLine): ReviewLine {
      const item = itemsById.get(resolveRecordId(line.itemId));
      if (draft.submittedAt) return { line, item, effect: null, section: 'items' };
      if (!item) return { line, item, effect: null, section: 'problems' };
      const itemWrites = waitingWrites.filter((write) => write.recordId === item.id);
      const effect = computeLineEffect(kind, line, item, itemWrites);
      return { line, item, effect, section: chooseSection(kind, effect) };
    }

    const reviewLines = draft.lines.map(reviewLine);
    return SECTION_ORDER.flatMap((name) => reviewLines.filter(({ section }) => section === name));
  }, [kind, draft, items, waitingWrites]);
}

function chooseSection(kind: DraftKind, { stockAfter, difference }: LineEffect): ReviewSection {
  if (stockAfter < 0) return 'problems';
  if (kind !== 'stockTake') return 'items';
  return difference === 0 ? 'matching' : 'differences';
}
