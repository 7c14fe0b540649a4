import { create } from 'zustand';

import type { QueuedWrite } from '../services/offline/writes';

interface WriteQueueState {
  /** Every stored write on this phone, whoever made it, in sending order. */
  writes: QueuedWrite[];
  /** The storage keys of writes that are damaged, or in an unknown format. */
  unreadableKeys: string[];
  /** Maps an id that this phone generated to the id of the record that already existed. */
  recordIdAliases: Record<string, string>;
}

/** A mirror of the stored queue. Only `services/offline/queueStorage` changes it. */
export const useWriteQueueStore = create<WriteQueueState>(() => ({
  writes: [],
  unreadableKeys: [],
  recordIdAliases: {},
}));
