import { buildSearchText, createSearchMatcher, normalizeText } from '../../src/domain/text';

describe('normalizeText', () => {
  test.each([
    ' CAFE   Nino ',
    'Cafe\t\nNino',
    '  CAFÉ   Niño ',
    'Cafe\u0301\u00a0Nin\u0303o',
    '\u202acafe nino\u202c',
  ])('ignores the case, accents and spacing of "%s"', (text) => {
    expect(normalizeText(text)).toBe('cafe nino');
  });

  test('replaces a typographic apostrophe', () => {
    expect(normalizeText('Widow’s Walk')).toBe("widow's walk");
  });
});

describe('createSearchMatcher', () => {
  test.each([
    { query: '', expected: true },
    { query: 'oxn CAFE', expected: true },
    { query: 'cafe burbank', expected: false },
    { query: 'null', expected: false },
    { query: '.*', expected: false },
  ])('returns $expected for the query $query', ({ query, expected }) => {
    const searchText = buildSearchText(['Café Niño', null, 'Oxnard']);

    expect(createSearchMatcher(query)(searchText)).toBe(expected);
  });
});
