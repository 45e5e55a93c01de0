import { NIGHT_DESK, renderFilledEditor, renderShootRoute } from './support';
import { fillField, pressButton, selectRadio } from '../../support/interactions';

describe('ShootEditor invoice terms', () => {
  test.each(['45', 'Net 45', '45 days'])('saves %s as 45 days to pay', async (text) => {
    const { listRecords } = await renderFilledEditor();
    await pressButton(/^Payroll and notes, /);
    await selectRadio('Invoice');
    await fillField('Days to pay', text);
    await pressButton('Done');

    await pressButton('Save shoot');

    expect(listRecords('productions').at(-1).invoiceNetDays).toBe(45);
  });

  test('keeps the terms of a production whose title is typed', async () => {
    const productions = [{ ...NIGHT_DESK, invoiceNetDays: 30 }];
    const { listRecords } = await renderShootRoute('/shoot/new', { records: { productions } });
    await fillField('Production', 'Night Desk');
    await fillField('Rate', '1000');

    await pressButton('Save shoot');

    expect(listRecords('shoots')).toHaveLength(1);
    expect(listRecords('productions')).toMatchObject([{ invoiceNetDays: 30 }]);
  });
});
