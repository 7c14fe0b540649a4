import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { findWrite, isWaiting, type QueuedWrite } from '../services/offline';
import { usePhotoQueueStore, type PhotoUpload } from '../stores/photoQueue';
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

/** The signed-in account's photos that are not on the server yet, failed ones included. */
export function useOwnUploads(): PhotoUpload[] {
  const ownerId = useProfile()?.id;
  return usePhotoQueueStore(
    useShallow((state) => state.uploads.filter((upload) => upload.ownerId === ownerId)),
  );
}

/** Other people's writes and then their photos; everybody's while nobody is signed in. */
export function useOtherAccountsWrites(): (QueuedWrite | PhotoUpload)[] {
  const ownerId = useProfile()?.id;
  const isForeign = (write: { ownerId: string }) => write.ownerId !== ownerId;
  const writes = useWriteQueueStore(useShallow((state) => state.writes.filter(isForeign)));
  const uploads = usePhotoQueueStore(useShallow((state) => state.uploads.filter(isForeign)));
  return [...writes, ...uploads];
}

export function useUnreadableWriteCount(): number {
  return useWriteQueueStore((state) => state.unreadableKeys.length);
}

/** Undefined once the write has left the queue. */
export function useQueuedWrite(writeId: string): QueuedWrite | undefined {
  return useWriteQueueStore((state) => state.writes.find((write) => write.id === writeId));
}

/** The write that a form was opened to edit. It keeps its value after leaving the queue. */
export function useInitialWrite(writeId: string | undefined): QueuedWrite | undefined {
  const [write] = useState(() => findWrite(writeId));
  return write;
}

/** Follows a registration that turned out to be an existing customer to that customer's id. */
export function useResolvedRecordId(recordId: string): string {
  return useWriteQueueStore((state) => state.recordIdAliases[recordId] ?? recordId);
}
