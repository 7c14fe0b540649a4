import type { ReactElement } from 'react';

import { QueryFallback } from '../../../components/feedback';
import { DetailScreen, ScrollBody } from '../../../components/shared';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useOutletItems, type StockItem } from '../../stock';
import { useDraft } from '../hooks/useDraft';
import type { Draft, DraftLocator } from '../utils/draft';

export interface LoadedDraft {
  locator: DraftLocator;
  draft: Draft;
  items: StockItem[];
  refreshItems: () => Promise<unknown>;
}

interface Props {
  locator: DraftLocator;
  title: string;
  children: (loaded: LoadedDraft) => ReactElement;
}

/** Shows a skeleton or an error until both the draft and the outlet's items are there. */
export function DraftLoader({ locator, title, children }: Props) {
  const draftQuery = useDraft(locator);
  const itemsQuery = useOutletItems(locator.outletId);
  const items = itemsQuery.data;
  useRefetchOnFocus(itemsQuery.queryKey);
  if (draftQuery.data && items) {
    return children({ locator, draft: draftQuery.data, items, refreshItems: itemsQuery.refetch });
  }
  return (
    <DetailScreen title={title}>
      <ScrollBody>
        <QueryFallback query={draftQuery.data ? itemsQuery : draftQuery} />
      </ScrollBody>
    </DetailScreen>
  );
}
