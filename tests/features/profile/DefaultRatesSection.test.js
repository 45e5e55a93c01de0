import { screen } from '@testing-library/react-native';

import { DefaultRatesSection } from '../../../src/features/profile/DefaultRatesSection';
import { fillField, pressButton, selectRadio } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

async function saveBackgroundRate(text) {
  await renderScreen(<DefaultRatesSection />);
  await pressButton(/^Background/);
  await fillField('Rate', text);
  await pressButton('Save');
}

describe('DefaultRatesSection', () => {
  test('saves a default rate with its guarantee', async () => {
    await saveBackgroundRate('187/10');

    expect(screen.getByText('$187.00 for 10 hours')).toBeOnTheScreen();
  });

  test('refuses a flat fee', async () => {
    await saveBackgroundRate('100 flat');

    expect(screen.getByRole('alert')).toHaveTextContent('A flat fee can’t be a default rate.');
  });

  test('changes one of the first-run answers', async () => {
    const profile = { defaultRoleType: 'stunt', unionStatus: 'non_union', workState: 'GA' };
    await renderScreen(<DefaultRatesSection />, { profile });
    await pressButton(/^How you usually work/);

    await selectRadio('SAG-AFTRA');
    await pressButton('Save');

    expect(screen.getByText('Stunt · SAG-AFTRA · Georgia')).toBeOnTheScreen();
  });
});
