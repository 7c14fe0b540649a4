import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryFallback } from '../../../components/feedback';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { joinDetails } from '../../../utils/text';
import { useOutletNames, useOutletScope } from '../../outlets';
import { buildArchivedItemsQuery } from '../hooks/itemQueries';
import { searchItems } from '../utils/searchItems';
import { ItemList } from './ItemList';

export function ArchivedList({ query }: { query: string }) {
  const { t } = useTranslation();
  const getOutletName = useOutletNames();
  const options = buildArchivedItemsQuery(useOutletScope().queryValue);
  const result = useQuery(options);
  useRefetchOnFocus(options.queryKey);

  const emptyState = (
    <EmptyState
      icon="archive-outline"
      tone="neutral"
      title={t(result.data?.length ? 'stock.list.noMatchTitle' : 'stock.list.noArchivedTitle')}
      hint={t('stock.list.noArchivedHint')}
    />
  );
  return (
    <ItemList
      items={searchItems(result.data ?? [], query)}
      getSubtitle={(item) => joinDetails(t('stock.badges.archived'), getOutletName(item.outletId))}
      empty={result.data ? emptyState : <QueryFallback query={result} />}
      onRefresh={result.refetch}
    />
  );
}
