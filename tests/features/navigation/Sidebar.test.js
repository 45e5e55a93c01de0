import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { advanceTime, fillField, pressButton, selectTab } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

beforeEach(() => {
  Dimensions.set({ window: { width: 1024, height: 1366, scale: 2, fontScale: 1 } });
});

async function openLink(href) {
  act(() => router.navigate(href));
  await advanceTime(0);
}

describe('a link to a tab from a stacked screen', () => {
  test('leaves the sidebar working', async () => {
    const { getPathname } = await renderApp('/contacts');
    await openLink('/payments');
    expect(getPathname()).toBe('/payments');

    await selectTab('Shoots');

    expect(getPathname()).toBe('/shoots');
  });

  test('keeps the input of a changed form when the actor declines to discard it', async () => {
    await renderApp('/contact/new');
    await fillField('Name', 'Ada Reyes');

    await openLink('/payments');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada Reyes');
  });

  test('opens the tab once the actor discards a changed form', async () => {
    const { getPathname } = await renderApp('/contact/new');
    await fillField('Name', 'Ada Reyes');

    await openLink('/payments');
    await pressButton('Discard');

    expect(getPathname()).toBe('/payments');
  });
});
