import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/shared';
import { createThemedStyles, spacing } from '../../../theme';
import type { ReportQuery } from '../hooks/reportQueries';
import { useReportExport } from '../hooks/useReportExport';
import type { ScopedReport } from '../utils/scopedReport';

/** Fixed under the report, so that it is in reach however long the report is. */
export function ExportBar({ source, query }: { source: ScopedReport; query: ReportQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { runningAction, exportReport } = useReportExport(source);

  return (
    <View style={styles.bar}>
      <Button
        label={t('reports.export.pdf')}
        icon="file-pdf-box"
        onPress={() => navigation.navigate('ExportPdf', query)}
        style={styles.pdfButton}
      />
      <Button
        variant="tinted"
        label={t('reports.export.csv')}
        icon="table"
        isBusy={runningAction !== null}
        onPress={() => exportReport('shareCsv')}
        style={styles.csvButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  pdfButton: { flex: 2 },
  csvButton: { flex: 1 },
}));
