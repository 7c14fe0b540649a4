import { ExistingItemSheet } from './screens/ExistingItemSheet';
import { SyncScreen } from './screens/SyncScreen';

export { WaitingWritesNotice } from './components/WaitingWritesNotice';

export const syncScreens = { Sync: SyncScreen };
export const syncSheets = { ExistingItem: ExistingItemSheet };
