import { buildPattern, compilePhrases } from './patterns';

const FUNCTION_WORD =
  compilePhrases(`a, an, the, and, or, but, so, if, of, on, in, at, to, for, from, with, w, as, by,
  is, are, was, be, been, has, have, had, will, would, can, could, do, does, not, no, yes, i, i'?m, i'll, i've,
  we, we'(?:re|ll|ve|d), you, u, ur, your, yours, you'?re, you'(?:ll|ve), r, me, my, us, our, it, it'?s, they, them,
  their, he, she, him, her, this, that, these, those, there, here, again, also, just, still, now, then, too, all, both,
  any, some, same, next, got, get, gets, want, wants, need, needs, needed, wanted, seeking, looking, please, pls, plz,
  thanks, thank, thx, hi, hey, hello, dear, yo, ok, okay, sorry, congrats, congratulations, lmk, asap, fyi, re, fw, fwd,
  what, when, where, who, which, sure, yeah, lol, see, let, reply, text, bring, must, about, after, before, because, since, up, out, down, more, other, another,
  didn'?t, don'?t, won'?t, that'?s, what'?s, they'?re, they'd, y'?all, unfortunately`);

const TRADE_WORD =
  compilePhrases(`avail, avails, available, availability, book, booked, booking, confirm, confirmed,
  confirms, confirming, confirmation, casting, background, bg, extras?, stand-?ins?, stunts?, principal, co-?star,
  sag, aftra, sag-aftra, non-?union, non, nu, union, rate, pay, pays, paying, paid, call, calltime, details, info,
  update, updated, revised, reminder, urgent, rush, alert, important, attention, subject, inquiry, request, notice,
  shoots?, shooting, filming, films, works, working, dates?, tbd, tba, fitting, wardrobe, holding, parking, location,
  role, pinned, recall, recalled, offer, memo, featured, moved, pushed, changed, covid, callback, auditions?, self-tape, workshop, ot, nda, status,
  netflix, hbo, hulu, amazon, disney, abc, nbc, cbs, fx, amc, tv, nyc, atl, txt`);

// These occur in titles ("Second Shift", "Open Water"), but a title is never made of them alone.
const COMMON_WORD =
  compilePhrases(`time, times, day, days, week, weekend, morning, afternoon, evening, night, tonight,
  good, great, news, new, change, plans?, heads, up, quick, question, check, checking, hold, pin, set, work, job, gig,
  show, film, movie, series, feature, commercial, project, production, pilot, short, student, music, video, scenes?,
  stand, photo, double, lead, guest, star, player, deal, email, message, stop, first, second, one, two, three, hours?,
  hrs, report, early, late, later, back, crew, everyone, team, folks, guys, man, men, woman, women, male, female,
  people, talent, actors?, final, schedule, note, free, only, overnight, exterior, interior, stage, lot, camera,
  lunch, dinner, breakfast, real, big, long, full, last, minute, open, flat, scale, daily, weekly, major, upcoming, apple, season,
  episode, posted, job, something, anything, everything, happy, welcome, best, cheers, regards, general, regular,
  read, carefully, entire, thanksgiving, christmas, easter, holidays?, memorial, labor, year'?s?, eve, same, place, weather, zoom, voicemail, terms, player`);

const STOP_WORD = buildPattern`^(?:${FUNCTION_WORD}|${TRADE_WORD})$`;
const TRADE_ONLY = buildPattern`^${TRADE_WORD}$`;
const GENERIC_WORD = buildPattern`^(?:${FUNCTION_WORD}|${TRADE_WORD}|${COMMON_WORD}|[^a-z]*)$`;

export function isStopWord(word) {
  return STOP_WORD.test(word);
}

export function isTradeWord(word) {
  return TRADE_ONLY.test(word);
}

/** Returns true if `text` has only words that any booking message could contain. */
export function isGenericPhrase(text) {
  return text.split(/[ ,.!?:/]+|(?<=day|three|two)-/i).every((word) => GENERIC_WORD.test(word));
}
