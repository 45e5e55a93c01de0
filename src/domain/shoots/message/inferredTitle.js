// Rules for a title that only its position and capital letters mark.
import { buildPattern, compilePhrases, listMatches } from './patterns';
import { isGenericPhrase, isStopWord, isTradeWord } from './titleWords';

const WORD = /<\w+>|[a-zà-ÿ\d][a-zà-ÿ\d'-]*(?:(?<=\b(?:dr|st))\.)?|&/i;
const INNER_WORD = /^(?:of|the|and|&|in|a|to)$/i;
const ARTICLE = /^the$/i;
const MAX_WORD_COUNT = 6;
const MAX_UNCASED_WORD_COUNT = 4;
const CONTEXT_LENGTH = 60;

const FORMAT =
  compilePhrases(`series, show, film, movie, feature, pilot, drama, comedy, sitcom, thriller, commercial,
  project, production, short, video, called, titled, (?:season|episode|ep) \\d+ of, set of`);
const JOB =
  compilePhrases(`book, booked, booking, confirmed, confirms, confirming, confirmation, avail, available,
  availability, check, inquiry, request, hold, pinned, pin, pencil(?:l?ed)?, work, working, set, need, needs, needed, wanted, want,
  seeking, casting, call, time, details, offer, recall, recalled, back, bg, background, extras?, stand.?ins?, stand in,
  double, stunts?, star, player, role, spot, free, day, <date>`);
const ROLE = compilePhrases(
  `bg, background, extras?, stand.?ins?, photo double, stunts?, nu, sag, non.?union`,
);

const FORMAT_BEFORE = buildPattern`${FORMAT}[,:]? $`;
const JOB_BEFORE = buildPattern`${JOB}[^.]{0,40}\b(?:on|for) $|\b(?:(?:you|u) booked|offer from) $`;
const HEADER_BEFORE = buildPattern`^(?:subject: )?(?:(?:re|fwd?): )*$|[:|/!-] $`;
const STATUS_BEFORE = buildPattern`${JOB}(?: ?[:|!-])? $`;
const SEASON_AFTER = /^[ ,(-]{1,3}(?:s\d|season \d|ep \d|episode \d|pilot\b)/i;
const JOB_AFTER = buildPattern`^(?:'s)?[ ,:|/(-]{1,3}(?:${ROLE}|<date>|${compilePhrases(`call, booking, avail,
  availability, details, update, recall, shoots?, shooting, films, filming, works, overnight, needs, wants,
  would like, (?:is|are) (?:looking|seeking|casting|filming|shooting|back|checking), (?:has |is |got )?(?:moved|pushed)`)})`;
const NON_TITLE_BEFORE = buildPattern`${compilePhrases(`hi, hey, hello, dear, thanks, it'?s, this is, i'?m, in, at, near,
  with, by, to, as, as an?, as the, play, playing, portray, (?:role|part) of, ask for, look for, (?<!offer )from, tell,
  contact, morning, (?:role|client|name|talent|character|location|where|who|director|type|wardrobe|category|holding|parking):`)},? $`;
const NON_TITLE_AFTER = buildPattern`^ ${compilePhrases(`casting(?! call| for), talent, agency, studios?, productions,
  pictures, payroll, here, from, scenes?, types?, with`)}|^, (?:[A-Z]{2}\b(?<!bg|nu|si)|you|your|u)\b`;

const CUES = [
  { weight: 3, test: ({ before }) => FORMAT_BEFORE.test(before) },
  { weight: 3, test: ({ before }) => JOB_BEFORE.test(before) },
  { weight: 3, test: ({ after }) => SEASON_AFTER.test(after) },
  { weight: 2, test: ({ after }) => JOB_AFTER.test(after) },
  { weight: 1, test: ({ before }) => /\b(?:on|for) $/i.test(before) },
  { weight: 1, test: ({ before }) => HEADER_BEFORE.test(before) },
  { weight: 1, test: ({ before }) => STATUS_BEFORE.test(before) },
  {
    weight: 1,
    test: ({ before, after, isFirstLine }) =>
      isFirstLine && HEADER_BEFORE.test(before) && /^(?: [|/-]|$)/.test(after),
  },
  {
    weight: 1,
    test: ({ text, before, after }) => isUpperCase(text) && !isUpperCase(before + after),
  },
];
const MIN_SCORE = 2;
const MIN_UNCASED_SCORE = 3;

function isUpperCase(text) {
  return !/[a-z]/.test(text.replace(/<\w+>/g, ''));
}

function isCapitalized(word) {
  return /^[A-ZÀ-Þ]|^\d+(?:st|nd|rd|th)?$/.test(word);
}

/** Groups the words of a sentence into runs that `isNameWord` accepts, apart from inner words. */
function listWordRuns(sentence, isNameWord) {
  const runs = [[]];
  let endIndex = 0;
  for (const match of listMatches(sentence, WORD)) {
    const isAccepted =
      !match[0].startsWith('<') && (isNameWord(match[0]) || INNER_WORD.test(match[0]));
    const isAdjacent = sentence.slice(endIndex, match.index) === ' ';
    // "Boston" in "Salt Marsh in Boston" is a place, unlike "Blue" in "Study In Blue".
    const isPreposition =
      /^(?:in|to)$/.test(match[0]) || (/^(?:IN|TO)$/.test(match[0]) && isUpperCase(sentence));
    if (!isAccepted || !isAdjacent || isPreposition) {
      runs.push([]);
    }
    if (isAccepted && !isPreposition) {
      runs.at(-1).push(match);
    }
    endIndex = match.index + match[0].length;
  }
  return runs;
}

/** Removes the words that cannot start or end a title. */
function trimRun(words, isCased) {
  const canStart = ([word], index) =>
    ARTICLE.test(word)
      ? (!isCased || isCapitalized(word)) && !isStopWord(words[index + 1]?.[0] ?? 'a')
      : !INNER_WORD.test(word) && !(isStopWord(word) && (!isCased || words[index].index === 0));
  const startIndex = words.findIndex(canStart);
  const endIndex = words.findLastIndex(([word]) => !INNER_WORD.test(word) && !isStopWord(word));
  return startIndex < 0 ? [] : words.slice(startIndex, endIndex + 1);
}

function listCandidates(sentence, isCased, isFirstLine) {
  const isNameWord = (word) =>
    isCased
      ? isCapitalized(word) && !isTradeWord(word) && !/^(?:for|on|I|I'\w+)$/i.test(word)
      : !isStopWord(word);
  const maxWordCount = isCased ? MAX_WORD_COUNT : MAX_UNCASED_WORD_COUNT;
  return listWordRuns(sentence, isNameWord)
    .map((words) => trimRun(words, isCased))
    .filter((words) => words.length > 0 && words.length <= maxWordCount)
    .map((words) => {
      const startIndex = words[0].index;
      const endIndex = words.at(-1).index + words.at(-1)[0].length;
      return {
        text: sentence.slice(startIndex, endIndex),
        before: sentence.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex),
        after: sentence.slice(endIndex, endIndex + CONTEXT_LENGTH),
        isCased,
        isFirstLine,
      };
    });
}

function scoreCandidate(candidate) {
  const { text, before, after, isCased } = candidate;
  if (isGenericPhrase(text) || NON_TITLE_BEFORE.test(before) || NON_TITLE_AFTER.test(after)) {
    return 0;
  }
  const score = CUES.reduce((sum, { weight, test }) => sum + (test(candidate) ? weight : 0), 0);
  return score >= (isCased ? MIN_SCORE : MIN_UNCASED_SCORE) ? score : 0;
}

/** Returns the name in a scanned message with the most cues of a title, or null. */
export function inferTitle({ text, sentences }) {
  // A phone capitalizes the first word of a sentence by itself, so only later words count.
  const hasCasedNames = /[a-z,:>] [A-Z][a-z]/.test(text) || /[a-z] [A-Z]{4}/.test(text);
  const scored = sentences
    .flatMap((sentence, index) => {
      const isCased =
        !isUpperCase(sentence) && (hasCasedNames || /^[A-Z]\S* [A-Z]|^[A-Z]{4}/.test(sentence));
      return listCandidates(sentence, isCased, index === 0);
    })
    .map((candidate) => ({ text: candidate.text, score: scoreCandidate(candidate) }));
  const best = scored.reduce((first, second) => (second.score > first.score ? second : first), {
    text: null,
    score: 0,
  });
  return best.text;
}
