import { ExistingItemSheet } from './screens/ExistingItemSheet';
import { SyncScreen } from './screens/SyncScreen';
import { WaitingWriteSheet } from './screens/WaitingWriteSheet';

export { WaitingWritesNotice } from './components/WaitingWritesNotice';

export const syncScreens = { Sync: SyncScreen };
export const syncSheets = { ExistingItem: ExistingItemSheet, WaitingWrite: WaitingWriteSheet };
