import * as fc from 'fast-check';

import { EMPTY_BOOKING } from './buildMessage';
import {
  isBookingMessageTooLong,
  isEmptyBooking,
  MAX_BOOKING_MESSAGE_LENGTH,
  parseBookingMessage,
} from '../../../src/domain/shoots/bookingMessage';

const MONDAY = '2027-01-11';

function parseText(text, options) {
  return parseBookingMessage(text, { today: MONDAY, ...options });
}

/** Parses `sentence` inside a message that is certainly a booking. */
function parseSentence(sentence, options) {
  return parseText(`Show: Salt Marsh\nYou're booked.\n${sentence}`, options);
}

describe('parseBookingMessage', () => {
  const text =
    'Booked on "Salt Marsh" 1/14, NU BG, 187/10. Call 6:30 a.m. at 12 Mill Rd, Nyack, NY';
  const booking = {
    title: 'Salt Marsh',
    dates: ['2027-01-14'],
    callTime: '06:30',
    rateCents: 18700,
    rateUnit: 'daily',
    guaranteedHours: 10,
    roleType: 'background',
    address: '12 Mill Rd, Nyack, NY',
    isUnion: false,
    isTentative: false,
  };

  test('returns every field of a complete message', () => {
    expect(parseText(text)).toEqual(booking);
  });

  test.each([
    ['curly quotes', text.replace('"', '“').replace('"', '”')],
    ['non-breaking spaces', text.replaceAll(' ', '\u00a0')],
    ['emoji and CRLF', `🎬 ${text.replace('. Call', '\r\n⏰ Call')}\r\n`],
    ['zero-width spaces', text.replaceAll('/', '\u200b/')],
  ])('returns the same fields with %s', (_name, variant) => {
    expect(parseText(variant)).toEqual(booking);
  });

  test('returns the empty result only past the length limit', () => {
    const longestText = text.padEnd(MAX_BOOKING_MESSAGE_LENGTH);

    expect([longestText, `${longestText} `].map(isBookingMessageTooLong)).toEqual([false, true]);
    expect(parseText(longestText)).toEqual(booking);
    expect(parseText(`${longestText} `)).toEqual(EMPTY_BOOKING);
  });

  test('returns valid dates and times for any sequence of fragments', () => {
    const fragments = [
      ...text.split(' '),
      '2/30',
      '31st',
      'Feb',
      'the',
      '-',
      '$',
      '"',
      '\n',
      '2400',
    ];
    const textArbitrary = fc.array(fc.oneof(fc.constantFrom(...fragments), fc.string()));

    fc.assert(
      fc.property(textArbitrary, (words) => {
        const { dates, callTime } = parseText(words.join(' '));

        expect(dates.map((date) => new Date(date).toISOString().slice(0, 10))).toEqual(dates);
        expect(String(callTime)).toMatch(/^(?:null|(?:[01]\d|2[0-3]):[0-5]\d)$/);
      }),
    );
  });
});

describe('isEmptyBooking', () => {
  test('returns true only if no field has a value', () => {
    expect(isEmptyBooking(EMPTY_BOOKING)).toBe(true);
    expect(isEmptyBooking({ ...EMPTY_BOOKING, isUnion: false })).toBe(false);
    expect(isEmptyBooking({ ...EMPTY_BOOKING, dates: [MONDAY] })).toBe(false);
  });
});

describe('messages that are no booking', () => {
  test.each([
    '',
    'Salt Marsh',
    'You are released from Salt Marsh on 1/14.',
    'Audition for Salt Marsh 1/14 at 2pm, $1,283/day',
    'Open call for extras 1/14 at 10am',
    'Your check for Salt Marsh was mailed on 1/8.',
    'Your fitting for Salt Marsh is 1/14 at 2pm.',
    'Pizza Friday at 7?',
  ])('%j gives the empty result', (text) => {
    expect(parseText(text)).toEqual(EMPTY_BOOKING);
  });

  test('a cancellation policy below a long confirmation leaves the booking', () => {
    const sentence = `1/14\n${'Bring dark clothes. '.repeat(20)}\nCanceled days are unpaid.`;

    expect(parseSentence(sentence).dates).toEqual(['2027-01-14']);
  });

  test('a cancellation in a condition leaves the booking', () => {
    expect(parseSentence('1/14. If it is canceled we will text.').dates).toEqual(['2027-01-14']);
  });
});

