import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';

import { memoize } from './domain/memoize';
import { ServicesContext } from './hooks';
import { createI18n } from './localization';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchPage } from './pages/launch/LaunchPage';
import { RuntimeHost } from './RuntimeHost';
import { selectSettings } from './selectors/settingsSelectors';
import { ThemeProvider } from './widgets';

// Android mounts the app again when it recreates the activity. The mounts share a host, so that
// the database never has two writers.
const getRuntimeHost = memoize(services => new RuntimeHost(services));

const AppProviders = ({ services, themeSetting, children }) => (
  <ServicesContext value={services}>
    <I18nextProvider i18n={services.i18n}>
      <ThemeProvider themeSetting={themeSetting}>{children}</ThemeProvider>
    </I18nextProvider>
  </ServicesContext>
);

const RuntimeProviders = ({ services, children }) => {
  const { theme } = useSelector(selectSettings);

  useEffect(() => {
    services.appearance.setTheme(theme);
  }, [services, theme]);

  return (
    <AppProviders services={services} themeSetting={theme}>
      {children}
    </AppProviders>
  );
};

/** `services` are the device's capabilities: docs/architecture.md lists them. */
export const App = ({ services }) => {
  const host = getRuntimeHost(services);
  const launchServices = useMemo(
    () => ({ ...services, i18n: createI18n(services.locale.getLanguage()) }),
    [services]
  );
  const { runtime, isReady, error } = useSyncExternalStore(host.onChange, () => host.getState());

  useEffect(() => host.attach(), [host]);

  useEffect(() => {
    const { i18n, locale } = launchServices;
    return locale.onChange(() => i18n.changeLanguage(locale.getLanguage()));
  }, [launchServices]);

  const launchPage = (
    <LaunchPage error={error} onRetry={() => host.start()} onRepair={() => host.repairAndStart()} />
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {runtime ? (
          <Provider key={runtime.services.account.id} store={runtime.store}>
            <RuntimeProviders services={runtime.services}>
              {isReady ? <RootNavigator /> : launchPage}
            </RuntimeProviders>
          </Provider>
        ) : (
          <AppProviders services={launchServices} themeSetting="system">
            {launchPage}
          </AppProviders>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
