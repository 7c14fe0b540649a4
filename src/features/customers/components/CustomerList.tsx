import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, QueryFallback } from '../../../components/feedback';
import { CardList, FloatingButton } from '../../../components/shared';
import { useIsOnline } from '../../../stores/connectivity';
import { spacing } from '../../../theme';
import { useOutletNames } from '../../outlets';
import { isPhoneQuery } from '../directory/search';
import { useCustomerList } from '../hooks/useCustomerList';
import { CustomerRow } from './CustomerRow';

export function CustomerList({ query }: { query: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getOutletName = useOutletNames();
  const list = useCustomerList(query);
  const sectionTitle = t(query === '' ? 'customers.list.recent' : 'customers.list.matches');
  const isKnownEmpty = list.rows.length === 0 && list.isComplete;

  function openRegistration(): void {
    const typed = isPhoneQuery(query) ? { phone: query } : { name: query };
    navigation.navigate('RegisterCustomer', list.rows.length === 0 ? typed : {});
  }

  function renderEmpty(): ReactElement {
    if (!list.isComplete) {
      return (
        <View style={styles.fallback}>
          <QueryFallback query={list} />
        </View>
      );
    }
    const action = { label: t('customers.register.title'), onPress: openRegistration };
    return query === '' ? (
      <EmptyState
        icon="account-group"
        title={t('customers.list.emptyTitle')}
        hint={t('customers.list.emptyHint')}
        action={{ ...action, icon: 'plus' }}
      />
    ) : (
      <EmptyState
        icon="account-search"
        title={t('customers.list.noMatchTitle', { query })}
        hint={t(isOnline ? 'customers.list.noMatchHint' : 'customers.list.noMatchOfflineHint')}
        action={{ ...action, icon: 'plus' }}
      />
    );
  }

  return (
    <>
      <CardList
        items={list.rows}
        getKey={({ customer }) => customer.id}
        getSectionTitle={() => sectionTitle}
        renderItem={(row) => (
          <CustomerRow {...row} outletName={getOutletName(row.customer.firstOutletId)} />
        )}
        empty={renderEmpty()}
        onRefresh={list.refetch}
        paging={list.paging}
      />
      {!isKnownEmpty && (
        <FloatingButton label={t('customers.list.register')} onPress={openRegistration} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fallback: { paddingTop: spacing.lg } });
