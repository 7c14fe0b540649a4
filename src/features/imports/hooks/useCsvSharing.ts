import { getToday } from '../../../hooks/useToday';
import { api } from '../../../services/api';
import { useDevice } from '../../../services/device';
import type { ImportKind } from '../utils/types';

const BYTE_ORDER_MARK = '\uFEFF';
const EXPORT_TIMEOUT_MS = 120_000;
// With the generated `responseType: 'text'`, axios would leave an error's JSON body unparsed.
const REQUEST_OPTIONS = { timeout: EXPORT_TIMEOUT_MS, responseType: undefined };

interface CsvSharing {
  shareTemplate: (kind: ImportKind) => Promise<void>;
  shareExport: (kind: ImportKind) => Promise<void>;
}

/** Downloads a CSV file from the server and opens the share sheet. */
export function useCsvSharing(): CsvSharing {
  const device = useDevice();

  async function shareCsv(text: string, fileStem: string): Promise<void> {
    // Excel needs the mark to read UTF-8, and decoding the response may have removed it.
    const content = text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
    const file = await device.exports.createCsv(content, `stoksetia-${fileStem}.csv`);
    await device.exports.shareFile(file);
  }

  return {
    async shareTemplate(kind) {
      const fetchCsv = kind === 'items' ? api.getItemTemplate : api.getCustomerTemplate;
      await shareCsv((await fetchCsv(REQUEST_OPTIONS)).data, `${kind}-template`);
    },
    async shareExport(kind) {
      const fetchCsv = kind === 'items' ? api.exportItems : api.exportCustomers;
      await shareCsv((await fetchCsv(REQUEST_OPTIONS)).data, `${kind}-${getToday()}`);
    },
  };
}
