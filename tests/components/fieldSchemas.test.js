import { createTextSchema } from '../../src/components/form/fieldSchemas';

describe('createTextSchema', () => {
  test('removes NUL and unpaired surrogates', () => {
    expect(createTextSchema().parse('Night\0 Desk \ud83c')).toBe('Night Desk');
  });

  test('keeps emoji', () => {
    expect(createTextSchema().parse('Night Desk 🎬')).toBe('Night Desk 🎬');
  });
});
