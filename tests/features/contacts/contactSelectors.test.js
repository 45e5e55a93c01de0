import { selectMatchingContacts } from '../../../src/features/contacts/contactSelectors';
import { selectPayrollContact } from '../../../src/store/selectors';
import { buildContact, buildProduction } from '../../support/factories';

const PRODUCTION = buildProduction({ title: 'Harbor Lights' });

function buildState(contacts) {
  return {
    contacts: Object.fromEntries(contacts.map((contact) => [contact.id, contact])),
    productions: { [PRODUCTION.id]: PRODUCTION },
  };
}

describe('selectMatchingContacts', () => {
  test('sorts by name, ignoring case and accents', () => {
    const state = buildState(['Zoe', 'Émile', 'ann'].map((name) => buildContact({ name })));

    const names = selectMatchingContacts(state, '').map((contact) => contact.name);

    expect(names).toEqual(['ann', 'Émile', 'Zoe']);
  });

  test.each([
    { field: 'name', query: 'renee' },
    { field: 'company', query: 'CROWD' },
    { field: 'group', query: 'payroll' },
    { field: 'email', query: 'desk@' },
    { field: 'notes', query: '2nd ad' },
    { field: 'production', query: 'harbor' },
    { field: 'phone', query: '5550142' },
    { field: 'phone', query: '+1 310.555.0142' },
  ])('matches the $field for "$query"', ({ query }) => {
    const contact = buildContact({
      name: 'Renée Ito',
      category: 'payroll',
      company: 'Crowd Scene',
      email: 'desk@example.com',
      notes: '2nd AD',
      phone: '(310) 555-0142',
      productionIds: [PRODUCTION.id],
    });

    expect(selectMatchingContacts(buildState([buildContact(), contact]), query)).toEqual([contact]);
  });
});

describe('selectPayrollContact', () => {
  function buildPayrollContact(overrides) {
    const fields = {
      category: 'payroll',
      email: 'pay@example.com',
      productionIds: [PRODUCTION.id],
    };
    return buildContact({ ...fields, ...overrides });
  }

  test('returns the first by name of several', () => {
    const contacts = ['Sam', 'Helen'].map((name) => buildPayrollContact({ name }));

    expect(selectPayrollContact(buildState(contacts), PRODUCTION.id).name).toBe('Helen');
  });

  test.each([
    { condition: 'without an email', overrides: { email: null } },
    { condition: 'in another category', overrides: { category: 'casting' } },
    { condition: 'that is not linked', overrides: { productionIds: [] } },
  ])('ignores a contact $condition', ({ overrides }) => {
    const state = buildState([buildPayrollContact(overrides)]);

    expect(selectPayrollContact(state, PRODUCTION.id)).toBeNull();
  });
});
