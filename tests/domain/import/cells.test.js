import { parseAmountCell } from '../../../src/domain/import/rows/cells';
import {
  detectDateOrder,
  parseDateCell,
  parseTimeCell,
} from '../../../src/domain/import/rows/dateCells';

describe('parseDateCell', () => {
  test.each([
    '9/2/26',
    '09-02-2026',
    '9.2.2026',
    '2026-09-02',
    '2026/9/2',
    '20260902',
    '46267',
    'Sep 2, 2026',
    'SEPT. 2nd 2026',
    '2 September 2026',
    '2-Sep-26',
    'Sep 2, 26',
    'Sep-02-2026',
    'Wed 9/2/26',
    'Wednesday, September 2, 2026',
    '9/2/2026 12:00:00 AM',
    '2026-09-02T00:00:00Z',
  ])('reads %s as 2026-09-02', (cell) => {
    expect(parseDateCell(cell)).toBe('2026-09-02');
  });

  test.each([
    'TBD',
    '2/30/26',
    '13/13/26',
    '9/2',
    '9/2/202',
    'Sep 2-14',
    '9/2-14',
    'Sep 9, 10',
    'Sep 9/10',
    '9/9, 10',
    '9/2/26 - 9/4/26',
    '2026',
  ])('returns null for %s', (cell) => {
    expect(parseDateCell(cell)).toBeNull();
  });
});

describe('detectDateOrder', () => {
  test('is month first when no date shows the order', () => {
    expect(detectDateOrder(['3/4/26', '2026-03-23']).isDayFirst).toBe(false);
  });

  test('is day first when one date can only be read so', () => {
    expect(detectDateOrder(['3/4/26', '23.03.2026']).isDayFirst).toBe(true);
  });
});

describe('parseTimeCell', () => {
  test.each([
    '6:30 PM',
    '6:30pm',
    '6.30 p.m.',
    '630p',
    '18:30',
    '18:30:00',
    '1830',
    '0.770833',
    '2026-09-02 18:30',
  ])('reads %s as 18:30', (cell) => {
    expect(parseTimeCell(cell).clockTime).toBe('18:30');
  });

  test.each(['12 AM', 'midnight', '24:00'])('reads %s as 00:00', (cell) => {
    expect(parseTimeCell(cell).clockTime).toBe('00:00');
  });

  test.each(['25:00', '7:60', '13 PM', 'late'])('returns null for %s', (cell) => {
    expect(parseTimeCell(cell)).toBeNull();
  });
});

describe('parseAmountCell', () => {
  test.each([
    '$1,204.60',
    '1204,6',
    '1.204,60',
    '1 204,60 $',
    "1'204.60",
    'USD 1204.60',
    '1204.599999',
  ])('reads %s as 120460 cents', (cell) => {
    expect(parseAmountCell(cell)).toBe(120460);
  });

  test.each(['1.204', '€200', 'about 200', '#REF!'])('returns null for %s', (cell) => {
    expect(parseAmountCell(cell)).toBeNull();
  });
});
