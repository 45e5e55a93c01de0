import { screen } from '@testing-library/react-native';

import { OXNARD } from './support';
import { PinSheet } from '../../../src/features/zone/PinSheet';
import { buildShoot } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

async function renderPinSheet() {
  const onSave = jest.fn();
  const { client } = await renderScreen(
    <PinSheet
      shoot={buildShoot(OXNARD)}
      onSave={(edit) => onSave(edit.fields)}
      onClose={jest.fn()}
    />,
  );
  return { services: client.services, onSave };
}

async function submitCoordinates(text) {
  await fillField('Coordinates', text);
  await pressButton('Save');
}

describe('PinSheet', () => {
  test('saves coordinates with hemisphere letters as signed degrees', async () => {
    const { onSave } = await renderPinSheet();

    await submitCoordinates('34.17° N, 119.11° W');

    expect(onSave).toHaveBeenCalledWith({ lat: 34.17, lng: -119.11 });
  });

  test('saves an empty field as no coordinates', async () => {
    const { onSave } = await renderPinSheet();

    await submitCoordinates(' ');

    expect(onSave).toHaveBeenCalledWith({ lat: null, lng: null });
  });

  test('shows a field error for latitude 91', async () => {
    await renderPinSheet();

    await submitCoordinates('91, -119.11');

    expect(screen.getByRole('alert')).toHaveTextContent(/between -90 and 90/);
  });

  test('fills the field from the clipboard', async () => {
    const { services } = await renderPinSheet();
    await services.clipboard.copyText('40.7 -74\n');

    await pressButton('Paste coordinates');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('40.7 -74');
  });

  test('fills the field with the coordinates of the device', async () => {
    await renderPinSheet();

    await pressButton('I’m here now');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('34.17, -119.11');
  });

  test('restores the typed text on Undo after two presses of I’m here now', async () => {
    await renderPinSheet();
    await fillField('Coordinates', '40.7 -74');
    await pressButton('I’m here now');
    await pressButton('I’m here now');

    await pressButton('Undo');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('40.7 -74');
  });

  test('shows the coordinates of a pasted link', async () => {
    const { services } = await renderPinSheet();
    await services.clipboard.copyText('https://maps.apple.com/?ll=34.1,-118.3');

    await pressButton('Paste coordinates');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('34.1, -118.3');
  });

  test('says what to copy in place of a short link', async () => {
    await renderPinSheet();

    await submitCoordinates('https://maps.app.goo.gl/Ab12');

    expect(screen.getByRole('alert')).toHaveTextContent(/short link.*copy the pin’s coordinates/);
  });

  test('shows an error when the device has no location', async () => {
    const { services } = await renderPinSheet();
    jest.spyOn(services.location, 'getCurrentCoordinates').mockRejectedValue(new Error('No fix'));

    await pressButton('I’m here now');

    expect(screen.getByText(/Couldn’t find exactly where you are/)).toBeOnTheScreen();
  });
});
