import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useToast } from '../../../components/feedback';
import { describeError } from '../../../i18n/describeError';
import { ApiError } from '../../../services/api';
import { queryClient } from '../../../services/offline';
import { getSession } from '../../../stores/session';
import { createDraft, DRAFT_FORMAT_VERSION, type Draft, type DraftLocator } from '../utils/draft';

/** Outside the cache's prefix, so that signing out keeps the draft for its author. */
function buildStorageKey({ kind, outletId }: DraftLocator): string {
  return `draft/${getSession()?.profile.id}/${outletId}/${kind}`;
}

function buildDraftQuery(locator: DraftLocator) {
  const storageKey = buildStorageKey(locator);
  return {
    queryKey: ['drafts', storageKey],
    async queryFn(): Promise<Draft> {
      const text = await AsyncStorage.getItem(storageKey);
      const stored = text === null ? null : (JSON.parse(text) as Draft);
      return stored?.version === DRAFT_FORMAT_VERSION ? stored : createDraft(locator.kind);
    },
    staleTime: 'static',
    meta: { isTransient: true },
  } as const;
}

/** The stored draft, or an empty one. */
export function useDraft(locator: DraftLocator): UseQueryResult<Draft> {
  return useQuery(buildDraftQuery(locator));
}

let lastUpdate: Promise<unknown> = Promise.resolve();

/**
 * Updates run one at a time, each on the result of the last. Screens see a result only once it is
 * on disk; otherwise this rejects with the `storage` error.
 */
export function updateDraft<Updated extends Draft>(
  locator: DraftLocator,
  update: (draft: Draft) => Updated,
): Promise<Updated> {
  const runUpdate = () => storeUpdate(locator, update);
  const result = lastUpdate.then(runUpdate, runUpdate);
  lastUpdate = result;
  return result;
}

async function storeUpdate<Updated extends Draft>(
  locator: DraftLocator,
  update: (draft: Draft) => Updated,
): Promise<Updated> {
  const query = buildDraftQuery(locator);
  const draft = update(await queryClient.ensureQueryData(query));
  try {
    await AsyncStorage.setItem(buildStorageKey(locator), JSON.stringify(draft));
  } catch (cause) {
    throw new ApiError('storage', { cause });
  }
  queryClient.setQueryData(query.queryKey, draft);
  return draft;
}

export async function clearDraft(locator: DraftLocator): Promise<void> {
  await updateDraft(locator, () => createDraft(locator.kind));
}

/** For an edit outside a form: a failure shows as a toast. A locked draft is left unchanged. */
export function useEditDraft(locator: DraftLocator): (edit: (draft: Draft) => Draft) => void {
  const toast = useToast();
  return (edit) =>
    void updateDraft(locator, (draft) => (draft.submittedAt ? draft : edit(draft))).catch(
      (error: unknown) => toast.showError(describeError(error)),
    );
}
