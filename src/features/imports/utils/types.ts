import type { Category, CustomerImportResult, ItemImportResult } from '../../../services/api';
import type { PickedDocument } from '../../../services/device';

export type ImportKind = 'items' | 'customers';

export interface ImportSource {
  kind: ImportKind;
  outletId: string;
  document: PickedDocument;
}

/** From a category's name in the file to one of the app's categories. */
export type CategoryMapping = Record<string, Category>;

/** What Excel on Windows saves CSV in: for English or Malay, and for Chinese. */
export const WINDOWS_ENCODINGS = ['windows-1252', 'gbk'] as const;

export type WindowsEncoding = (typeof WINDOWS_ENCODINGS)[number];

/** What the admin decides in the preview. `store` and `categoryMapping` apply to item files. */
export interface ImportChoices {
  /** Absent for a workbook or a UTF-8 file. */
  encoding?: WindowsEncoding;
  store?: string;
  categoryMapping: CategoryMapping;
}

export type ImportResult = ItemImportResult | CustomerImportResult;

export type RowOutcome = 'created' | 'skipped' | 'refused';
