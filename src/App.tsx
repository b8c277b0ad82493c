import '../global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { ToastConfig } from 'react-native-toast-message';

import { LandingOrderAlert } from './components/clearance/LandingOrderAlert';
import { LogbookPrefetcher } from './components/flight-log/LogbookPrefetcher';
import { NotificationToast } from './components/notifications/NotificationToast';
import { RootToastHost, ToastConfigContext } from './components/ui/ToastHost';
import { FONT_ASSETS } from './constants/fonts';
import { useMembershipCacheReset } from './hooks/accountQueries';
import { useAirspaceSyncQuery } from './hooks/airspaceQueries';
import { useFleetQueries } from './hooks/planFormQueries';
import { useSitesQuery } from './hooks/siteQueries';
import { useDeepLinkTracking } from './hooks/useDeepLinkTracking';
import { useDeviceStatusTracking } from './hooks/useDeviceStatus';
import { useIncompleteLoadWarning } from './hooks/useIncompleteLoadWarning';
import { useAccountLanguageSync, useLanguageTracking } from './hooks/useLanguage';
import { useLocationTracking } from './hooks/useLocation';
import { useOutboxDelivery } from './hooks/useOutbox';
import { usePendingSignOuts } from './hooks/usePendingSignOuts';
import { usePushRegistration } from './hooks/usePushRegistration';
import { ServicesContext } from './hooks/useServices';
import { useStoredData } from './hooks/useStoredData';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformAdapters } from './platform/adapters';
import { AdaptersContext, useAdapters } from './platform/AdaptersContext';
import { CrashScreen } from './screens/crash/CrashScreen';
import { createServices } from './services/services';

const TOAST_CONFIG: ToastConfig = { notification: (params) => <NotificationToast {...params} /> };

/** Everything that reads cached data, apart from the landing order. */
function Screens(): ReactElement {
  const { system } = useAdapters();
  useLocationTracking();
  useAccountLanguageSync();
  useMembershipCacheReset();
  useIncompleteLoadWarning();
  useAirspaceSyncQuery({ isScheduler: true });
  // Caches the drones and pilots, so that the plan form offers them offline.
  useFleetQueries();
  // Caches the saved sites, so that their list opens offline.
  useSitesQuery();

  return (
    <ToastConfigContext value={TOAST_CONFIG}>
      <RootNavigator onReady={() => system.hideSplashScreen()} />
      <RootToastHost />
      <LogbookPrefetcher />
    </ToastConfigContext>
  );
}

/** Deliveries and the landing order keep working after a screen has thrown. */
function RunningApp(): ReactElement {
  useOutboxDelivery();
  usePushRegistration();
  usePendingSignOuts();

  return (
    <>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <Screens />
      </ErrorBoundary>
      <LandingOrderAlert />
    </>
  );
}

/** Leaves the splash screen up until the fonts and the saved data are loaded. */
function StartupGate(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isStoredDataLoaded = useStoredData();
  useLanguageTracking();
  useDeviceStatusTracking();
  useDeepLinkTracking();

  if (!isStoredDataLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <RunningApp />
    </ErrorBoundary>
  );
}

interface AppProps {
  adapters: PlatformAdapters;
  apiBaseUrl: string;
}

export function App({ adapters, apiBaseUrl }: AppProps): ReactElement {
  const [services] = useState(() => createServices(adapters, apiBaseUrl));
  const { SafeAreaProvider } = adapters;

  return (
    <AdaptersContext value={adapters}>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <StatusBar style="light" />
                  <StartupGate />
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </ServicesContext>
    </AdaptersContext>
  );
}
