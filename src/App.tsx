import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { watchConnection } from './common/api/connection';
import { queryCache } from './common/api/queryCache';
import { ToastHost } from './common/ui';
import { AboveKeyboard } from './common/ui/AboveKeyboard';
import { ConnectionBanner } from './common/ui/ConnectionBanner';
import { Recovery } from './common/ui/Recovery';
import { watchSession } from './modules/auth/services/session';
import { AppNavigator } from './navigation/AppNavigator';
import { provideServices, type AppServices } from './services/appServices';
import { useBrandingStore } from './stores/brandingStore';
import { BrandTheme, ControlsTheme, makeStyles } from './theme';

interface Props {
  /** Called while rendering, so that missing settings are shown on screen. */
  services: () => AppServices;
}

function ConnectedApp({ services }: Props): ReactElement {
  useState(() => provideServices(services()));
  useEffect(() => watchConnection(), []);
  // Storage can then open while the launch screen is painted.
  useLayoutEffect(() => watchSession(), []);
  return (
    <QueryClientProvider client={queryCache}>
      <ConnectionBanner />
      <AppNavigator />
      <ToastHost />
    </QueryClientProvider>
  );
}

/** Keeps every screen clear of the status bar and the keyboard. */
function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <AboveKeyboard>
        <SafeAreaView edges={['top']} style={styles.page}>
          {children}
        </SafeAreaView>
      </AboveKeyboard>
    </View>
  );
}

export function App({ services }: Props): ReactElement {
  return (
    <SafeAreaProvider>
      <StatusBar barStyle={useColorScheme() === 'dark' ? 'light-content' : 'dark-content'} />
      <BrandTheme brand={useBrandingStore()}>
        <ControlsTheme>
          <AppFrame>
            <Recovery>
              <ConnectedApp services={services} />
            </Recovery>
          </AppFrame>
        </ControlsTheme>
      </BrandTheme>
    </SafeAreaProvider>
  );
}

const useStyles = makeStyles(theme => ({ page: { flex: 1, backgroundColor: theme.page } }));
