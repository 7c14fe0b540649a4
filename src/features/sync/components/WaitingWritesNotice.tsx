import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/shared';
import { useOtherAccountsWrites } from '../../../hooks/useQueuedWrites';
import { groupWritesByOwner } from '../utils/writeGroups';

/** Names each person, other than the one signed in, who has unsent writes on this phone. */
export function WaitingWritesNotice() {
  const { t } = useTranslation();
  return groupWritesByOwner(useOtherAccountsWrites()).map(({ ownerId, name, writes }) => (
    <Banner
      key={ownerId}
      icon="cloud-upload-outline"
      message={t('sync.others.notice', { name, count: writes.length })}
    />
  ));
}
