import { contactFormSchema } from '../../../src/features/contacts/editor/contactForm';

const { phone: phoneSchema, email: emailSchema } = contactFormSchema.shape;

describe('contactFormSchema', () => {
  test.each([
    '(310) 555-0142',
    '+1 310.555.0142',
    '+44 20 7946 0958',
    '(310)\u00a0555\u20110142',
    '310-555-0142 x12',
    '310-555-0142, ext. 12',
    '310-555-0142 (ext 12)',
    '3105550142,12',
    '(310) 555-0142,12#',
    '(310) 555-0142,2,,12#',
  ])('accepts the phone "%s"', (phone) => {
    expect(phoneSchema.parse(phone)).toBe(phone);
  });

  test.each(['ask Dana', '310-555-0142 after 6', '310-555-0142 / 310-555-0143'])(
    'rejects the phone "%s"',
    (phone) => {
      expect(phoneSchema.safeParse(phone).success).toBe(false);
    },
  );

  test('removes the direction marks around a pasted phone', () => {
    expect(phoneSchema.parse('\u202d(310) 555-0142\u202c ')).toBe('(310) 555-0142');
  });

  test('converts a full-width phone to ASCII', () => {
    expect(phoneSchema.parse('（３１０）５５５－０１４２')).toBe('(310)555-0142');
  });

  test.each(["d.o'neil+pay@mail.example.co.uk", 'zoë@café.example'])(
    'accepts the email "%s"',
    (email) => {
      expect(emailSchema.parse(email)).toBe(email);
    },
  );

  test.each([
    'dana.example.com',
    'dana@gmail',
    'dana@gmail,com',
    'dana@gmail..com',
    'dana,cole@example.com',
    'dana@example.com, sam@example.com',
  ])('rejects the email "%s"', (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  });

  test.each([
    'Dana Cole <dana@example.com>',
    'mailto:dana@example.com',
    'dana@example.com, ',
    'Dana Cole <dana@example.com>;',
    'dana＠example．com',
  ])('extracts the email from "%s"', (text) => {
    expect(emailSchema.parse(text)).toBe('dana@example.com');
  });

  test('returns null for a blank email', () => {
    expect(emailSchema.parse('  ')).toBeNull();
  });
});
