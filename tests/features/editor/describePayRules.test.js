import { describePayRules } from '../../../src/features/editor/rules/describePayRules';
import { buildShoot } from '../../support/factories';
import { RATES } from '../../support/rates';

function getRuleText(id, shootFields) {
  return describePayRules(RATES, buildShoot(shootFields)).find((rule) => rule.id === id)?.text;
}

describe('describePayRules', () => {
  test.each([
    {
      id: 'nightPremium',
      fields: { contractType: 'sag_aftra_new_york', roleType: 'background' },
      expected: '10% extra from 8 PM to 1 AM, and 20% from 1 to 6 AM.',
    },
    { id: 'overtime', fields: { contractType: 'sag_aftra' }, expected: 'Above $2,566 a day' },
    {
      id: 'overtime',
      fields: { contractType: 'non_union', guaranteedHours: 10 },
      expected: '1.5× after 10 hours of work. There’s no double time.',
    },
    {
      id: 'overtime',
      fields: { contractType: 'sag_aftra_low_budget', rateUnit: 'weekly' },
      expected: 'Double time after 10 hours in a day.',
    },
    { id: 'meals', fields: { contractType: 'non_union' }, expected: 'earns nothing extra' },
    {
      id: 'meals',
      fields: { contractType: 'non_union_california' },
      expected: 'adds an hour’s pay, once a day',
    },
    {
      id: 'dayRate',
      fields: { contractType: 'sag_aftra_low_budget' },
      expected: 'Scale is $834, $449 or $257 a day',
    },
    { id: 'fixedPay', fields: { rateUnit: 'flat' }, expected: 'A flat fee pays the same' },
  ])('says "$expected" for $fields', ({ id, fields, expected }) => {
    expect(getRuleText(id, fields)).toContain(expected);
  });

  test.each([
    { id: 'goldenTime', contractType: 'standard' },
    { id: 'mileage', contractType: 'non_union' },
  ])('omits $id, which $contractType does not pay', ({ id, contractType }) => {
    expect(getRuleText(id, { contractType })).toBeUndefined();
  });

  test('leaves no value or string missing under any contract and role', () => {
    const texts = RATES.rateTable
      .flatMap(({ contractType, roleType }) =>
        describePayRules(RATES, buildShoot({ contractType, roleType })),
      )
      .map(({ title, text }) => `${title} ${text}`);

    expect(texts.filter((text) => /payRules\.|null|NaN|Infinity|\{\{| {2}/.test(text))).toEqual([]);
  });
});
