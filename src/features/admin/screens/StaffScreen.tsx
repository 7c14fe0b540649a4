import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryFallback } from '../../../components/feedback';
import {
  CardList,
  DetailScreen,
  FloatingButton,
  ScrollBody,
  SearchBox,
} from '../../../components/shared';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { StaffRow } from '../components/StaffRow';
import { STAFF_QUERY_KEY, useStaff } from '../hooks/useStaff';
import { filterStaff } from '../utils/staff';

export function StaffScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useStaff();
  const [searchText, setSearchText] = useState('');
  useRefetchOnFocus(STAFF_QUERY_KEY);

  return (
    <DetailScreen
      title={t('admin.staff.title')}
      hero={
        <SearchBox
          placeholder={t('admin.staff.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      {query.data ? (
        <>
          <CardList
            items={filterStaff(query.data, searchText)}
            getKey={({ id }) => id}
            getSectionTitle={({ status }) => t(`admin.statuses.${status}`)}
            renderItem={(member) => (
              <StaffRow
                member={member}
                onPress={() => navigation.navigate('StaffActions', { member })}
              />
            )}
            onRefresh={query.refetch}
            empty={
              <EmptyState
                icon="account-search-outline"
                tone="neutral"
                title={t('admin.staff.noMatch')}
                hint={t('admin.staff.noMatchHint')}
              />
            }
          />
          <FloatingButton
            label={t('admin.staff.invite')}
            icon="account-plus"
            onPress={() => navigation.navigate('StaffForm', {})}
            isAboveInset
          />
        </>
      ) : (
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      )}
    </DetailScreen>
  );
}
