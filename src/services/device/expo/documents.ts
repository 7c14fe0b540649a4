import { getDocumentAsync } from 'expo-document-picker';

import type { Documents } from '../types';
import { createFilePart } from './filePart';

const BINARY_MIME_TYPE = 'application/octet-stream';

// Android's document providers label a CSV file with any of these, and disable unlisted types.
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  BINARY_MIME_TYPE,
];

export const documents: Documents = {
  async pickSpreadsheet() {
    const result = await getDocumentAsync({
      type: SPREADSHEET_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    const asset = result.assets?.[0];
    if (!asset) {
      return null;
    }
    const { uri, name, size, mimeType } = asset;
    return {
      name,
      sizeInBytes: size ?? null,
      part: createFilePart({ uri, name, type: mimeType ?? BINARY_MIME_TYPE }),
    };
  },
};
