import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { DrawSkeleton } from '@/components/draw/DrawSkeleton';
import type { Application } from '@/stores/application';
import { StoresContext } from '@/stores/hooks';
import type { Stores } from '@/stores/loadStores';

import { AppearanceProvider } from './AppearanceProvider';
import { RecoveryScreen } from './ErrorScreens';

const TIME_REFRESH_INTERVAL_MS = 60_000;

function StoresProvider(props: { stores: Stores; children: ReactNode }): ReactElement {
  const { refreshTime, notifyForeground } = props.stores.time.getState();

  useEffect(() => {
    const timer = setInterval(refreshTime, TIME_REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') notifyForeground();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [notifyForeground, refreshTime]);

  return <StoresContext value={props.stores}>{props.children}</StoresContext>;
}

interface ApplicationProviderProps {
  application: Application;
  /** Rendered once the collection has loaded. */
  children: ReactNode;
}

export function ApplicationProvider({
  application,
  children,
}: ApplicationProviderProps): ReactElement | null {
  const state = useStore(application.store);
  if (state.status === 'starting') return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <AppearanceProvider base={state.base}>
        {state.status === 'loading' && <DrawSkeleton />}
        {state.status === 'failed' && <RecoveryScreen error={state.error} retry={state.retry} />}
        {state.status === 'ready' && (
          <StoresProvider stores={state.stores}>{children}</StoresProvider>
        )}
      </AppearanceProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
