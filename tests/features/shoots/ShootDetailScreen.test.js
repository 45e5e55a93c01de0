import { screen } from '@testing-library/react-native';

import { HARBOR_LIGHTS, renderWithRecords } from './support';
import {
  buildAttachment,
  buildFollowUp,
  buildPaycheck,
  buildPayment,
  buildWardrobeItem,
  buildWrappedShoot,
} from '../../support/factories';
import { pickDateTime, pressButton } from '../../support/interactions';

const shoot = buildWrappedShoot({ productionId: HARBOR_LIGHTS.id });

function renderDetail(records) {
  return renderWithRecords(`/shoot/${shoot.id}`, { shoots: [shoot], ...records });
}

async function pressMenuItem(name) {
  await pressButton('More actions');
  await pressButton(name);
}

describe('ShootDetailScreen of a booking', () => {
  const booking = { ...shoot, date: '2027-01-22', wrapTime: null, mealBreaks: [] };

  test.each([/Call 7:00/, /Stage 14/, /Principal/, /Harbor Lights/, /Jan 22/, /\$1,000/])(
    'shows %s once',
    async (text) => {
      await renderDetail({ shoots: [{ ...booking, locationLabel: 'Stage 14' }] });

      expect(screen.getAllByText(text)).toHaveLength(1);
    },
  );

  test('has a section for what exists, and a chip for what does not', async () => {
    await renderDetail({
      shoots: [booking],
      wardrobeItems: [buildWardrobeItem({ shootId: shoot.id })],
    });

    expect(screen.getByRole('heading', { name: 'Wardrobe' })).toBeOnTheScreen();
    expect(screen.getAllByText('Wardrobe')).toHaveLength(1);
    expect(screen.queryByRole('heading', { name: 'Photos and files' })).not.toBeOnTheScreen();
    expect(screen.getByText('Photo or file')).toBeOnTheScreen();
  });

  test('asks for the pin that the zone and the weather need', async () => {
    const { getPathname } = await renderDetail({ shoots: [booking] });

    await pressButton(/^Studio zone/);

    expect(getPathname()).toBe(`/shoot/${shoot.id}/zone`);
  });

  test('releases one day of a hold from the menu', async () => {
    await renderDetail({ shoots: [{ ...booking, isTentative: true }] });

    await pressMenuItem('Release this day');

    expect(screen.getByText('This hold was released')).toBeOnTheScreen();
  });
});

