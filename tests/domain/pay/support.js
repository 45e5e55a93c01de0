import { addDays } from '../../../src/domain/dates';
import { calculatePay } from '../../../src/domain/pay/calculatePay';
import { selectDays } from '../../../src/store/selectors/daySelectors';
import { buildMealBreak, buildProduction, buildShoot } from '../../support/factories';

/** Returns one line of a $1,000 shoot from 07:00 to 12:00, or undefined. `payRules` is partial. */
export function calculateLine(lineId, { payRules, ...overrides } = {}) {
  const shoot = buildShoot({ wrapTime: '12:00', ...overrides });
  const { payLines } = calculatePay({ ...shoot, payRules: { ...shoot.payRules, ...payRules } });
  return payLines.find((line) => line.id === lineId);
}

export function calculateCentsByKind(overrides) {
  const { payLines, grossCents } = calculatePay(buildShoot(overrides));
  const centsByKind = { gross: grossCents };
  for (const { kind, amountCents } of payLines) {
    centsByKind[kind] = (centsByKind[kind] ?? 0) + amountCents;
  }
  return centsByKind;
}

/** Returns a $4,785 weekly stunt day, 07:00 to 19:00 with an hour's meal, for each of `overrides`. */
export function buildWeeklyShoots(overrides) {
  return overrides.map((fields, index) =>
    buildShoot({
      contractType: 'sag_aftra',
      roleType: 'stunt',
      rateUnit: 'weekly',
      rateCents: 478500,
      date: addDays('2027-01-04', index),
      wrapTime: '19:00',
      mealBreaks: [buildMealBreak('13:00', '14:00')],
      ...fields,
    }),
  );
}

/** Returns the Days of `shoots` on one production. */
export function buildProductionDays(shoots) {
  const production = buildProduction();
  const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  return selectDays({
    productions: indexById([production]),
    shoots: indexById(shoots.map((shoot) => ({ ...shoot, productionId: production.id }))),
    paychecks: {},
    payments: {},
    wardrobeItems: {},
  });
}
