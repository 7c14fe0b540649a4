import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard, ScrollBody } from '../../../components/shared';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { SETTINGS_QUERY_KEY, TabScreen, useOutlets, useSettings } from '../../outlets';
import { STAFF_QUERY_KEY, useStaff } from '../hooks/useStaff';
import { summarizeOutlets, summarizeSettings, summarizeStaff } from '../utils/summaries';

export function AdminScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outlets = useOutlets();
  const staff = useStaff();
  const settings = useSettings();
  useRefetchOnFocus(STAFF_QUERY_KEY);
  useRefetchOnFocus(SETTINGS_QUERY_KEY);

  return (
    <TabScreen title={t('common.tabs.admin')} needsOutlet={false}>
      <ScrollBody
        onRefresh={() => Promise.all([outlets.refetch(), staff.refetch(), settings.refetch()])}
      >
        <LinkCard
          title={t('admin.outlets.title')}
          subtitle={summarizeOutlets(outlets.data)}
          icon="storefront"
          tone="primary"
          onPress={() => navigation.navigate('Outlets')}
        />
        <LinkCard
          title={t('admin.staff.title')}
          subtitle={summarizeStaff(staff.data)}
          icon="badge-account"
          tone="purple"
          onPress={() => navigation.navigate('Staff')}
        />
        <LinkCard
          title={t('admin.settings.title')}
          subtitle={summarizeSettings(settings.data)}
          icon="star-cog"
          tone="warning"
          onPress={() => navigation.navigate('Settings')}
        />
        <LinkCard
          title={t('imports.title')}
          subtitle={t('imports.summary')}
          icon="file-import"
          tone="success"
          onPress={() => navigation.navigate('Import')}
        />
        <LinkCard
          title={t('imports.export.title')}
          subtitle={t('imports.export.summary')}
          icon="file-export"
          tone="cyan"
          onPress={() => navigation.navigate('Export')}
        />
      </ScrollBody>
    </TabScreen>
  );
}
