import { screen } from '@testing-library/react-native';

import { OXNARD } from './locations';
import { PinSheet } from '../../../src/features/zone/PinSheet';
import { buildShoot } from '../../support/factories';
import { renderScreen } from '../../support/renderApp';

async function renderPinSheet() {
  const onSave = jest.fn();
  const { client, user } = await renderScreen(
    <PinSheet shoot={buildShoot(OXNARD)} onSave={onSave} onClose={jest.fn()} />,
  );
  const pressButton = (name) => user.press(screen.getByRole('button', { name }));

  async function submitText(text) {
    await user.paste(screen.getByLabelText('Coordinates'), text);
    await pressButton('Save');
  }

  return { services: client.services, onSave, pressButton, submitText };
}

describe('PinSheet', () => {
  test('saves coordinates with hemisphere letters as signed degrees', async () => {
    const { onSave, submitText } = await renderPinSheet();

    await submitText('34.17° N, 119.11° W');

    expect(onSave).toHaveBeenCalledWith({ lat: 34.17, lng: -119.11 });
  });

  test('saves an empty field as no coordinates', async () => {
    const { onSave, submitText } = await renderPinSheet();

    await submitText(' ');

    expect(onSave).toHaveBeenCalledWith({ lat: null, lng: null });
  });

  test('shows a field error for latitude 91', async () => {
    const { submitText } = await renderPinSheet();

    await submitText('91, -119.11');

    expect(screen.getByRole('alert')).toHaveTextContent(/between -90 and 90/);
  });

  test('fills the field from the clipboard', async () => {
    const { services, pressButton } = await renderPinSheet();
    await services.clipboard.copyText('40.7 -74\n');

    await pressButton('Paste coordinates');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('40.7 -74');
  });

  test('fills the field with the coordinates of the device', async () => {
    const { pressButton } = await renderPinSheet();

    await pressButton('I’m here now');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('34.17, -119.11');
  });

  test('shows an error when the device has no location', async () => {
    const { services, pressButton } = await renderPinSheet();
    jest.spyOn(services.location, 'getCurrentCoordinates').mockRejectedValue(new Error('No fix'));

    await pressButton('I’m here now');

    expect(screen.getByText(/Couldn’t find exactly where you are/)).toBeOnTheScreen();
  });
});
