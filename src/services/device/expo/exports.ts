import { Directory, File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { CrashReporter, ExportedFile, Exports } from '../types';

const A4_PAGE_IN_POINTS = { width: 595, height: 842 };
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

const UTI_BY_MIME_TYPE: Record<ExportedFile['mimeType'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

export function createExports(crashReporter: CrashReporter): Exports {
  return {
    async createPdf(html, fileName) {
      const printed = await printToFileAsync({ html, ...A4_PAGE_IN_POINTS, margins: NO_MARGINS });
      const file = prepareExportFile(fileName);
      await new File(printed.uri).move(file, { overwrite: true });
      return { uri: file.uri, name: file.name, mimeType: 'application/pdf' };
    },

    async createCsv(text, fileName) {
      const file = prepareExportFile(fileName);
      file.create({ overwrite: true });
      file.write(text);
      return { uri: file.uri, name: file.name, mimeType: 'text/csv' };
    },

    shareFile,

    async emailFile(file, { subject, body }) {
      if (!(await MailComposer.isAvailableAsync())) {
        return shareFile(file);
      }
      try {
        await MailComposer.composeAsync({ subject, body, attachments: [file.uri] });
      } catch (error) {
        crashReporter.reportError(error);
        await shareFile(file);
      }
    },

    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}

/** Android reads only `mimeType`, and iOS only `UTI`. */
function shareFile({ uri, name, mimeType }: ExportedFile): Promise<void> {
  return shareAsync(uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType], dialogTitle: name });
}

function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
}
