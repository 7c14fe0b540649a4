import { useTranslation } from 'react-i18next';

import { SearchBox } from '../../../components/shared';

interface Props {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function StockToolbar({ query, onChangeQuery }: Props) {
  const { t } = useTranslation();
  return (
    <SearchBox placeholder={t('stock.list.search')} value={query} onChangeText={onChangeQuery} />
  );
}
