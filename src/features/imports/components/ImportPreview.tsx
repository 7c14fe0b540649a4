import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback';
import { Banner, ScrollBody } from '../../../components/shared';
import { describeError } from '../../../i18n/describeError';
import type { Preview } from '../hooks/useImportPreview';
import { describeFileError, isEncodingError } from '../utils/describeFileError';
import type { ImportChoices, ImportKind, WindowsEncoding } from '../utils/types';
import { CategoryMappingCard } from './CategoryMappingCard';
import { EncodingCard } from './EncodingCard';
import { EncodingQuestion } from './EncodingQuestion';
import { ImportProgress } from './ImportProgress';
import { ResultList } from './ResultList';
import { StoreCard } from './StoreCard';

interface Props {
  kind: ImportKind;
  preview: Preview;
  choices: ImportChoices;
  /** Whether a confirmed import got no response, so that its rows may be stored. */
  wasInterrupted: boolean;
  onChange: (choices: ImportChoices) => void;
  onCancel: () => void;
}

/** What the import would do, with the choices that the file needs. */
export function ImportPreview({
  kind,
  preview,
  choices,
  wasInterrupted,
  onChange,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const { query, stores, store, unknownCategories } = preview;

  function chooseEncoding(encoding: WindowsEncoding): void {
    // The other choices name stores and categories as the previous encoding spelled them.
    onChange({ encoding, categoryMapping: {} });
  }

  if (!choices.encoding && isEncodingError(query.error)) {
    return <EncodingQuestion onChoose={chooseEncoding} />;
  }

  const encodingCard = choices.encoding && (
    <EncodingCard value={choices.encoding} onChange={chooseEncoding} />
  );
  if (!query.data && query.error) {
    const fileError = describeFileError(query.error, kind);
    return (
      <ScrollBody>
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          title={t(fileError ? 'imports.fileRefused' : 'imports.checkFailed')}
          hint={fileError ?? describeError(query.error)}
          action={
            fileError
              ? { label: t('imports.chooseAnotherFile'), onPress: onCancel }
              : { label: t('common.tryAgain'), onPress: () => query.refetch() }
          }
        />
        {fileError && encodingCard}
      </ScrollBody>
    );
  }
  if (!query.data) {
    return (
      <ImportProgress title={t('imports.progress.checking')} hint={t('imports.nothingSaved')} />
    );
  }

  const storeCard = stores.length > 1 && (
    <StoreCard
      stores={stores}
      value={store}
      onChange={(value) => onChange({ ...choices, store: value })}
    />
  );
  if (storeCard && store === null) {
    return (
      <ScrollBody>
        <EmptyState
          icon="store-search-outline"
          title={t('imports.store.title')}
          hint={t('imports.store.reason')}
        />
        {storeCard}
        {encodingCard}
      </ScrollBody>
    );
  }

  return (
    <ResultList result={query.data} isPreview>
      {wasInterrupted ? (
        <Banner icon="cloud-alert-outline" message={t('imports.interrupted')} />
      ) : (
        <Banner tone="primary" icon="eye-outline" message={t('imports.previewNotice')} />
      )}
      {encodingCard}
      {storeCard}
      {unknownCategories.length > 0 && (
        <CategoryMappingCard
          categories={unknownCategories}
          value={choices.categoryMapping}
          onChange={(categoryMapping) => onChange({ ...choices, categoryMapping })}
        />
      )}
    </ResultList>
  );
}
