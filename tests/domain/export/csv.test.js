import { buildCsv, escapeCsvText, unescapeCsvText } from '../../../src/domain/export/csv';

describe.each([
  '=1+1',
  '-30-',
  '-25.00',
  '+1',
  '@home',
  ' =1+1',
  '=1\n+1',
  '9-1-1',
  '007',
  '123456789012345678',
])('the text %j', (text) => {
  test('gets a text mark from escapeCsvText', () => {
    expect(escapeCsvText(text)).toBe(`'${text}`);
  });

  test('loses that mark in unescapeCsvText', () => {
    expect(unescapeCsvText(`'${text}`)).toBe(text);
  });
});

describe('unescapeCsvText', () => {
  test("keeps a title's own apostrophe", () => {
    expect(unescapeCsvText("'Til Dawn")).toBe("'Til Dawn");
  });
});

describe('buildCsv', () => {
  test('quotes a cell that contains a semicolon', () => {
    expect(buildCsv(['title'], { title: 'Title' }, [{ title: 'One;Two' }])).toBe(
      '\ufeffTitle\r\n"One;Two"',
    );
  });
});
