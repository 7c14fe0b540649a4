import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/describeError';
import { hasErrorCode } from '../../services/api/errors';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const action = { label: t('common.tryAgain'), onPress: onRetry };

  return hasErrorCode(error, 'network') ? (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title={t('common.offlineNoData.title')}
      hint={t('common.offlineNoData.hint')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed.title')}
      hint={describeError(error)}
      action={action}
    />
  );
}
