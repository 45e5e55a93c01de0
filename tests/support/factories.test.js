import {
  buildAttachment,
  buildBudgetCategory,
  buildContact,
  buildExpense,
  buildFollowUp,
  buildGoal,
  buildPaycheck,
  buildPayment,
  buildProduction,
  buildProfile,
  buildShoot,
  buildWardrobeItem,
  buildWrappedShoot,
} from './factories';
import { RATES } from './rates';
import {
  zAttachment,
  zBudgetCategory,
  zContact,
  zExpense,
  zFollowUp,
  zGoal,
  zPaycheck,
  zPayment,
  zProduction,
  zProfile,
  zRates,
  zShoot,
  zWardrobeItem,
} from '../../src/api/schemas';

describe('test fixtures', () => {
  test.each([
    { build: buildAttachment, schema: zAttachment },
    { build: buildBudgetCategory, schema: zBudgetCategory },
    { build: buildContact, schema: zContact },
    { build: buildExpense, schema: zExpense },
    { build: buildFollowUp, schema: zFollowUp },
    { build: buildGoal, schema: zGoal },
    { build: buildPaycheck, schema: zPaycheck },
    { build: buildPayment, schema: zPayment },
    { build: buildProduction, schema: zProduction },
    { build: buildProfile, schema: zProfile },
    { build: buildShoot, schema: zShoot },
    { build: buildWardrobeItem, schema: zWardrobeItem },
    { build: buildWrappedShoot, schema: zShoot },
  ])('$build.name matches its API schema', ({ build, schema }) => {
    const record = build();

    expect(schema.parse(record)).toEqual(record);
  });

  test('RATES matches its API schema', () => {
    expect(zRates.parse(RATES)).toEqual(RATES);
  });
});
