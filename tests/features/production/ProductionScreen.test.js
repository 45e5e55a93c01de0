import { screen } from '@testing-library/react-native';

import {
  buildPaymentFor,
  buildStandInWeek,
  buildWorkedDay,
  PRODUCTION,
} from '../../domain/payments/support';
import { buildAttachment, buildContact } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';
import { buildTitledDay, renderWithDays } from '../payments/support';

const PATH = `/production/${PRODUCTION.id}`;
const PAID_WEEK = buildStandInWeek();
const OTHER_DAY = buildTitledDay();
const BOOKING = { wrapTime: null, mealBreaks: [] };
const DAYS = [
  ...PAID_WEEK,
  buildWorkedDay('2027-02-08'),
  buildWorkedDay('2027-02-11', BOOKING),
  buildWorkedDay('2027-02-12', { ...BOOKING, isTentative: true }),
  buildWorkedDay('2027-02-16', BOOKING),
  OTHER_DAY,
];
const SHORT_PAYMENT = buildPaymentFor(PAID_WEEK, { payStubGrossCents: 234625 });

function renderProduction(records) {
  return renderWithDays(PATH, DAYS, { records: { payments: [SHORT_PAYMENT], ...records } });
}

describe('ProductionScreen', () => {
  test.each([0, 1])('merges two productions with one title from page %i', async (index) => {
    const days = [
      buildWorkedDay('2027-02-01'),
      { ...OTHER_DAY, production: { ...OTHER_DAY.production, title: PRODUCTION.title } },
    ];
    await renderWithDays(`/production/${days[index].production.id}`, days);

    await pressButton(/^Merge/);

    expect(screen.getByText('Gross for 2 days worked')).toBeOnTheScreen();
  });

  test('totals the stubs, the remainder and the unpaid days that were worked', async () => {
    await renderProduction();

    expect(screen.getByText('Gross for 6 days worked')).toBeOnTheScreen();
    expect(screen.getByText('$4,231.25')).toBeOnTheScreen();
    expect(screen.getByLabelText('$2,346.25 paid, $1,885.00 still owed')).toBeOnTheScreen();
  });

  test.each([
    { name: /Feb 16/, text: /1 day · Estimated\$1,000\.00Booked/ },
    { name: /Feb 8–12/, text: /1 worked, 1 booked, 1 on hold\$1,750\.00Expected/ },
    { name: /Jan 4–8/, text: /5 days · 59\.0 hours\$2,481\.25Short/ },
  ])('describes the week $name', async ({ name, text }) => {
    await renderProduction();

    expect(screen.getByRole('button', { name })).toHaveTextContent(text);
  });

  test('shows Delayed on a week the day after its check was expected', async () => {
    const day = buildWorkedDay('2027-02-01', { paycheck: { expectedDate: '2027-02-09' } });

    await renderWithDays(PATH, [day]);

    expect(screen.getByRole('button', { name: /Feb 1/ })).toHaveTextContent(/\$1,750\.00Delayed/);
  });

  test('has chips in place of the empty Contacts and Files sections', async () => {
    await renderProduction();

    expect(screen.queryByRole('heading', { name: /^(Contacts|Files)$/ })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a contact' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a photo or file' })).toBeOnTheScreen();
  });

  test.each([
    { dates: ['2027-02-01', '2027-02-08', '2027-02-16'], expectedIndex: 1 },
    { dates: ['2027-02-16', '2027-02-17'], expectedIndex: 0 },
  ])('attaches a first file to day $expectedIndex of $dates', async ({ dates, expectedIndex }) => {
    const days = dates.map((date) => buildWorkedDay(date, BOOKING));
    const canceledDay = buildWorkedDay('2027-02-09', { ...BOOKING, isCanceled: true });
    const { device, listRecords } = await renderWithDays(PATH, [...days, canceledDay]);
    device.setPickerResult([{ name: 'Call sheet.pdf', mimeType: 'application/pdf' }]);

    await pressButton('Add a photo or file');
    await pressButton('Browse files');

    expect(listRecords('attachments')).toMatchObject([{ shootId: days[expectedIndex].shoot.id }]);
  });

  test('states the payer’s delay after three checks', async () => {
    const payments = PAID_WEEK.slice(0, 3).map((day) =>
      buildPaymentFor([day], { receivedDate: '2027-01-15' }),
    );

    await renderProduction({ payments });

    expect(screen.getByText('Usually pays you in 10 days')).toBeOnTheScreen();
  });

  test('lists every file of its days and checks under See all', async () => {
    const attachments = [
      ...[...PAID_WEEK, OTHER_DAY].map(({ shoot }) => buildAttachment({ shootId: shoot.id })),
      buildAttachment({ paymentId: SHORT_PAYMENT.id }),
    ];
    await renderProduction({ attachments });

    await pressButton('See all, Files');

    expect(screen.getAllByText('Call sheet.pdf')).toHaveLength(6);
  });

  test('opens from a contact', async () => {
    const contact = buildContact({ productionIds: [PRODUCTION.id] });
    const { getPathname } = await renderWithDays(`/contact/${contact.id}`, DAYS, {
      records: { contacts: [contact] },
    });

    await pressButton(/Night Desk/);

    expect(getPathname()).toBe(PATH);
  });
});

describe('ProductionSheet', () => {
  test('renames the production', async () => {
    await renderProduction();

    await pressButton('Edit');
    await fillField('Title', 'Late Edition');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Late Edition' })).toBeOnTheScreen();
  });

  test('points to the merge when another production has the title', async () => {
    await renderProduction();

    await pressButton('Edit');
    await fillField('Title', 'harbor lights');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Another production has this title/);
  });

  test('merges into the chosen production and opens it', async () => {
    await renderProduction();
    await pressButton('Edit');

    await pressButton('Merge with another production');
    await pressButton(/Harbor Lights/);
    await pressButton('Merge');

    expect(screen.getByRole('heading', { name: 'Harbor Lights' })).toBeOnTheScreen();
    expect(screen.getByText('Gross for 7 days worked')).toBeOnTheScreen();
  });
});
