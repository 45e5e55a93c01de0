import { createTestClient } from '../support/createTestClient';
import { buildAttachment, buildContact, buildExpense } from '../support/factories';

const CONTACT = buildContact({ name: 'Dana', company: 'Central', productionIds: [] });

async function openForm(collection, initialRecord) {
  const client = await createTestClient({ records: { [collection]: [initialRecord] } });
  return {
    changeRecord: (changes) => client.actions.updateRecord(collection, initialRecord.id, changes),
    deleteRecord: () => client.actions.deleteRecord(collection, initialRecord.id),
    submitForm: (fields) => client.actions.saveFormEdit({ collection, initialRecord, fields }),
  };
}

describe('saveFormEdit', () => {
  test('keeps a later change to a field that the form did not change', async () => {
    const { changeRecord, submitForm } = await openForm('contacts', CONTACT);
    await changeRecord({ company: 'Cast & Crew' });

    const contact = await submitForm({ name: 'Dana W', company: 'Central' });

    expect(contact).toMatchObject({ name: 'Dana W', company: 'Cast & Crew' });
  });

  test('takes a whole field group from the form', async () => {
    const expense = buildExpense({ category: 'other', amountCents: 1000 });
    const { changeRecord, submitForm } = await openForm('expenses', expense);
    await changeRecord({ category: 'meals' });

    const savedExpense = await submitForm({ category: 'other', amountCents: 2500 });

    expect(savedExpense).toMatchObject({ category: 'other', amountCents: 2500 });
  });

  test('keeps the items that the form and a later change added to a list', async () => {
    const productionIds = [buildContact().id, buildContact().id];
    const { changeRecord, submitForm } = await openForm('contacts', CONTACT);
    await changeRecord({ productionIds: [productionIds[0]] });

    const contact = await submitForm({ productionIds: [productionIds[1]] });

    expect(contact.productionIds).toEqual(productionIds);
  });

  test('restores a deleted record with the changes made before its deletion', async () => {
    const { changeRecord, deleteRecord, submitForm } = await openForm('contacts', CONTACT);
    await changeRecord({ company: 'Cast & Crew' });
    await deleteRecord();

    const contact = await submitForm({ name: 'Dana W', company: 'Central' });

    expect(contact).toMatchObject({ name: 'Dana W', company: 'Cast & Crew', deletedAt: null });
  });

  test('rejects an edit of a deleted attachment', async () => {
    const { deleteRecord, submitForm } = await openForm('attachments', buildAttachment());
    await deleteRecord();

    await expect(submitForm({ name: 'Voucher' })).rejects.toThrow('No live record');
  });
});
