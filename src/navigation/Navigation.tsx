import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ActivityScreen, activityScreens } from '../features/activity';
import { AdminScreen, adminScreens, adminSheets } from '../features/admin';
import { authSheets, signedOutScreens, signedOutSheets } from '../features/auth';
import { CustomersScreen, customersScreens, customersSheets } from '../features/customers';
import { importsScreens, importsSheets } from '../features/imports';
import {
  IncomingTransferBanner,
  operationsScreens,
  operationsSheets,
  refetchTransfers,
} from '../features/operations';
import { outletSheets } from '../features/outlets';
import { ReportsScreen, reportsScreens, reportsSheets } from '../features/reports';
import { StockScreen, stockScreens, stockSheets } from '../features/stock';
import { syncScreens, syncSheets } from '../features/sync';
import { useIsAdmin, useProfile } from '../stores/session';
import { LanguageBoundary } from './LanguageBoundary';
import { TabBar } from './TabBar';

// "Contained" keeps a sheet inside the app's view on iOS, so toasts and dialogs draw above it.
const SHEET_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: 150,
  gestureEnabled: false,
} as const;

const useIsSignedIn = (): boolean => useProfile() !== undefined;
const useIsSignedOut = (): boolean => useProfile() === undefined;

// The banner is passed in because the operations feature already imports the stock feature.
function StockTab() {
  return <StockScreen banner={<IncomingTransferBanner />} onRefreshBanner={refetchTransfers} />;
}

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  // The tabs are the only signed-in screens that stay mounted under the language sheet.
  screenLayout: ({ children }) => <LanguageBoundary>{children}</LanguageBoundary>,
  screenOptions: { headerShown: false },
  screens: {
    Stock: StockTab,
    Customers: CustomersScreen,
    Activity: ActivityScreen,
    Reports: ReportsScreen,
    Admin: { screen: AdminScreen, if: useIsAdmin },
  },
});

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedOutScreens: { if: useIsSignedOut, screens: signedOutScreens },
    SignedOutSheets: { if: useIsSignedOut, screenOptions: SHEET_OPTIONS, screens: signedOutSheets },
    Screens: {
      if: useIsSignedIn,
      screens: {
        Tabs,
        ...stockScreens,
        ...operationsScreens,
        ...customersScreens,
        ...activityScreens,
        ...reportsScreens,
        ...syncScreens,
      },
    },
    Sheets: {
      if: useIsSignedIn,
      screenOptions: SHEET_OPTIONS,
      screens: {
        ...authSheets,
        ...syncSheets,
        ...stockSheets,
        ...operationsSheets,
        ...customersSheets,
        ...reportsSheets,
      },
    },
    AdminScreens: { if: useIsAdmin, screens: { ...adminScreens, ...importsScreens } },
    AdminSheets: {
      if: useIsAdmin,
      screenOptions: SHEET_OPTIONS,
      screens: { ...outletSheets, ...adminSheets, ...importsSheets },
    },
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

export const Navigation = createStaticNavigation(RootStack);
