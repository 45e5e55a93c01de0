import { screen } from '@testing-library/react-native';

import { selectProfile } from '../../../src/store/selectors';
import { LAPSED_ACCOUNT } from '../../support/accounts';
import { buildContact } from '../../support/factories';
import { fillField, pressButton, selectRadio } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

async function renderProfile(options) {
  const app = await renderApp('/profile', options);
  const getProfile = () => selectProfile(app.client.store.getState());
  return { ...app, getProfile };
}

async function saveField(buttonName, label, text) {
  await pressButton(buttonName);
  await fillField(label, text);
  await pressButton('Save');
}

describe('ProfileScreen name, reel and photo', () => {
  test('saves a reel link without a scheme as https', async () => {
    const { getProfile } = await renderProfile();

    await saveField('Add reel', 'Demo reel link', 'vimeo.com/123');

    expect(getProfile().reelUrl).toBe('https://vimeo.com/123');
  });

  test('rejects a reel link that is not http or https', async () => {
    await renderProfile();

    await saveField('Add reel', 'Demo reel link', 'ftp://example.com/reel');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a web link, like vimeo.com/123.');
  });

  test('opens the reel in the browser', async () => {
    const url = 'https://vimeo.com/123';
    const { device } = await renderProfile({ profile: { reelUrl: url } });

    await pressButton('My reel');

    expect(device.getState().openedLinks).toEqual([{ type: 'browser', url }]);
  });

  test('shows a changed name', async () => {
    await renderProfile();

    await saveField('Edit profile', 'Name', 'Zoë Park');

    expect(screen.getByText('Zoë Park')).toBeOnTheScreen();
  });

  test('shows a photo that was picked offline', async () => {
    const { device } = await renderProfile();
    device.setPickerResult([{ name: 'headshot.jpg' }]);

    await pressButton('Change photo');
    await pressButton('Choose from library');

    expect(await screen.findByLabelText('Profile photo')).toHaveProp('source');
  });
});

test('ProfileScreen saves the dark theme when dark mode is turned on', async () => {
  const { getProfile } = await renderProfile();

  await selectRadio('On');

  expect(getProfile().theme).toBe('dark');
});

describe('ProfileScreen permissions', () => {
  test('requests an undetermined permission', async () => {
    await renderProfile();
    await pressButton(/^Permissions/);

    await pressButton(/^Calendar/);

    expect(screen.getByRole('button', { name: /^Calendar/ })).toHaveTextContent(/Allowed/);
  });

  test('opens Settings for a denied permission', async () => {
    const { device } = await renderProfile();
    device.setState({ permissionPromptResult: 'denied' });
    await pressButton(/^Permissions/);
    await pressButton(/^Camera/);

    await pressButton(/^Camera/);

    expect(device.getState().openedLinks).toEqual([{ type: 'settings' }]);
  });
});

describe('ProfileScreen exports without Pro', () => {
  const options = { account: LAPSED_ACCOUNT, records: { contacts: [buildContact()] } };

  test('shares the records as JSON', async () => {
    const { device } = await renderProfile(options);

    await pressButton(/^Export all my data/);

    const { changedAtByField: _fieldTimes, ...contact } = options.records.contacts[0];
    expect(JSON.parse(device.getSharedFiles()[0].content).contacts).toEqual([contact]);
  });

  test('opens the plan sheet instead of the CSV export', async () => {
    const { getPathname } = await renderProfile(options);

    await pressButton(/^Export CSV/);

    expect(getPathname()).toBe('/plans');
  });
});
