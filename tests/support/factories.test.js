import {
  buildAttachment,
  buildBudgetCategory,
  buildContact,
  buildFollowUp,
  buildGoal,
  buildPaycheck,
  buildPaycheckPayment,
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
  zFollowUp,
  zGoal,
  zPaycheck,
  zPaycheckPayment,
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
    { build: buildFollowUp, schema: zFollowUp },
    { build: buildGoal, schema: zGoal },
    { build: buildPaycheck, schema: zPaycheck },
    { build: buildPaycheckPayment, schema: zPaycheckPayment },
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
