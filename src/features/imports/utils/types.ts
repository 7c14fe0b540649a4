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

/** What the admin decides in the preview of an item file. */
export interface ImportChoices {
  store?: string;
  categoryMapping: CategoryMapping;
}

export type ImportResult = ItemImportResult | CustomerImportResult;

export type RowOutcome = 'created' | 'skipped' | 'refused';
