import { useTranslation } from 'react-i18next';

import { QueryFallback, SkeletonBlock, SkeletonRows } from '../../../components/feedback';
import { DetailScreen, ScrollBody } from '../../../components/shared';
import type { ItemResult } from '../hooks/useItem';

/** The screen of an item that is loading or could not be loaded. */
export function ItemFallback({ result }: { result: ItemResult }) {
  const { t } = useTranslation();
  const skeleton = (
    <>
      <SkeletonBlock height={132} />
      <SkeletonRows rowCount={4} />
    </>
  );
  return (
    <DetailScreen title={t('stock.detail.title')}>
      <ScrollBody>
        <QueryFallback query={result} skeleton={skeleton} />
      </ScrollBody>
    </DetailScreen>
  );
}
