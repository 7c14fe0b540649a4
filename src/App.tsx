import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialogHost, CrashNotice, ErrorBoundary, ToastHost } from './components/feedback';
import { i18n } from './i18n';
import { Navigation } from './navigation/Navigation';
import { DeviceProvider, type DeviceServices } from './services/device';
import { queryClient } from './services/offline';
import { buildNavigationTheme, buildPaperTheme, fontAssets, useTheme } from './theme';
import { useAppStart } from './useAppStart';

void SplashScreen.preventAutoHideAsync();

interface Props {
  device: DeviceServices;
  apiUrl: string;
}

export function App({ device, apiUrl }: Props) {
  const theme = useTheme();
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const { status, retry } = useAppStart(device, apiUrl);
  // The system font stands in for one that fails to load.
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...MaterialCommunityIcons.font });
  const isLoading = status === 'starting' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);
  if (isLoading) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceProvider device={device}>
            <I18nextProvider i18n={i18n}>
              <QueryClientProvider client={queryClient}>
                <PaperProvider theme={paperTheme}>
                  <StatusBar style="light" />
                  <ErrorBoundary onError={device.crashReporter.reportError}>
                    {status === 'failed' ? (
                      <CrashNotice onRetry={retry} />
                    ) : (
                      <Navigation theme={navigationTheme} documentTitle={{ enabled: false }} />
                    )}
                  </ErrorBoundary>
                  <ConfirmDialogHost />
                  <ToastHost />
                </PaperProvider>
              </QueryClientProvider>
            </I18nextProvider>
          </DeviceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
