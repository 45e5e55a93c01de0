import { buildDuplicateIndex, findDuplicates } from '../../../src/domain/contacts/duplicates';
import { buildContact } from '../../support/factories';

const PHONE = '(310) 555-0142';

function findReasons(savedFields, newFields, regionCode = 'US') {
  const contacts = [buildContact(savedFields), buildContact(newFields)];
  const duplicates = findDuplicates(contacts[1], buildDuplicateIndex(contacts, regionCode));
  return duplicates.flatMap((duplicate) => duplicate.reasons);
}

describe('findDuplicates', () => {
  test.each([
    { saved: { phone: PHONE }, added: { phone: '+1 310.555.0142' }, reason: 'phone' },
    {
      saved: { phone: PHONE },
      added: { phone: '\u202d310\u2011555\u20110142\u202c' },
      reason: 'phone',
    },
    { saved: { phone: `${PHONE} x12` }, added: { phone: `${PHONE} Ext. 12` }, reason: 'phone' },
    {
      saved: { email: 'Dana@Example.com' },
      added: { email: ' dana@example.com' },
      reason: 'email',
    },
    { saved: { phone: `${PHONE} x12` }, added: { phone: `${PHONE},12#` }, reason: 'phone' },
    { saved: { phone: PHONE }, added: { phone: '３１０－５５５－０１４２' }, reason: 'phone' },
    {
      saved: { phone: '+44 20 7946 0018' },
      added: { phone: '+44 (0)20 7946 0018' },
      reason: 'phone',
    },
    {
      saved: { email: 'dana@example.com,' },
      added: { email: 'dana@example.com' },
      reason: 'email',
    },
    {
      saved: { name: 'José De León', company: 'Café Films' },
      added: { name: 'jose  deleon', company: 'CAFE FILMS' },
      reason: 'name_and_company',
    },
  ])('matches $added to $saved', ({ saved, added, reason }) => {
    expect(findReasons(saved, added)).toEqual([reason]);
  });

  test.each([
    {
      name: 'two extensions of one number',
      saved: { phone: `${PHONE} x12` },
      added: { phone: `${PHONE} x13` },
    },
    {
      name: 'one local number in two area codes',
      saved: { phone: PHONE },
      added: { phone: '(818) 555-0142' },
    },
    {
      name: 'one local number in area codes with the same last digit',
      saved: { phone: '(718) 555-0142' },
      added: { phone: '+1 818 555 0142' },
    },
    { name: 'one name with no company', saved: {}, added: {} },
    {
      name: 'one name at two companies',
      saved: { company: 'Marquee' },
      added: { company: 'Slate' },
    },
    {
      name: 'blank fields',
      saved: { phone: '', email: ' ', company: ' ' },
      added: { phone: '', email: ' ', company: ' ' },
    },
    { name: 'phone text with no digits', saved: { phone: 'n/a' }, added: { phone: 'n/a' } },
    {
      name: 'a pair that the new contact marks distinct',
      saved: { id: 'saved', phone: PHONE },
      added: { phone: PHONE, distinctContactIds: ['saved'] },
    },
    {
      name: 'a pair that the saved contact marks distinct',
      saved: { phone: PHONE, distinctContactIds: ['added'] },
      added: { id: 'added', phone: PHONE },
    },
  ])('does not match $name', ({ saved, added }) => {
    expect(findReasons(saved, added)).toEqual([]);
  });

  test('reads a national number in the device region', () => {
    expect(findReasons({ phone: '020 7946 0018' }, { phone: '+44 20 7946 0018' }, 'GB')).toEqual([
      'phone',
    ]);
  });

  test('matches a trunk prefix with a calling code of the same length', () => {
    expect(findReasons({ phone: '06 1 234 5678' }, { phone: '+36 1 234 5678' }, 'HU')).toEqual([
      'phone',
    ]);
  });

  test.each([null, '419'])('reads a national number as US for the region %s', (regionCode) => {
    expect(findReasons({ phone: PHONE }, { phone: '+13105550142' }, regionCode)).toEqual(['phone']);
  });

  test('returns a contact once with every reason', () => {
    const fields = { phone: PHONE, email: 'dana@example.com' };
    const contact = buildContact(fields);

    expect(findDuplicates(buildContact(fields), buildDuplicateIndex([contact], 'US'))).toEqual([
      { contact, reasons: ['phone', 'email'] },
    ]);
  });
});
