import { OutletFormSheet } from './screens/OutletFormSheet';
import { OutletSwitcherSheet } from './screens/OutletSwitcherSheet';

export { OutletField, outletRule } from './components/OutletField';
export { OutletGate } from './components/OutletGate';
export { TabScreen } from './components/TabScreen';
export { cacheOutlet, useActiveOutlets, useOutletNames, useOutlets } from './hooks/useOutlets';
export { useOutletScope } from './hooks/useOutletScope';
export { cacheSettings, SETTINGS_QUERY_KEY, useSettings } from './hooks/useSettings';

export const outletSheets = { OutletForm: OutletFormSheet, OutletSwitcher: OutletSwitcherSheet };