describe('ShootDetailScreen', () => {
  test("shows a wrapped day's gross without a saved paycheck", async () => {
    await renderDetail();

    expect(screen.getByText('Gross for 12.0 hours')).toBeOnTheScreen();
    expect(screen.getByText('$1,750.00')).toBeOnTheScreen();
  });

  test('shows Delayed the day after the check was expected', async () => {
    await renderDetail({
      paychecks: [buildPaycheck({ id: shoot.id, expectedDate: '2027-01-18' })],
    });

    expect(screen.getByText('Delayed')).toBeOnTheScreen();
  });

  test.each([
    { name: 'View pay', expectedPathname: `/shoot/${shoot.id}/pay` },
    { name: /^Check/, expectedPathname: `/paycheck/${shoot.id}` },
    { name: /^All days of this production/, expectedPathname: `/production/${HARBOR_LIGHTS.id}` },
  ])('opens the screen behind $name', async ({ name, expectedPathname }) => {
    const { getPathname } = await renderDetail();

    await pressButton(name);

    expect(getPathname()).toBe(expectedPathname);
  });

  test('starts a booking of the same production', async () => {
    await renderDetail();

    await pressMenuItem('Book again');

    expect(screen.getByDisplayValue('Harbor Lights')).toBeOnTheScreen();
  });

  test.each([{ wrapTime: '06:00' }, { timeZone: 'Mars/Olympus' }, { callTime: null }])(
    'counts a day with %o at its guarantee',
    async (fields) => {
      await renderDetail({ shoots: [{ ...shoot, ...fields }] });

      expect(screen.getByText('Check this day’s times')).toBeOnTheScreen();
      expect(screen.getByText('$1,000.00')).toBeOnTheScreen();
    },
  );

  test('prices a day again once its wrap is corrected', async () => {
    await renderDetail({ shoots: [{ ...shoot, wrapTime: '06:00' }] });

    await pressButton('Correct times');
    await pickDateTime('Wrap', '19:30');
    await pressButton('Save');

    expect(screen.getByText('$1,750.00')).toBeOnTheScreen();
  });

  test('shows the not-found screen for an unknown id', async () => {
    await renderDetail({ shoots: [] });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('ShootDetailScreen cancellation', () => {
  test.each([
    { name: 'No pay', cancellationPayPct: 0 },
    { name: 'Half pay', cancellationPayPct: 50 },
    { name: 'Full pay', cancellationPayPct: 100 },
  ])('cancels with $cancellationPayPct% of the rate', async ({ name, cancellationPayPct }) => {
    const { listRecords } = await renderDetail();

    await pressMenuItem('Cancel shoot');
    await pressButton(name);

    expect(listRecords('shoots')).toMatchObject([{ isCanceled: true, cancellationPayPct }]);
  });

  test('offers a share of the rate, without overtime', async () => {
    await renderDetail();

    await pressMenuItem('Cancel shoot');

    expect(screen.getByRole('button', { name: 'Half pay' })).toHaveTextContent(/\$500\.00/);
  });

  test('keeps the shoot when the question is declined', async () => {
    const { listRecords } = await renderDetail();

    await pressMenuItem('Cancel shoot');
    await pressButton('Keep shoot');

    expect(listRecords('shoots')[0].isCanceled).toBe(false);
  });

  test("changes a canceled day's pay", async () => {
    await renderDetail({ shoots: [{ ...shoot, isCanceled: true }] });

    await pressButton('Change what it pays');
    await pressButton(/^Half pay/);

    expect(screen.getByText('It still pays half of the day’s rate.')).toBeOnTheScreen();
    expect(screen.getByText('$500.00')).toBeOnTheScreen();
  });

  test('restores a canceled shoot', async () => {
    const { listRecords } = await renderDetail({ shoots: [{ ...shoot, isCanceled: true }] });

    await pressButton('Restore shoot');

    expect(listRecords('shoots')[0].isCanceled).toBe(false);
  });
});

describe('ShootDetailScreen deletion', () => {
  test('names what is deleted with the shoot and what stays', async () => {
    await renderDetail({
      followUps: [buildFollowUp({ shootId: shoot.id })],
      wardrobeItems: [buildWardrobeItem({ shootId: shoot.id })],
      attachments: [buildAttachment({ shootId: shoot.id })],
    });

    await pressMenuItem('Delete shoot');

    expect(
      screen.getByText(/1 follow-up, 1 wardrobe item\. Its file stays in Files\./),
    ).toBeOnTheScreen();
    expect(screen.getByText('Its $1,750.00 comes off what you’re owed.')).toBeOnTheScreen();
  });

  test('deletes the shoot and leaves after confirmation', async () => {
    const { getPathname, listRecords } = await renderDetail();

    await pressMenuItem('Delete shoot');
    await pressButton('Delete');

    expect(listRecords('shoots')).toEqual([]);
    expect(getPathname()).toBe('/');
  });

  test.each([
    { answer: 'Delete shoot and check', expectedPaymentCount: 0 },
    { answer: 'Delete shoot only', expectedPaymentCount: 1 },
  ])(
    'leaves $expectedPaymentCount checks after "$answer" on a check’s only day',
    async ({ answer, expectedPaymentCount }) => {
      const { listRecords } = await renderDetail({
        payments: [buildPayment({ shootIds: [shoot.id] })],
      });

      await pressMenuItem('Delete shoot');
      await pressButton(answer);

      expect(listRecords('shoots')).toEqual([]);
      expect(listRecords('payments')).toHaveLength(expectedPaymentCount);
    },
  );

  test('keeps a check that has another day, without asking', async () => {
    const otherShoot = buildWrappedShoot({ productionId: HARBOR_LIGHTS.id, date: '2027-01-13' });
    const { listRecords } = await renderDetail({
      shoots: [shoot, otherShoot],
      payments: [buildPayment({ shootIds: [shoot.id, otherShoot.id] })],
    });

    await pressMenuItem('Delete shoot');
    await pressButton('Delete');

    expect(listRecords('payments')).toHaveLength(1);
  });
});
