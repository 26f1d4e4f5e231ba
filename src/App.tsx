import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { CrashState } from './components/shell/CrashState';
import { PrivacyGate } from './components/shell/PrivacyGate';
import { StorageGate } from './components/shell/StorageGate';
import { ThemeProvider } from './components/shell/ThemeProvider';
import { ErrorBoundary, Screen } from './components/ui';
import { AppContext } from './contexts/AppContext';
import { ServicesContext } from './contexts/ServicesContext';
import type { ErrorInfo } from './lib/errors';
import { AppShell } from './navigators/AppShell';
import type { DeviceServices } from './services/DeviceServices';
import { createStore } from './store/createStore';
import { foregroundChanged } from './store/deviceSlice';
import './translations';

function renderCrashScreen(error: ErrorInfo, remount: () => void) {
  return (
    <Screen>
      <CrashState error={error} onRetry={remount} />
    </Screen>
  );
}

export function App({ services }: { services: DeviceServices }) {
  const [{ store, context, persistor, dispose }] = useState(() =>
    createStore(services),
  );
  useEffect(() => dispose, [dispose]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      store.dispatch(foregroundChanged(appState !== 'background')),
    );
    return () => subscription.remove();
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppContext value={context}>
              <StoreProvider store={store}>
                <PersistGate persistor={persistor}>
                  <ThemeProvider>
                    <PrivacyGate>
                      <StorageGate>
                        <ErrorBoundary renderFallback={renderCrashScreen}>
                          <AppShell />
                        </ErrorBoundary>
                      </StorageGate>
                    </PrivacyGate>
                  </ThemeProvider>
                </PersistGate>
              </StoreProvider>
            </AppContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
