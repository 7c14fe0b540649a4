import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { UnmappedCategory } from '../../../services/api';
import type { ImportChoices, ImportResult, ImportSource } from '../utils/types';
import { uploadImport } from '../utils/uploadImport';

export interface Preview {
  query: UseQueryResult<ImportResult>;
  /** The file's unknown categories, including those that `choices` maps. */
  unknownCategories: UnmappedCategory[];
  stores: string[];
  /** The store whose columns are read, or null when there is none. */
  store: string | null;
}

/** The dry run of `source`, repeated whenever `choices` change. */
export function useImportPreview(source: ImportSource, choices: ImportChoices): Preview {
  // A file has no stable identity: it can be edited and picked again under the same name.
  const [previewId] = useState(randomUUID);
  const query = useDryRun(previewId, source, choices);
  // The server lists only the categories that a request leaves unmapped.
  const { data } = useDryRun(previewId, source, { ...choices, categoryMapping: {} });
  const itemResult = data && 'stores' in data ? data : undefined;

  return {
    query,
    unknownCategories: itemResult?.unmappedCategories ?? [],
    stores: itemResult?.stores ?? [],
    store: choices.store ?? itemResult?.store ?? null,
  };
}

function useDryRun(
  previewId: string,
  source: ImportSource,
  choices: ImportChoices,
): UseQueryResult<ImportResult> {
  return useQuery({
    queryKey: ['importPreview', previewId, choices],
    queryFn: ({ signal }) => uploadImport(source, { ...choices, dryRun: true, signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    refetchOnWindowFocus: false,
    meta: { isTransient: true },
  });
}
