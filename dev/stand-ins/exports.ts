import type { ExportedFile, Exports } from '../../src/services/device';
import { createTextUrl, downloadFile } from './browserFiles';

/** A browser cannot write a PDF, so the same HTML opens in a new tab, ready to print. */
async function shareFile({ uri, name, mimeType }: ExportedFile): Promise<void> {
  if (mimeType === 'application/pdf') {
    window.open(uri, '_blank');
  } else {
    downloadFile(uri, name);
  }
}

export const browserExports: Exports = {
  createPdf: async (html, name) => ({
    uri: createTextUrl(html, 'text/html'),
    name,
    mimeType: 'application/pdf',
  }),
  createCsv: async (text, name) => ({
    uri: createTextUrl(text, 'text/csv'),
    name,
    mimeType: 'text/csv',
  }),
  shareFile,
  emailFile: shareFile,
  shareText: async (text) => downloadFile(createTextUrl(text, 'text/plain'), 'shared.txt'),
};
