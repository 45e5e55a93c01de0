import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { describeOnPlatform } from '../../support/describeOnPlatform';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

async function openSheet() {
  const app = await renderApp('/files');
  await pressButton('Attach a file');
  return app;
}

function getTopScreenProps() {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props;
}

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

describeOnPlatform('android', () => {
  test('the back button closes an open sheet instead of its screen', async () => {
    const { getPathname } = await openSheet();

    await pressBackButton();

    expect(screen.queryByRole('heading', { name: 'Attach a file' })).not.toBeOnTheScreen();
    expect(getPathname()).toBe('/files');
  });

  test('the back button leaves a screen that was opened above a sheet', async () => {
    const { getPathname } = await openSheet();
    await act(async () => router.navigate('/backup'));

    await pressBackButton();

    expect(getPathname()).toBe('/files');
  });
});

describeOnPlatform('ios', () => {
  test('the back gesture is disabled while a sheet is open', async () => {
    await openSheet();

    expect(getTopScreenProps().gestureEnabled).toBe(false);
  });

  test('the back gesture is enabled again after the sheet closes', async () => {
    await openSheet();

    await pressButton('Close');

    expect(getTopScreenProps().gestureEnabled).toBe(true);
  });

  test.each(['/shoot/1/zone', '/file/1/photo'])(
    'the back gesture starts only at the edge of %s',
    async (path) => {
      await renderApp(path);

      expect(getTopScreenProps().fullScreenSwipeEnabled).toBe(false);
    },
  );
});
