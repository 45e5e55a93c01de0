import '@expo/metro-runtime';
import 'expo-router/build/fast-refresh';
import './i18n';

import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppRouter } from './AppRouter';
import { createPressHandler } from './features/alerts/createPressHandler';
import { AppProviders } from './features/navigation/AppProviders';
import { createClient } from './sync/createClient';

/**
 * Starts the app on an entry point's device adapters.
 * @param {object} services
 * @param {{ Overlay?: React.ComponentType }} [options] `Overlay` is drawn above the navigator.
 */
export function registerApp(services, { Overlay } = {}) {
  SplashScreen.preventAutoHideAsync();
  const client = createClient(services);
  // Outside React, because a press can start the process without mounting any screen.
  services.notifier.setPressHandler(createPressHandler(client, services));

  function App() {
    useEffect(() => {
      client.startClient();
      return () => {
        client.stopClient();
      };
    }, []);

    return (
      <AppProviders services={services} client={client}>
        <AppRouter />
        {Overlay && <Overlay />}
      </AppProviders>
    );
  }

  renderRootComponent(App);
}
