import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryFallback, SkeletonRows } from '../../../components/feedback';
import { Button, IconTile, Row, Sheet } from '../../../components/shared';
import { createThemedStyles, radius, spacing } from '../../../theme';
import type { ReportQuery } from '../hooks/reportQueries';
import { useReportExport } from '../hooks/useReportExport';
import { useScopedReport } from '../hooks/useScopedReport';
import { countReportPages } from '../utils/pdf/html';
import { buildFileName, describeReport, type ScopedReport } from '../utils/scopedReport';

export function ExportPdfSheet({ route }: StaticScreenProps<ReportQuery>) {
  const { t } = useTranslation();
  const { result, source } = useScopedReport(route.params);
  return (
    <Sheet title={t('reports.export.pdf')} subtitle={source && describeReport(source)}>
      {source ? (
        <ExportActions source={source} />
      ) : (
        <QueryFallback query={result} skeleton={<SkeletonRows rowCount={1} />} />
      )}
    </Sheet>
  );
}

function ExportActions({ source }: { source: ScopedReport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { runningAction, exportReport } = useReportExport(source);
  const count = useMemo(() => countReportPages(source.report), [source.report]);

  return (
    <>
      <View aria-live="polite" style={styles.file}>
        <Row
          title={buildFileName(source, 'pdf')}
          subtitle={
            runningAction ? t('reports.export.creating') : t('reports.export.pageCount', { count })
          }
          leading={<IconTile content={{ icon: 'file-pdf-box' }} tone="danger" />}
        />
      </View>
      <View style={styles.actions}>
        <Button
          variant="tinted"
          label={t('reports.export.email')}
          icon="email-outline"
          isBusy={runningAction === 'emailPdf'}
          isDisabled={runningAction === 'sharePdf'}
          onPress={() => exportReport('emailPdf')}
          style={styles.action}
        />
        <Button
          label={t('reports.export.share')}
          icon="share-variant"
          isBusy={runningAction === 'sharePdf'}
          isDisabled={runningAction === 'emailPdf'}
          onPress={() => exportReport('sharePdf')}
          style={styles.action}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  file: { borderWidth: 1, borderColor: colors.divider, borderRadius: radius.card },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
}));
