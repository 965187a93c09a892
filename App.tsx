import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { CrashFallback } from './src/components/Feedback/CrashFallback';
import { ToastHost } from './src/components/Feedback/ToastHost';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesContext } from './src/services/ServicesContext';
import type { Services } from './src/services/types';
import { watchConnectivity } from './src/store/connectivity';
import { createStore } from './src/store/createStore';
import { clearResponses } from './src/store/responseCache';
import { restoreSession } from './src/store/session';
import { palette } from './src/theme/tokens';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [store] = useState(() => createStore(services));
  const { SafeAreaProvider } = services.views;

  useEffect(() => {
    store.dispatch(restoreSession());
    return store.dispatch(watchConnectivity());
  }, [store]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.canvas }}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <Provider store={store}>
          <SafeAreaProvider>
            {/* A cached response that caused the error would otherwise cause it on every launch. */}
            <ErrorBoundary
              FallbackComponent={CrashFallback}
              onError={() => store.dispatch(clearResponses())}
            >
              <RootNavigator />
              <ToastHost />
            </ErrorBoundary>
          </SafeAreaProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
