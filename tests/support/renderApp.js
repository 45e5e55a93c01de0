import '../../src/i18n';

import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { createTestClient } from './createTestClient';
import { AppProviders } from '../../src/features/navigation/AppProviders';
import { AppStack } from '../../src/features/navigation/AppStack';

async function renderRoutes(routes, initialUrl, clientOptions) {
  // renderRouter switches to fake timers, and the client's timers must be of the same kind.
  jest.useFakeTimers({
    now: clientOptions?.now ? new Date(clientOptions.now) : jest.getRealSystemTime(),
  });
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
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { client, device: services.device, user: userEvent.setup(), getPathname };
}

/**
 * Renders the whole app at `path`, on fake timers.
 * @param {object} [options] Those of `createTestClient`, and `now`, an ISO 8601 instant.
 */
export function renderApp(path, options) {
  return renderRoutes('./src/app', path, options);
}

/** Renders `element` as the only screen. Takes the options of `renderApp`. */
export function renderScreen(element, options) {
  return renderRoutes({ _layout: AppStack, index: () => element }, '/', options);
}
