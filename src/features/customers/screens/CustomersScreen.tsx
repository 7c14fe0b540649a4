import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchBox } from '../../../components/shared';
import { TabScreen } from '../../outlets';
import { CustomerList } from '../components/CustomerList';

export function CustomersScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <TabScreen
      title={t('common.tabs.customers')}
      toolbar={
        <SearchBox placeholder={t('customers.list.search')} value={query} onChangeText={setQuery} />
      }
    >
      <CustomerList query={query.trim()} />
    </TabScreen>
  );
}
