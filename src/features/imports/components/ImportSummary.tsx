import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback';
import type { ImportKind, ImportResult } from '../utils/types';
import { ResultList } from './ResultList';

export function ImportSummary({ kind, result }: { kind: ImportKind; result: ImportResult }) {
  const { t } = useTranslation();
  const { createdCount, errorCount } = result;
  return (
    <ResultList result={result} isPreview={false}>
      <EmptyState
        icon="check-bold"
        tone="success"
        title={t(`imports.${kind}.imported`, { count: createdCount })}
        hint={
          errorCount > 0
            ? t('imports.fixRefused', { count: errorCount })
            : t(`imports.${kind}.importedHint`)
        }
      />
    </ResultList>
  );
}