describe('dates', () => {
  test.each([
    ['tmrw', [12]],
    ['Thursday', [14]],
    ['Monday', [18]],
    ['next Thursday', [21]],
    ['the 14th-16th', [14, 15, 16]],
    ['January 14, 18, and 19', [14, 18, 19]],
    ['14-15 Jan', [14, 15]],
    ['Thu 1/14 thru Fri 1/15', [14, 15]],
    ['Thu & Fri, Jan. 21 & 22', [21, 22]],
    ['1/15-1/18, weekdays only', [15, 18]],
    ['1/13-1/15 except 1/14', [13, 15]],
    ['Start date: 1/13\nEnd date: 1/15', [13, 14, 15]],
    ['Start: January 13 / Finish: January 15', [13, 14, 15]],
    ['Start date: 1/13\nRate: $200\nEnd date: 1/15', [13, 14, 15]],
    ['Starts 1/13 and ends 1/15', [13, 14, 15]],
    ['Start: 1/13 6pm\nEnd: 1/14 4am', [13]],
    ['Starts 1/13. Submissions end 1/15.', [13]],
    ['Start: 1/15\nFinish: 1/13', []],
    ['Moved from 1/14 to 1/21', [21]],
    ['1/13 (fitting), 1/14 (work)', [14]],
    ['1/14. Reply by 5pm on 1/12.', [14]],
    ['3 days starting 1/18', [18, 19, 20]],
    ['1/14. We may need you again on 1/15.', [14]],
    ['1/14, 9-5', [14]],
    ['1/14, a 1/2 day', [14]],
    ['1/14 or 1/15', []],
    ['Friday 1/14', []],
    ['2/30', []],
    ['1/14 through 6/14', []],
  ])('%j gives the January days %j', (sentence, days) => {
    expect(parseSentence(sentence).dates).toEqual(days.map((day) => `2027-01-${day}`));
  });

  test('a range continues into the next year', () => {
    const { dates } = parseSentence('Dec 31 - Jan 1', { today: '2027-12-20' });

    expect(dates).toEqual(['2027-12-31', '2028-01-01']);
  });

  test('a recent date stays in the past year', () => {
    expect(parseSentence('12/30').dates).toEqual(['2026-12-30']);
  });
});

describe('call time', () => {
  test.each([
    ['0630', '06:30'],
    ['545a', '05:45'],
    ['call is 7', '07:00'],
    ['call is 1:30', '13:30'],
    ['Night shoot, call is 7', '19:00'],
    ['call 12am', '00:00'],
    ['7am-7pm', '07:00'],
    ['Be there by 9am', '09:00'],
    ['Pushed from 7am to 9am', '09:00'],
    ['Crew call 7am, your call 8am', '08:00'],
    ['1/15 at 9am and 1/14 at 7am', '07:00'],
    ['1/14 TBD, 1/15 at 9am', null],
    ['Your 7am call has been pushed', null],
    ['Moved up an hour to 6.', '06:00'],
    ['Call time: 6am. If you are lost, call the office at 10am.', '06:00'],
    ['BG at 150.', null],
    ['Confirm by 9am', null],
    ['Call between 6 and 8am', null],
    ['call is 4', null],
    ['Group A 6am, group B 7am', null],
  ])('%j gives %j', (sentence, callTime) => {
    expect(parseSentence(sentence).callTime).toBe(callTime);
  });
});

describe('rate', () => {
  test.each([
    ['231/8', [23100, 'daily', 8]],
    ['$154 for twelve hours', [15400, 'daily', 12]],
    ['$60 for 3 hours', [6000, 'daily', 3]],
    ['$60 for three hours', [6000, 'daily', 3]],
    ['$100 cash for 6 hours', [10000, 'daily', 6]],
    ['$100 flat for 6 hours', [10000, 'flat', null]],
    ['$1,283/day + 10%', [128300, 'daily', null]],
    ['$18.50/hr, 8 hour minimum', [1850, 'hourly', 8]],
    ['Flat rate of $150', [15000, 'flat', null]],
    ['$3,252/3 days', [325200, 'three_day', null]],
    ['SAG guest star, $3,252 for 3 days', [325200, 'three_day', null]],
    ['SAG guest star, $1,283/day for 3 days', [128300, 'daily', null]],
    ['$4,456 per week', [445600, 'weekly', null]],
    ['$50 car bump, rate $200', [20000, 'daily', null]],
    ['You are a stand-in. BG get 144/8, stand-ins get 195/8.', [19500, 'daily', 8]],
    ['You are non-union. SAG: 231/8, NU: 187/10', [18700, 'daily', 10]],
    ['SAG: 231/8, NU: 187/10', [null, null, null]],
    ['$150-$200/day', [null, null, null]],
    ['1/14-1/15, $600 total', [null, null, null]],
    ['Fitting pays $60', [null, null, null]],
    ['Expect a 12 hr day', [null, null, null]],
    ['$4500/3', [null, null, null]],
  ])('%j gives %j', (sentence, expected) => {
    const { rateCents, rateUnit, guaranteedHours } = parseSentence(`1/14\n${sentence}`);

    expect([rateCents, rateUnit, guaranteedHours]).toEqual(expected);
  });
});

