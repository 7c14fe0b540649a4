import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../outlets';
import { CustomerList } from '../components/CustomerList';
import { CustomerSearchBox } from '../components/CustomerSearchBox';

export function CustomersScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <TabScreen
      title={t('common.tabs.customers')}
      toolbar={<CustomerSearchBox value={query} onChangeText={setQuery} />}
    >
      <CustomerList query={query.trim()} />
    </TabScreen>
  );
}
