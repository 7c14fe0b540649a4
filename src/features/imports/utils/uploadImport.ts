import type { AxiosProgressEvent } from 'axios';

import { api, ApiError } from '../../../services/api';
import { serializeMultipartBody } from '../../../services/device';
import type { ImportChoices, ImportResult, ImportSource } from './types';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
// The largest file takes about 20 s on the server, after its upload on mobile data.
const IMPORT_TIMEOUT_MS = 180_000;

interface UploadOptions extends ImportChoices {
  dryRun: boolean;
  signal?: AbortSignal;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
}

export async function uploadImport(
  { kind, outletId, document }: ImportSource,
  { dryRun, encoding, store, categoryMapping, ...requestOptions }: UploadOptions,
): Promise<ImportResult> {
  if ((document.sizeInBytes ?? 0) > MAX_FILE_BYTES) throw new ApiError('payload_too_large');

  const body = { file: document.part, outletId, dryRun, encoding };
  const options = { ...requestOptions, timeout: IMPORT_TIMEOUT_MS };
  const { data } = await (kind === 'customers'
    ? api.importCustomers({ ...options, body, bodySerializer: serializeMultipartBody })
    : api.importItems({
        ...options,
        body,
        // The generated type has `categoryMapping` as an object, but the form field holds JSON.
        bodySerializer: () =>
          serializeMultipartBody({
            ...body,
            store,
            categoryMapping: JSON.stringify(categoryMapping),
          }),
      }));
  return data;
}
