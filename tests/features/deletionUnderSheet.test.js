import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildTitledDay, renderWithDays } from './payments/support';
import { i18n } from '../../src/i18n';
import { buildPaymentFor } from '../domain/payments/support';
import { buildContact } from '../support/factories';
import { fillField, pressButton } from '../support/interactions';

const DAY = buildTitledDay();
const PAYMENT = buildPaymentFor([DAY], { receivedDate: '2027-02-02', payStubGrossCents: 10000 });
const DELETED_AT = '2027-02-05T00:00:00.000Z';

function buildTombstone(record) {
  return { ...record, updatedAt: DELETED_AT, deletedAt: DELETED_AT };
}

describe.each([
  {
    sheet: 'wardrobe',
    path: `/shoot/${DAY.shoot.id}`,
    buttonName: 'Add wardrobe item',
    label: 'Item',
    collection: 'wardrobeItems',
    field: 'name',
  },
  {
    sheet: 'follow-up',
    path: `/paycheck/${DAY.shoot.id}`,
    buttonName: /^Log/,
    label: 'Note',
    collection: 'followUps',
    field: 'note',
  },
])('the $sheet sheet, after another device deletes the shoot', (sheetCase) => {
  const { path, buttonName, label, collection, field } = sheetCase;

  async function typeThenDelete() {
    const app = await renderWithDays(path, [DAY]);
    await pressButton(buttonName);
    await fillField(label, 'Typed text');
    await app.receiveRecords({ shoots: [buildTombstone(DAY.shoot)] });
    return app;
  }

  test('saves its input and restores the shoot', async () => {
    const { listRecords } = await typeThenDelete();

    await pressButton('Save');

    expect(listRecords(collection)).toMatchObject([{ [field]: 'Typed text' }]);
    expect(listRecords('shoots')).toMatchObject([{ id: DAY.shoot.id, date: DAY.shoot.date }]);
  });

  test('shows the deletion once its input is discarded', async () => {
    await typeThenDelete();

    await pressButton('Close');
    await pressButton(/^Discard/);

    expect(screen.getByText(i18n.t('navigation.notFound.title'))).toBeOnTheScreen();
  });
});

test('the follow-up sheet keeps its input after another device deletes the payment', async () => {
  const { receiveRecords } = await renderWithDays(`/payment/${PAYMENT.id}`, [DAY], {
    records: { payments: [PAYMENT] },
  });
  await pressButton(/^Log/);
  await fillField('Note', 'Typed text');

  await receiveRecords({ payments: [buildTombstone(PAYMENT)] });

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed text');
});

test('the link sheet restores a contact that another device deleted', async () => {
  const contact = buildContact();
  const { receiveRecords, listRecords } = await renderWithDays(`/contact/${contact.id}`, [DAY], {
    records: { contacts: [contact] },
  });
  await pressButton(i18n.t('contacts.links.productions.change'));
  await receiveRecords({ contacts: [buildTombstone(contact)] });

  await act(async () => fireEvent.press(screen.getByRole('checkbox')));

  expect(listRecords('contacts')).toMatchObject([{ productionIds: [DAY.production.id] }]);
});
