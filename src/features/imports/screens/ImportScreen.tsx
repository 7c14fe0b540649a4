import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '../../../components/shared';
import { OutletGate, useActiveOutlets } from '../../outlets';
import { ImportReview } from '../components/ImportReview';
import { ImportSetup } from '../components/ImportSetup';
import type { ImportSource } from '../utils/types';

/** The steps share one route, because a picked file cannot be a navigation parameter. */
export function ImportScreen() {
  const { t } = useTranslation();
  const hasOutlets = useActiveOutlets().length > 0;
  const [source, setSource] = useState<ImportSource>();
  const [isReviewing, setIsReviewing] = useState(false);

  if (source && isReviewing) {
    return <ImportReview source={source} onCancel={() => setIsReviewing(false)} />;
  }
  if (!hasOutlets) {
    return (
      <DetailScreen title={t('imports.title')}>
        <OutletGate>{null}</OutletGate>
      </DetailScreen>
    );
  }
  return (
    <ImportSetup
      previousSource={source}
      onPick={(pickedSource) => {
        setSource(pickedSource);
        setIsReviewing(true);
      }}
    />
  );
}
