import { listMergeConflicts, mergeContacts } from '../../../src/domain/contacts/mergeContacts';
import { buildContact } from '../../support/factories';

const ON_SET_FIELDS = { category: 'on_set', email: 'dana@example.com' };
const PAYROLL_FIELDS = { category: 'payroll', email: 'payroll@example.com' };

function mergeFields(targetFields, sourceFields, choices) {
  const formatNote = (field, value) => `${field}: ${value}`;
  return mergeContacts(buildContact(targetFields), buildContact(sourceFields), {
    choices,
    formatNote,
    regionCode: 'US',
  });
}

function listFieldConflicts({ field, targetValue, sourceValue }) {
  return listMergeConflicts(
    buildContact({ [field]: targetValue }),
    buildContact({ [field]: sourceValue }),
    'US',
  );
}

describe('listMergeConflicts', () => {
  test.each([
    { field: 'name', targetValue: 'Jose', sourceValue: 'José' },
    { field: 'category', targetValue: 'casting', sourceValue: 'payroll' },
    { field: 'phone', targetValue: '310-555-0142', sourceValue: '310-555-0142 x5' },
    { field: 'phone', targetValue: '310-555-0142', sourceValue: '310-555-0142 (texts only)' },
  ])('reports $targetValue against $sourceValue', (conflict) => {
    expect(listFieldConflicts(conflict)).toEqual([conflict]);
  });

  test.each([
    { field: 'phone', targetValue: '(310) 555-0142', sourceValue: '+1 310.555.0142' },
    { field: 'email', targetValue: 'dana@example.com', sourceValue: 'Dana@Example.com' },
    { field: 'email', targetValue: 'dana@example.com', sourceValue: 'dana@example.com,' },
    { field: 'company', targetValue: null, sourceValue: 'Marquee' },
  ])('does not report $targetValue against $sourceValue', (values) => {
    expect(listFieldConflicts(values)).toEqual([]);
  });
});

describe('mergeContacts', () => {
  test("fills the target's blank fields from the source", () => {
    const { contact } = mergeFields(
      { id: 'target', phone: '310-555-0142' },
      { company: 'Marquee' },
    );

    expect(contact).toMatchObject({
      id: 'target',
      phone: '310-555-0142',
      company: 'Marquee',
      notes: '',
    });
  });

  test.each([
    { choice: undefined, company: 'Marquee', notes: 'company: Slate' },
    { choice: 'source', company: 'Slate', notes: 'company: Marquee' },
  ])('moves the other value to the notes when the choice is $choice', ({ choice, ...expected }) => {
    const { contact } = mergeFields(
      { company: 'Marquee' },
      { company: 'Slate' },
      { company: choice },
    );

    expect(contact).toMatchObject(expected);
  });

  test.each([
    { sourceNotes: 'Gate 3', expected: 'Prefers texts\nGate 3' },
    { sourceNotes: 'Prefers texts', expected: 'Prefers texts' },
  ])('keeps each distinct note when the source has $sourceNotes', ({ sourceNotes, expected }) => {
    expect(mergeFields({ notes: 'Prefers texts' }, { notes: sourceNotes }).contact.notes).toBe(
      expected,
    );
  });

  test.each([
    { payrollSide: 'target', contacts: [PAYROLL_FIELDS, ON_SET_FIELDS] },
    { payrollSide: 'source', contacts: [ON_SET_FIELDS, PAYROLL_FIELDS] },
  ])('keeps the group and email of a payroll $payrollSide by default', ({ contacts }) => {
    expect(mergeFields(...contacts).contact).toMatchObject(PAYROLL_FIELDS);
  });

  test('drops the payroll group when the other one is chosen', () => {
    const { contact } = mergeFields(ON_SET_FIELDS, PAYROLL_FIELDS, { category: 'target' });

    expect(contact.category).toBe('on_set');
  });

  test('links the productions of both contacts once', () => {
    const { contact } = mergeFields(
      { productionIds: ['first', 'second'] },
      { productionIds: ['second', 'third'] },
    );

    expect(contact.productionIds).toEqual(['first', 'second', 'third']);
  });

  test('keeps only the distinct marks that refer to other contacts', () => {
    const { contact } = mergeFields({ id: 'target' }, { distinctContactIds: ['target', 'other'] });

    expect(contact.distinctContactIds).toEqual(['other']);
  });

  test('returns notes_too_long instead of truncating', () => {
    expect(mergeFields({ notes: 'a'.repeat(1000) }, { notes: 'b'.repeat(1000) })).toEqual({
      error: 'notes_too_long',
    });
  });
});

describe('mergeContacts with a field that it has no rule for', () => {
  test.each([
    { targetValue: null, sourceValue: 'Northlight', expected: 'Northlight' },
    { targetValue: 'Copperline', sourceValue: null, expected: 'Copperline' },
    { targetValue: ['a', 'b'], sourceValue: ['b', 'c'], expected: ['a', 'b', 'c'] },
  ])('merges $targetValue and $sourceValue', ({ targetValue, sourceValue, expected }) => {
    const { contact } = mergeFields({ agency: targetValue }, { agency: sourceValue });

    expect(contact.agency).toEqual(expected);
  });
});
