import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../outlets';
import { ArchivedList } from '../components/ArchivedList';
import { FilterChips, type StockFilter } from '../components/FilterChips';
import { StockList } from '../components/StockList';
import { StockToolbar } from '../components/StockToolbar';
import { usePhotoRecovery } from '../photos/usePhotoPicker';

interface Props {
  /** Shown above the items, under the low-stock banner. */
  banner: ReactNode;
  onRefreshBanner: () => Promise<void>;
}

export function StockScreen({ banner, onRefreshBanner }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StockFilter>('all');
  usePhotoRecovery();

  function clearFilters(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <TabScreen
      title={t('common.tabs.stock')}
      toolbar={<StockToolbar query={query} onChangeQuery={setQuery} />}
    >
      <FilterChips value={filter} onChange={setFilter} />
      {filter === 'archived' ? (
        <ArchivedList query={query} />
      ) : (
        <StockList
          query={query}
          category={filter === 'all' ? undefined : filter}
          banner={banner}
          onRefreshBanner={onRefreshBanner}
          onClearFilters={clearFilters}
        />
      )}
    </TabScreen>
  );
}
