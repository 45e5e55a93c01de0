import { buildMealBreak } from '../../tests/support/factories';
import {
  expect,
  getRelativeDate,
  pressButton,
  pickDateTime,
  selectRadio,
  setClock,
} from '../support';

const LUNCH = buildMealBreak('13:00', '13:30');
const PLANNED_TIMES = {
  wrapTime: '19:30',
  isWrapPlanned: true,
  mealBreaks: [{ ...LUNCH, isPlanned: true }],
};

const STAND_IN = {
  production: { title: 'Night Desk' },
  roleType: 'stand_in',
  contractType: 'sag_aftra',
  rateCents: 27000,
  callTime: '06:48',
};

/** Builds the entry of one seeded shoot on Home or its own screen, after `buttonNames` and `enter`. */
function buildClockScreen({
  name,
  shoot: fields,
  time,
  isDetail = false,
  buttonNames = [],
  enter,
  text,
}) {
  return {
    name,
    accounts: ['new'],
    async open({ page, account }) {
      const { shoot } = await account.seedShoot(fields);
      if (time) {
        await setClock(page, getRelativeDate(0), time);
      }
      await page.goto(isDetail ? `/shoot/${shoot.id}` : '/');
      for (const buttonName of buttonNames) {
        await pressButton(page, buttonName);
      }
      if (enter) {
        // A click during the sheet's opening animation would scroll its container.
        await expect(
          page.getByRole('button', { name: /^(Save day|Save and check in)$/ }),
        ).toBeInViewport();
        await enter(page);
      }
      await expect(page.getByText(text).last()).toBeVisible();
    },
  };
}

const shootScreens = [
  {
    name: 'wrap-sheet',
    shoot: STAND_IN,
    time: '19:48',
    buttonNames: ['Wrap'],
    enter: (page) => selectRadio(page, /^12:48/),
    text: '$506.25',
  },
  {
    name: 'wrap-two-questions',
    shoot: { ...STAND_IN, mealBreaks: [buildMealBreak('14:00', '14:30')] },
    time: '22:00',
    buttonNames: ['Wrap'],
    enter: (page) => page.getByRole('radio', { name: 'Other times' }).last().click(),
    text: 'Meal start',
  },
  {
    name: 'wrap-unanswered',
    shoot: { ...STAND_IN, wrapTime: '19:48', isMealUnanswered: true },
    time: '20:00',
    text: 'Did you break for a meal?',
  },
  {
    name: 'wrap-review-item',
    shoot: { ...STAND_IN, wrapTime: '19:48', isMealUnanswered: true },
    time: '22:00',
    isDetail: true,
    text: 'Other times',
  },
  {
    name: 'wrap-still-on-set',
    shoot: { date: getRelativeDate(-1), callTime: '18:00' },
    text: 'Still on set?',
  },
  {
    name: 'wrap-call-date',
    shoot: { callTime: null },
    time: '23:30',
    buttonNames: ['Check in'],
    enter: (page) => pickDateTime(page, 'Call', '00:30'),
    text: /^Coming up/,
  },
  {
    name: 'wrap-confirm-planned',
    shoot: { ...PLANNED_TIMES, date: getRelativeDate(-3) },
    isDetail: true,
    buttonNames: ['Confirm times'],
    text: /^Saving confirms/,
  },
  { name: 'clock-no-call', shoot: { callTime: null }, text: 'Set call time' },
  {
    name: 'clock-check-in',
    shoot: { callTime: null },
    buttonNames: ['Check in'],
    text: 'Save and check in',
  },
  {
    name: 'clock-flat-other-zone',
    shoot: {
      date: getRelativeDate(-1),
      callTime: '23:00',
      timeZone: 'America/New_York',
      rateUnit: 'flat',
    },
    text: 'New York time',
  },
  { name: 'clock-undo-wrap', shoot: { wrapTime: '17:30', mealBreaks: [LUNCH] }, text: 'Undo wrap' },
  {
    name: 'clock-planned-times',
    shoot: { ...PLANNED_TIMES, timeZone: 'America/Denver' },
    isDetail: true,
    text: 'Est. wrap',
  },
  {
    name: 'clock-confirm-times',
    shoot: { ...PLANNED_TIMES, date: getRelativeDate(-3) },
    isDetail: true,
    text: 'Confirm times',
  },
  {
    name: 'clock-unknown-zone',
    shoot: { timeZone: 'Mars/Olympus' },
    buttonNames: ['Check this day’s times'],
    text: 'Use Los Angeles time',
  },
  {
    name: 'clock-union-times',
    shoot: {
      contractType: 'sag_aftra',
      date: '2026-10-31',
      callTime: '17:00',
      wrapTime: '01:30',
      wrapsNextDay: true,
      isWrapPlanned: true,
      mealBreaks: [buildMealBreak('23:00', '23:30')],
      travelMinutes: 90,
    },
    isDetail: true,
    buttonNames: ['Confirm times', /^11:00 – 11:30/, /^Travel 1/],
    text: 'Changing out (minutes)',
  },
].map(buildClockScreen);

export const clockScreens = [
  ...shootScreens,
  {
    name: 'clock-reminders',
    accounts: ['new'],
    device: { permissions: { notifications: 'denied' } },
    async open({ page }) {
      await page.goto('/profile');
      await pressButton(page, /^Reminders/);
      await expect(page.getByRole('dialog')).toContainText('Notifications are off');
    },
  },
  {
    name: 'clock-reminders-inexact',
    accounts: ['new'],
    device: { permissions: { exactAlarms: 'denied' } },
    async open({ page }) {
      await page.goto('/profile');
      await pressButton(page, /^Reminders/);
      await expect(page.getByRole('dialog')).toContainText('Meal reminders can be late');
    },
  },
];
