import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { findWrite, isWaiting, type QueuedWrite } from '../services/offline';
import { useProfile } from '../stores/session';
import { useWriteQueueStore } from '../stores/writeQueue';

/** The signed-in account's writes that have not been sent or have not been acknowledged. */
export function useWaitingWrites(): QueuedWrite[] {
  const ownerId = useProfile()?.id;
  return useWriteQueueStore(
    useShallow((state) => state.writes.filter((write) => isWaiting(write, ownerId))),
  );
}

export function useFailedWrites(): QueuedWrite[] {
  const ownerId = useProfile()?.id;
  return useWriteQueueStore(
    useShallow((state) =>
      state.writes.filter((write) => write.ownerId === ownerId && write.failure),
    ),
  );
}

/** Every stored write while nobody is signed in. */
export function useOtherAccountsWrites(): QueuedWrite[] {
  const ownerId = useProfile()?.id;
  return useWriteQueueStore(
    useShallow((state) => state.writes.filter((write) => write.ownerId !== ownerId)),
  );
}

export function useUnreadableWriteCount(): number {
  return useWriteQueueStore((state) => state.unreadableKeys.length);
}

/** The write that a form was opened to correct. It keeps its value after leaving the queue. */
export function useInitialWrite(writeId: string | undefined): QueuedWrite | undefined {
  const [write] = useState(() => findWrite(writeId));
  return write;
}

/** Follows a registration that turned out to be an existing customer to that customer's id. */
export function useResolvedRecordId(recordId: string): string {
  return useWriteQueueStore((state) => state.recordIdAliases[recordId] ?? recordId);
}
