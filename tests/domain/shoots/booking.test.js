import { priceBooking } from '../../../src/domain/shoots/booking';
import { buildMealBreak, buildShoot } from '../../support/factories';

test('priceBooking prices the days of a weekly rate as one period', () => {
  const shoot = buildShoot({
    roleType: 'stunt',
    contractType: 'sag_aftra',
    rateCents: 478500,
    rateUnit: 'weekly',
    wrapTime: '19:00',
    mealBreaks: [buildMealBreak('13:00', '14:00')],
  });
  const dates = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'];

  const pays = priceBooking(shoot, dates, {
    savedDay: null,
    productionShoots: [],
    now: Date.now(),
  });

  expect(pays.map((pay) => pay.grossCents)).toEqual([117450, 117450, 117450, 117450, 215325]);
});

test('priceBooking divides a job fee among the days to the cent', () => {
  const shoot = { ...buildShoot({ rateCents: 100001, rateUnit: 'flat' }), feeScope: 'job' };
  const context = { savedDay: null, productionShoots: [], now: Date.now() };

  const pays = priceBooking(shoot, ['2027-01-11', '2027-01-12'], context);

  expect(pays.map((pay) => pay.grossCents).sort()).toEqual([50000, 50001]);
});
