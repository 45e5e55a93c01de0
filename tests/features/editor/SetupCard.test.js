import { screen } from '@testing-library/react-native';

import { chooseOption } from './support';
import { SetupCard } from '../../../src/features/editor/SetupForms';
import { pressButton, selectRadio } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

describe('SetupCard', () => {
  test('saves the answers to the profile', async () => {
    const { listRecords } = await renderScreen(<SetupCard />);

    await selectRadio('Background');
    await selectRadio('Non-union');
    await chooseOption('State you work in most', 'Georgia');
    await pressButton('Save');

    expect(listRecords('profiles')).toMatchObject([
      { defaultRoleType: 'background', unionStatus: 'non_union', workState: 'GA' },
    ]);
  });

  test.each(['Save', 'Skip these questions'])('is hidden after "%s"', async (buttonName) => {
    await renderScreen(<SetupCard />);

    await pressButton(buttonName);

    expect(screen.queryByText('How do you usually work?')).not.toBeOnTheScreen();
  });

  test('saves no answer when it is dismissed', async () => {
    const { listRecords } = await renderScreen(<SetupCard />);
    await selectRadio('SAG-AFTRA');

    await pressButton('Skip these questions');

    expect(listRecords('profiles')[0].unionStatus).toBeNull();
  });
});
