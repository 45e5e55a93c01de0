import {
  getRuleValues,
  createRulesSchema,
} from '../../../src/features/editor/rules/ruleOverridesForm';
import { buildShoot } from '../../support/factories';

function parseField(name, text) {
  return createRulesSchema(buildShoot()).safeParse({
    ...getRuleValues(buildShoot().payRules),
    [name]: text,
  });
}

describe('createRulesSchema', () => {
  test.each([
    { name: 'mealPenaltyStepsCents', text: '$7.50, $10 / 12.5', expected: [750, 1000, 1250] },
    { name: 'mealPenaltyStepsCents', text: '25,35,50', expected: [2500, 3500, 5000] },
    { name: 'mealPenaltyStepsCents', text: ' ', expected: [] },
    { name: 'doubleAfterHours', text: '', expected: null },
    { name: 'nightPremiumPct', text: '15%', expected: 15 },
    { name: 'mileageCentsPerMile', text: '.67', expected: 67 },
  ])('reads $name "$text" as $expected', ({ name, text, expected }) => {
    expect(parseField(name, text).data[name]).toEqual(expected);
  });

  test.each([
    { name: 'overtimeAfterHours', text: '' },
    { name: 'overtimeAfterHours', text: '8.5' },
    { name: 'overtimeAfterHours', text: '7' },
    { name: 'doubleAfterHours', text: 'ten' },
    { name: 'doubleAfterHours', text: '7' },
    { name: 'mealPenaltyStepsCents', text: '1,000' },
    { name: 'mealPenaltyStepsCents', text: '-25' },
  ])('rejects $name "$text"', ({ name, text }) => {
    expect(parseField(name, text).error.issues).toMatchObject([{ path: [name] }]);
  });
});
