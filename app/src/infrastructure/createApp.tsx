import { QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../data/api/queryClient';
import { provideServices, type Services } from '../domain/services';
import Screen from '../presentation/components/common/layout/Screen';
import EmptyState, { withRetry } from '../presentation/components/common/status/EmptyState';
import Toast from '../presentation/components/common/overlays/Toast';
import CrashBoundary from '../presentation/components/shell/CrashBoundary';
import Splash from '../presentation/components/shell/Splash';
import { commonStrings } from '../presentation/strings/common';
import { colors } from '../presentation/theme';
import Navigation from './navigation/Navigation';
import { useStartup } from './startup/useStartup';

function Content(): ReactElement {
  const { phase, retry } = useStartup();
  if (phase === 'failed') {
    return (
      <Screen>
        <EmptyState {...withRetry(retry)} {...commonStrings.startFailed} />
      </Screen>
    );
  }
  if (phase !== 'ready') return <Splash />;
  return <CrashBoundary>{recovered => <Navigation skipLaunchLink={recovered} />}</CrashBoundary>;
}

function App(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <StatusBar barStyle="light-content" />
          <Content />
          <Toast />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The one way in. Each entry point hands over its services and registers the component that comes back. */
export function createApp(services: Services): ComponentType {
  provideServices(services);
  return App;
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.page } });
