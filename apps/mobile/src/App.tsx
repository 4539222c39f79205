import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { LocaleProvider } from './i18n/LocaleProvider';
import { ScreenStack } from './navigation/ScreenStack';
import { CrashScreen } from './screens/CrashScreen';
import { UnopenedScreen } from './screens/UnopenedScreen';
import type { Services } from './services/Services';
import { ServicesContext } from './ServicesContext';
import type { Stores } from './store/createStores';
import { StoresContext, useJournal } from './store/hooks';
import { ThemeProvider } from './theme/ThemeProvider';
import { useTheme } from './theme/useTheme';

function Content(): ReactNode {
  const { colors } = useTheme();
  const phase = useJournal((journal) => journal.phase);
  // The dark launch colour shows until the stored appearance is known.
  if (phase === 'opening') return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        {phase === 'ready' ? <ScreenStack /> : <UnopenedScreen reason={phase} />}
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}

interface AppProps {
  services: Services;
  stores: Stores;
}

export function App({ services, stores }: AppProps): ReactNode {
  const region = useStore(stores.clock, (clock) => clock.region);
  const appearance = useStore(
    stores.journal,
    (journal) => journal.settings?.appearance ?? 'system',
  );
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <LocaleProvider region={region}>
          <ThemeProvider appearance={appearance}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <Content />
            </SafeAreaProvider>
          </ThemeProvider>
        </LocaleProvider>
      </StoresContext>
    </ServicesContext>
  );
}
