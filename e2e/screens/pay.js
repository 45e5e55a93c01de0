import { expect, getHeading, getRelativeDate, pressButton, setClock } from '../support';

/** Builds the entry of a demo shoot's calculator after pressing `buttonNames` in order. */
function buildCalculatorScreen({ name, shootName, buttonNames = [], heading }) {
  return {
    name,
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids[shootName]}/pay`);
      for (const buttonName of buttonNames) {
        await pressButton(page, buttonName);
      }
      await expect(getHeading(page, heading).last()).toBeVisible();
    },
  };
}

/** Builds the entry of yesterday's 12-hour day, changed by `shoot`, on a new account. */
function buildDayScreen({ name, shoot: fields, subpath = '/pay', text }) {
  return {
    name,
    accounts: ['new'],
    async open({ page, account }) {
      const { shoot } = await account.seedShoot({
        date: getRelativeDate(-1),
        paycheck: {},
        ...fields,
      });
      await page.goto(`/shoot/${shoot.id}${subpath}`);
      await expect(page.getByText(text)).toBeVisible();
    },
  };
}

function buildClockScreen({ name, time, text }) {
  return {
    name,
    accounts: ['demo'],
    async open({ page }) {
      await setClock(page, getRelativeDate(0), time);
      await page.goto('/');
      await expect(page.getByRole('group', { name: 'Pay clock' })).toContainText(text);
    },
  };
}

const VOUCHER_HEADING = 'Compare with your voucher';

const calculatorScreens = [
  { name: 'pay', shootName: 'expectedNight', heading: VOUCHER_HEADING },
  { name: 'pay-paid', shootName: 'underpaid', heading: VOUCHER_HEADING },
  { name: 'pay-non-union', shootName: 'nonUnion', heading: VOUCHER_HEADING },
  { name: 'pay-weekly', shootName: 'weeklyContract', heading: VOUCHER_HEADING },
  { name: 'pay-flat', shootName: 'flatFee', buttonNames: ['Edit pay'], heading: 'Pay' },
  {
    name: 'pay-guarantee',
    shootName: 'needsTimes',
    buttonNames: ['Close'],
    heading: VOUCHER_HEADING,
  },
  { name: 'pay-missing-wrap', shootName: 'today', heading: 'When did you wrap?' },
  { name: 'pay-line', shootName: 'expectedNight', buttonNames: [/^Overtime/], heading: 'Overtime' },
  { name: 'pay-adjustment', shootName: 'expectedNight', buttonNames: [/^Smoke/], heading: 'Smoke' },
  {
    name: 'pay-times',
    shootName: 'expectedNight',
    buttonNames: ['Edit times'],
    heading: 'Your times',
  },
  {
    name: 'pay-add-item',
    shootName: 'expectedStunt',
    buttonNames: ['Add item'],
    heading: 'Add item',
  },
  {
    name: 'pay-custom-amount',
    shootName: 'expectedStunt',
    buttonNames: ['Add item', /^Custom amount/],
    heading: 'Custom amount',
  },
  {
    name: 'pay-fitting',
    shootName: 'expectedStunt',
    buttonNames: ['Add item', /^Fitting time/],
    heading: 'Fitting time',
  },
].map(buildCalculatorScreen);

const dayScreens = [
  {
    name: 'pay-planned',
    shoot: {
      isWrapPlanned: true,
      contractType: 'sag_aftra',
      travelMinutes: 90,
      changeOutMinutes: 15,
    },
    text: 'These times were planned',
  },
  { name: 'pay-invalid', shoot: { wrapTime: '06:00' }, text: 'Fix times' },
  {
    name: 'pay-canceled',
    shoot: { isCanceled: true, cancellationPayPct: 50 },
    text: 'This shoot is canceled',
  },
  {
    name: 'pay-review-items',
    shoot: { contractType: 'sag_aftra', date: '2025-01-20' },
    subpath: '',
    text: 'Raise to scale',
  },
].map(buildDayScreen);

const clockScreens = [
  { name: 'pay-clock-countdown', time: '06:50', text: 'Call 7:00 AM' },
  { name: 'pay-clock-meal', time: '13:12', text: 'On a meal' },
  { name: 'pay-clock-double-time', time: '21:10', text: 'Double time' },
].map(buildClockScreen);

/** Seeds a union day for each entry of `days`, and opens the questions about them. */
function buildQuestionsScreen({ name, days, text }) {
  return {
    name,
    accounts: ['new'],
    async open({ page, account }) {
      const terms = { contractType: 'sag_aftra', rateCents: 150000, paycheck: {} };
      for (const [dayOffset, fields] of days) {
        await account.seedShoot({ ...terms, date: getRelativeDate(dayOffset), ...fields });
      }
      await page.goto('/review');
      await expect(page.getByText(text)).toBeVisible();
    },
  };
}

const SMOKE = { label: 'Smoke', amountCents: 1400, isBaseRateAdjustment: true };

const questionScreens = [
  {
    name: 'pay-review-duplicates',
    days: [
      [-3, { production: { title: 'Night Desk' } }],
      [-3, { production: { title: 'Night Desk S2' }, rateUnit: 'flat' }],
      [-5, {}],
      [-5, { workType: 'idle' }],
      [-7, { adjustments: ['smoke', 'typed'].map((id) => ({ ...SMOKE, id })) }],
    ],
    text: 'Same bump twice?',
  },
  {
    name: 'pay-review-corrections',
    days: [
      [-3, { isForcedCall: true, dayType: 'holiday' }],
      [-4, { isCanceled: true }],
      [
        -7,
        { workType: 'fitting', paycheck: { lineOverrides: [{ id: 'base', amountCents: 160000 }] } },
      ],
    ],
    text: 'Still owed this?',
  },
].map(buildQuestionsScreen);

export const payScreens = [
  ...calculatorScreens,
  ...dayScreens,
  ...questionScreens,
  ...clockScreens,
];
