import { useTranslation } from 'react-i18next';

import { QueryFallback, SkeletonBlock } from '../../../components/feedback';
import { DetailScreen, ScrollBody } from '../../../components/shared';
import { useSettings } from '../../outlets';
import { SettingsForm } from '../components/SettingsForm';

export function SettingsScreen() {
  const { t } = useTranslation();
  const query = useSettings();
  if (query.data) return <SettingsForm settings={query.data} />;

  const skeleton = (
    <>
      <SkeletonBlock height={260} />
      <SkeletonBlock height={180} />
    </>
  );
  return (
    <DetailScreen title={t('admin.settings.title')}>
      <ScrollBody>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollBody>
    </DetailScreen>
  );
}
