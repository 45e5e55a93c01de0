import { buildMealBreak } from '../../tests/support/factories';
import { expect, getRelativeDate, pressButton } from '../support';

const LUNCH = buildMealBreak('13:00', '13:30');
const PLANNED_TIMES = {
  wrapTime: '19:30',
  isWrapPlanned: true,
  mealBreaks: [{ ...LUNCH, isPlanned: true }],
};

/** Builds the entry of one seeded shoot on Home or its own screen, after pressing `buttonNames`. */
function buildClockScreen({ name, shoot: fields, isDetail = false, buttonNames = [], text }) {
  return {
    name,
    accounts: ['new'],
    async open({ page, account }) {
      const { shoot } = await account.seedShoot(fields);
      await page.goto(isDetail ? `/shoot/${shoot.id}` : '/');
      for (const buttonName of buttonNames) {
        await pressButton(page, buttonName);
      }
      await expect(page.getByText(text).last()).toBeVisible();
    },
  };
}

const shootScreens = [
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
