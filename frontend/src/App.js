import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { watchConnection } from './api/connection';
import { CrashBoundary } from './features/crashes/CrashBoundary';
import { useCrashReports } from './features/crashes/reporting';
import { useQuietWhenSignedOut } from './features/notifications/hooks/useQuietWhenSignedOut';
import { RootNavigator } from './navigation/RootNavigator';
import { openStore } from './redux/openStore';

function Screens() {
  useCrashReports();
  useQuietWhenSignedOut();
  return (
    <CrashBoundary>
      <RootNavigator />
    </CrashBoundary>
  );
}

export function App() {
  const [store, setStore] = useState(null);

  useEffect(() => {
    openStore().then(setStore);
  }, []);
  useEffect(() => (store ? watchConnection(store) : undefined), [store]);

  if (!store) return null;
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <Screens />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
