import { SyncScreen } from './screens/SyncScreen';

export const syncScreens = { Sync: SyncScreen };
