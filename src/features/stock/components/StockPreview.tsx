import { useTranslation } from 'react-i18next';

import { ResultPreview } from '../../../components/forms';

interface Props {
  /** Defaults to "Stock after". */
  label?: string;
  before: number;
  /** Null while the input gives no result. */
  after: number | null;
  lowThreshold: number;
}

/** An item's quantity before and after a form. A shortage shows what there is, not a negative. */
export function StockPreview({ label, before, after, lowThreshold }: Props) {
  const { t } = useTranslation();
  if (after !== null && after < 0) {
    return (
      <ResultPreview
        label={t('stock.movement.notEnough')}
        before={before}
        after={null}
        tone="danger"
      />
    );
  }
  return (
    <ResultPreview
      label={label ?? t('stock.movement.stockAfter')}
      before={before}
      after={after}
      tone={(after ?? before) <= lowThreshold ? 'warning' : 'primary'}
    />
  );
}
