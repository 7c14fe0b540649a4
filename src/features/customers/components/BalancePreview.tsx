import { useTranslation } from 'react-i18next';

import { ResultPreview } from '../../../components/forms';
import type { Tone } from '../../../theme';

interface Props {
  /** Undefined when the phone does not know the customer. */
  balance: number | undefined;
  /** Signed. Null while the input gives no result. */
  change: number | null;
  tone: Tone;
  /** Replaces the default label while there is a result. */
  label?: string;
}

export function BalancePreview({ balance, change, tone, label }: Props) {
  const { t } = useTranslation();
  if (balance === undefined) return null;
  const defaultLabel = t('customers.form.balance');
  if (change === null) {
    return <ResultPreview label={defaultLabel} before={balance} after={null} tone={tone} />;
  }
  if (balance + change < 0) {
    const message = t('customers.form.exceedsBalance');
    return <ResultPreview label={message} before={balance} after={null} tone="danger" />;
  }
  return (
    <ResultPreview
      label={label ?? defaultLabel}
      before={balance}
      after={balance + change}
      tone={tone}
    />
  );
}
