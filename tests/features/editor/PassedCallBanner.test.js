import { renderShootRoute } from './support';
import { fillField, pickDateTime, pressButton } from '../../support/interactions';

test('PassedCallBanner moves a 12:30 AM call that is entered at 11:30 PM to the next date', async () => {
  const { listRecords } = await renderShootRoute('/shoot/new', { now: '2027-01-12T23:30-08:00' });
  await fillField('Production', 'Paper Moons');
  await fillField('Rate', '1000');
  await pickDateTime('Call', '00:30');

  await pressButton(/^Move to Wed, Jan 13/);
  await pressButton(/^Save/);

  expect(listRecords('shoots')).toMatchObject([{ date: '2027-01-13', callTime: '00:30' }]);
});
