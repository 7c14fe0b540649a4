import { useTranslation } from 'react-i18next';

import type { PhotoUpload } from '../../../stores/photoQueue';
import { describePhotoFailure, usePhotoUploads } from '../../stock';
import { useDiscardAction } from '../hooks/useDiscardAction';
import { useWriteSubtitle } from '../hooks/useWriteSubtitle';
import { describeUpload } from '../utils/describeWrite';
import { ProblemCard } from './ProblemCard';

export function FailedPhotoCard({ upload }: { upload: PhotoUpload }) {
  const { t } = useTranslation();
  const { retry, remove } = usePhotoUploads();
  const { title } = describeUpload(upload);
  const discardAction = useDiscardAction(
    { title: t('sync.discard.title'), message: t('sync.discard.message', { title }) },
    async () => remove(upload),
  );
  return (
    <ProblemCard
      title={title}
      subtitle={useWriteSubtitle(upload)}
      reason={upload.failure ? describePhotoFailure(upload.failure) : ''}
      actions={[discardAction, { label: t('common.tryAgain'), onPress: () => retry(upload) }]}
    />
  );
}
