import { screen } from '@testing-library/react-native';

import { buildDay, buildProduction, buildRecords } from '../../support/factories';
import { pickDateTime, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function renderReview(shoots) {
  const production = buildProduction();
  const days = shoots.map((shoot) => buildDay({ shoot, production }));
  return renderApp('/review', { records: buildRecords(days) });
}

describe('ReviewScreen', () => {
  test('shows the empty state once the missing times are saved', async () => {
    await renderReview([{ date: '2027-01-12' }]);

    await pressButton('Add times');
    await pickDateTime('Wrap', '12:00');
    await pressButton('Save day');
    await pressButton('Done');

    expect(screen.getByText('Nothing needs a look')).toBeOnTheScreen();
  });

  test('keeps an answered item in its position', async () => {
    await renderReview([{ date: '2027-01-12', isTentative: true }, { date: '2027-01-11' }]);

    await pressButton('I was released');

    expect(screen.getAllByTestId('listRow')[0]).toHaveTextContent(/You chose “I was released”/);
  });

  test('asks again after Undo', async () => {
    await renderReview([{ date: '2027-01-12', isTentative: true }]);
    await pressButton('I was released');

    await pressButton('Undo');

    expect(screen.getByLabelText(/^Did you work this hold\?/)).toHaveTextContent(
      /\$1,000\.00.*I worked it/,
    );
  });
});

describe('the review prompt of a check', () => {
  async function renderUntimedCheck() {
    const day = buildDay({ shoot: { date: '2027-01-12' } });
    await renderApp(`/paycheck/${day.shoot.id}`, { records: buildRecords([day]) });
  }

  test.each([
    { buttonName: 'Email payroll', expectedName: 'Email it as it is' },
    { buttonName: 'Share as PDF', expectedName: 'Share it as it is' },
  ])('opens on $buttonName while an item is open', async ({ buttonName, expectedName }) => {
    await renderUntimedCheck();

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  test('writes the email without an answer if the actor chooses to', async () => {
    await renderUntimedCheck();
    await pressButton('Email payroll');

    await pressButton('Email it as it is');

    expect(screen.getByText('Log this email?')).toBeOnTheScreen();
  });
});