describe('title', () => {
  test.each([
    ['Project: GLASS ONION S2\nDate: 1/14', 'Glass Onion'],
    ['Booked as "Nurse" on Salt Marsh 1/14', 'Salt Marsh'],
    ['Salt Marsh needs you to stand in for Mike on 1/14', 'Salt Marsh'],
    ['ur booked on salt marsh 1/14', 'Salt Marsh'],
    ['Hi Dana Cruz, Oak Casting has you booked 1/14 in Long Beach', null],
  ])('%j gives %j', (text, title) => {
    expect(parseText(text).title).toBe(title);
  });

  test.each([
    ['law and order tmrw 6am', 'Law & Order'],
    ['Booked on Power Lines 1/14', 'Power Lines'],
    ['Booked 1/14. There is no power at holding.', null],
  ])('%j gives %j with known titles', (text, title) => {
    expect(parseText(text, { knownTitles: ['Law & Order', 'Power'] }).title).toBe(title);
  });

  test('words in the title are not read as other fields', () => {
    const booking = parseText('Booked on "Friday Night Stunts" tomorrow');

    expect(booking).toMatchObject({ dates: ['2027-01-12'], roleType: null });
  });
});

describe('terms', () => {
  test.each([
    ['photo double for the lead', { roleType: 'stand_in' }],
    ['co-star', { roleType: 'principal' }],
    ['Bring an extra shirt for the background check', { roleType: null }],
    ['SAG-AFTRA', { isUnion: true }],
    ['Union: No', { isUnion: false }],
    ['Union and non-union welcome', { isUnion: null }],
  ])('%j gives %j', (sentence, expected) => {
    expect(parseSentence(`1/14\n${sentence}`)).toMatchObject(expected);
  });

  test.each([
    ['Avail check for Salt Marsh 1/14. If booked, we will text.', true],
    ['Salt Marsh BG 1/14. You are not booked yet.', true],
    ['Thanks for your availability, you are booked 1/14', false],
    ['Salt Marsh needs BG 1/14', null],
  ])('%j gives isTentative %j', (text, isTentative) => {
    expect(parseText(text).isTentative).toBe(isTentative);
  });
});

describe('address', () => {
  test.each([
    ['34-02 Starr Ave\nQueens, NY 11101', '34-02 Starr Ave, Queens, NY 11101'],
    ['Park at 5 Oak St. Report to 9 Elm St.', '9 Elm St'],
    ['Fitting at 5 Oak St', null],
    ['Oak Casting\n5 Oak St', null],
    ['It is a 20 minute drive', null],
  ])('%j gives %j', (sentence, address) => {
    expect(parseSentence(`1/14\n${sentence}`).address).toBe(address);
  });
});

describe('email threads', () => {
  const quote = 'On Jan 10, 2027, at 3:05 PM, Ana wrote:\n> Booked on Salt Marsh 1/14, 8am call';

  test('"tomorrow" counts from the date in a forwarded header', () => {
    const text = 'From: Ana\nDate: Sun, Jan 10, 2027 at 4:12 PM\n\nYour call is 7am tomorrow';

    expect(parseText(text)).toMatchObject({ dates: [MONDAY], callTime: '07:00' });
  });

  test('a reply overrides the message that it quotes, which supplies the rest', () => {
    expect(parseText(`Call is now 6am\n\n${quote}`)).toMatchObject({
      title: 'Salt Marsh',
      dates: ['2027-01-14'],
      callTime: '06:00',
    });
  });

  test('a reply with a new date drops the quoted call time', () => {
    const booking = parseText(`Moved to 1/21\n\n${quote}`);

    expect(booking).toMatchObject({ dates: ['2027-01-21'], callTime: null });
  });

  test('a release above a quoted booking gives the empty result', () => {
    expect(parseText(`Sorry, you are released.\n\n${quote}`)).toEqual(EMPTY_BOOKING);
  });
});
