import { screen } from '@testing-library/react-native';

import { buildTitledDay, renderWithDays } from './support';
import { fillField, pressButton, selectRadio } from '../../support/interactions';

describe('holding and use fees', () => {
  test.each([
    { contractType: 'sag_aftra_commercial', roleType: 'principal', feeCount: 2 },
    { contractType: 'sag_aftra_commercial', roleType: 'background', feeCount: 0 },
    { contractType: 'sag_aftra', roleType: 'principal', feeCount: 0 },
  ])(
    'are $feeCount choices after a $contractType day as $roleType',
    async ({ feeCount, ...shoot }) => {
      await renderWithDays('/payment/new', [buildTitledDay({ shoot })]);

      expect(screen.queryAllByRole('radio', { name: / fee$/ })).toHaveLength(feeCount);
    },
  );
});

describe('per diem', () => {
  test('that arrives alone drops a gross typed for another kind', async () => {
    const { listRecords } = await renderWithDays('/payment/new', []);
    await fillField('Gross on the stub', '100');
    await selectRadio('Per diem or reimbursement');
    await fillField('Amount received', '75');

    await pressButton('Save check');

    expect(listRecords('payments')).toMatchObject([
      { kind: 'reimbursement', receivedCents: 7500, payStubGrossCents: null },
    ]);
  });

  test('inside wages cannot exceed the amount received', async () => {
    await renderWithDays('/payment/new', [buildTitledDay()]);
    await fillField('Amount received', '1,300');
    await pressButton('Per diem');
    await fillField('Per diem and reimbursements in it', '7500');

    await pressButton('Save check');

    expect(screen.getByText('This can’t be more than the amount received.')).toBeOnTheScreen();
  });
});
