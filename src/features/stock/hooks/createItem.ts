import { randomUUID } from 'expo-crypto';

import { hasErrorCode, type ItemCreateRequest } from '../../../services/api';
import { isWaiting, queryClient, submitWrite, type QueuedWrite } from '../../../services/offline';
import { getIsOnline } from '../../../stores/connectivity';
import { getSession } from '../../../stores/session';
import { useWriteQueueStore } from '../../../stores/writeQueue';
import { getProductKey } from '../utils/items';
import { addPendingItems } from '../utils/pendingStock';
import { buildOutletItemsQuery } from './itemQueries';

export interface ItemCreation {
  itemId: string;
  outletId: string;
  status: 'created' | 'pending' | 'duplicate';
}

/** Queues one item, unless its outlet already has the product. `editedWrite` is the write to replace. */
export async function createItem(
  body: ItemCreateRequest,
  editedWrite?: QueuedWrite,
): Promise<ItemCreation> {
  const { outletId } = body;
  // An edited creation may have dependent writes, which the Sync screen applies to a duplicate.
  const opensDuplicate = editedWrite === undefined;
  const duplicateId = opensDuplicate && !getIsOnline() ? findDuplicateId(body) : undefined;
  if (duplicateId) return { itemId: duplicateId, outletId, status: 'duplicate' };

  const recordId = editedWrite?.recordId ?? randomUUID();
  try {
    const { isPending } = await submitWrite(
      { kind: 'createItem', recordId, recordLabel: body.name, outletId, body },
      editedWrite?.id,
    );
    return { itemId: recordId, outletId, status: isPending ? 'pending' : 'created' };
  } catch (error) {
    if (!opensDuplicate || !hasErrorCode(error, 'item_exists')) throw error;
    return { itemId: String(error.details.itemId), outletId, status: 'duplicate' };
  }
}

function findDuplicateId(body: ItemCreateRequest): string | undefined {
  const ownerId = getSession()?.profile.id;
  const creations = useWriteQueueStore
    .getState()
    .writes.filter((write) => write.kind === 'createItem')
    .filter((write) => write.outletId === body.outletId && isWaiting(write, ownerId));
  const cachedItems = queryClient.getQueryData(buildOutletItemsQuery(body.outletId).queryKey) ?? [];
  const productKey = getProductKey(body);
  return addPendingItems(cachedItems, creations).find((item) => getProductKey(item) === productKey)
    ?.id;
}
