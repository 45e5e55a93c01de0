import '../../src/i18n';

import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { DEFAULT_NOW } from './clock';
import { createTestClient } from './createTestClient';
import { advanceTime } from './interactions';
import { AppStack } from '../../src/common/navigation/AppStack';
import { AppProviders } from '../../src/features/navigation/AppProviders';
import { mergeServerRecords } from '../../src/sync/mergeServerRecords';

async function renderRoutes(routes, initialUrl, { now = DEFAULT_NOW, ...clientOptions } = {}) {
  jest.setSystemTime(new Date(now));
  const client = await createTestClient(clientOptions);
  const services = { SheetTextInput: TextInput, ...client.services };

  function Providers({ children }) {
    return (
      <AppProviders services={services} client={client}>
        {children}
      </AppProviders>
    );
  }

  const { getPathname } = renderRouter(routes, { initialUrl, wrapper: Providers });
  await advanceTime(0);
  return {
    client,
    device: services.device,
    getPathname,
    getSessionStatus: () => client.sessionStore.getState().status,
    listRecords: client.listRecords,
    /** Applies `records`, by collection, as a pull from the server does. */
    receiveRecords: (records) => act(() => mergeServerRecords(client.store, records)),
  };
}

/**
 * Renders the whole app at `path`.
 * @param {object} [options] Those of `createTestClient`, and `now`, an ISO 8601 instant.
 */
export function renderApp(path, options) {
  return renderRoutes('./src/app', path, options);
}

/** Renders `element` as the only screen. Takes the options of `renderApp`. */
export function renderScreen(element, options) {
  return renderRoutes({ _layout: AppStack, index: () => element }, '/', options);
}
