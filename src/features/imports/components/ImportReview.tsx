import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, DetailScreen } from '../../../components/shared';
import { hasErrorCode } from '../../../services/api';
import { joinDetails } from '../../../utils/text';
import { useOutletNames } from '../../outlets';
import { useImportPreview } from '../hooks/useImportPreview';
import { useImportRun } from '../hooks/useImportRun';
import type { ImportChoices, ImportSource } from '../utils/types';
import { ConfirmArea } from './ConfirmArea';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportSummary } from './ImportSummary';

interface Props {
  source: ImportSource;
  /** Returns to the first step. */
  onCancel: () => void;
}

/** The steps after a file is picked: preview, progress and result. */
export function ImportReview({ source, onCancel }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getOutletName = useOutletNames();
  const [choices, setChoices] = useState<ImportChoices>({ categoryMapping: {} });
  const preview = useImportPreview(source, choices);
  const { run, startImport } = useImportRun(source, choices);
  const { kind } = source;

  usePreventRemove(run.status !== 'done', () => {
    if (run.status !== 'running') onCancel();
  });

  function renderStep(): { body: ReactNode; footer?: ReactNode } {
    if (run.status === 'done') {
      return {
        body: <ImportSummary kind={kind} result={run.result} />,
        footer: (
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
            style={styles.button}
          />
        ),
      };
    }
    if (run.status === 'running') {
      const isUploaded = run.uploadedFraction >= 1;
      const title = t(isUploaded ? 'imports.progress.saving' : 'imports.progress.sending');
      const fraction = isUploaded ? undefined : run.uploadedFraction;
      return {
        body: (
          <ImportProgress
            title={title}
            hint={t('imports.progress.savingHint')}
            fraction={fraction}
          />
        ),
      };
    }
    const { data, isFetching } = preview.query;
    const error = run.status === 'failed' ? run.error : null;
    const wasInterrupted = hasErrorCode(error, 'network');
    return {
      body: (
        <ImportPreview
          kind={kind}
          preview={preview}
          choices={choices}
          wasInterrupted={wasInterrupted}
          onChange={setChoices}
          onCancel={onCancel}
        />
      ),
      footer: data && (
        <ConfirmArea
          kind={kind}
          createdCount={data.createdCount}
          isChecking={isFetching}
          error={wasInterrupted ? null : error}
          onConfirm={startImport}
          onCancel={onCancel}
        />
      ),
    };
  }

  const { body, footer } = renderStep();
  return (
    <DetailScreen
      title={t(`imports.${kind}.title`)}
      subtitle={joinDetails(getOutletName(source.outletId), source.document.name)}
      footer={footer}
    >
      {body}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
