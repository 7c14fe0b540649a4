import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/feedback';
import { useDevice, type ExportedFile } from '../../../services/device';
import { getCurrentTime } from '../../../services/offline';
import { buildReportCsv } from '../utils/csv';
import { buildReportHtml } from '../utils/pdf/html';
import { buildFileName, describeReport, type ScopedReport } from '../utils/scopedReport';

type ExportAction = 'sharePdf' | 'emailPdf' | 'shareCsv';

interface ReportExport {
  runningAction: ExportAction | null;
  /** Ignores a call while another runs, and shows a failure as a toast. */
  exportReport: (action: ExportAction) => Promise<void>;
}

export function useReportExport(source: ScopedReport): ReportExport {
  const { t } = useTranslation();
  const { exports, crashReporter } = useDevice();
  const toast = useToast();
  const [runningAction, setRunningAction] = useState<ExportAction | null>(null);
  const isRunning = useRef(false);

  function createPdf(): Promise<ExportedFile> {
    const html = buildReportHtml(source, getCurrentTime());
    return exports.createPdf(html, buildFileName(source, 'pdf'));
  }

  const actions: Record<ExportAction, () => Promise<void>> = {
    async sharePdf() {
      await exports.shareFile(await createPdf());
    },
    async emailPdf() {
      const subject = describeReport(source);
      const body = t('reports.export.emailBody', { report: subject });
      await exports.emailFile(await createPdf(), { subject, body });
    },
    async shareCsv() {
      const csv = buildReportCsv(source.report);
      await exports.shareFile(await exports.createCsv(csv, buildFileName(source, 'csv')));
    },
  };

  async function exportReport(action: ExportAction): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningAction(action);
    try {
      await actions[action]();
    } catch (error) {
      crashReporter.reportError(error);
      toast.showError(t('reports.export.failed'));
    } finally {
      isRunning.current = false;
      setRunningAction(null);
    }
  }

  return { runningAction, exportReport };
}
