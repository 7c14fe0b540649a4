import { useTranslation } from 'react-i18next';

import { abandonWrite, type QueuedWrite } from '../../../services/offline';
import { useQueueAction } from '../hooks/useQueueAction';
import { useWriteSubtitle } from '../hooks/useWriteSubtitle';
import { describeWrite } from '../utils/describeWrite';
import { ProblemCard } from './ProblemCard';

/** A waiting write that keeps getting server errors, and so holds up the queue. */
export function StuckWriteCard({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation();
  const { isBusy, run } = useQueueAction();
  return (
    <ProblemCard
      tone="warning"
      title={describeWrite(write).title}
      subtitle={useWriteSubtitle(write)}
      reason={t('sync.waiting.stuck')}
      actions={[
        {
          label: t('sync.waiting.moveToFailed'),
          isBusy,
          onPress: () => run(() => abandonWrite(write)),
        },
      ]}
    />
  );
}
