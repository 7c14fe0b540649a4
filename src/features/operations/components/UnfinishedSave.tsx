import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback';
import { DetailScreen } from '../../../components/shared';
import type { DraftLocator } from '../utils/draft';

/** Replaces the editor while the draft is locked. */
export function UnfinishedSave({ locator }: { locator: DraftLocator }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DetailScreen title={t(`operations.${locator.kind}.title`)}>
      <EmptyState
        icon="progress-alert"
        tone="warning"
        title={t('operations.editor.unfinished.title')}
        hint={t('operations.editor.unfinished.hint')}
        action={{
          label: t('operations.editor.unfinished.action'),
          onPress: () => navigation.navigate('LineReview', locator),
        }}
      />
    </DetailScreen>
  );
}
