import { useTranslation } from 'react-i18next';

import { deleteUnreadableWrites } from '../../../services/offline';
import { useDiscardAction } from '../hooks/useDiscardAction';
import { ProblemCard } from './ProblemCard';

export function UnreadableWritesCard({ count }: { count: number }) {
  const { t } = useTranslation();
  const discardAction = useDiscardAction(
    { title: t('sync.unreadable.discardTitle'), message: t('sync.unreadable.discardMessage') },
    deleteUnreadableWrites,
  );
  return (
    <ProblemCard
      title={t('sync.unreadable.title', { count })}
      reason={t('sync.unreadable.reason')}
      actions={[discardAction]}
    />
  );
}
