import { getRelativeDate } from './time';

/** Seeds two unpaid union days with 8 hours between the first one's wrap and the second one's call. */
export async function seedShortRest(account) {
  const fields = {
    production: { title: 'The Long Take' },
    contractType: 'sag_aftra',
    rateCents: 150000,
    paycheck: {},
  };
  await account.seedShoot({ ...fields, date: getRelativeDate(-4), wrapTime: '23:00' });
  return account.seedShoot({ ...fields, date: getRelativeDate(-3), callTime: '07:00' });
}
