// Rules for a title that only its position and capital letters mark.
import { buildPattern, compilePhrases, listMatches } from './patterns';
import { isGenericPhrase, isStopWord, isTradeWord } from './titleWords';
import { sumBy } from '../../collections';

const INITIALS = /(?:[a-z]\.){2,5}|(?:dr|st|mrs?|ms)\./;
const SUBTITLE_ACRONYM = /: (?:svu|oc|la|ny|ci)\b/;
const WORD = buildPattern`<\w+>|${INITIALS}|\d+[/:]\d+|[a-zà-ÿ\d][a-zà-ÿ\d'-]*${SUBTITLE_ACRONYM}?|&`;
const INNER_WORD = /^(?:of|the|and|&|in|a|to)$/i;
// Ends the title in "Salt Marsh in Boston", but not in "Ghosts in the Attic" or "Study In Blue".
const LOCATION_PHRASE = /^(?:to|TO|IN|in(?! the (?!Bronx|Valley|Hamptons|City)[A-Z])) /;
const ARTICLE = /^the$/i;
const MAX_WORD_COUNT = 6;
const MAX_UNCASED_WORD_COUNT = 4;
const CONTEXT_LENGTH = 60;

const FORMAT =
  compilePhrases(`series, show, film, movie, picture, feature, pilot, drama, comedy, sitcom,
  thriller, commercial, spot, promo, project, production, short, video`);
const NETWORK = compilePhrases('netflix, hbo, hulu, amazon, disney, apple, abc, nbc, cbs, fx, amc');
const NAMING = compilePhrases(`called, titled, title is, (?:show|project) is, set of,
  <season> of`);
const JOB = compilePhrases(`book, booked, booking, confirmed, confirms, confirming, confirmation,
  avail, available, availability, check, inquiry, request, hold, pinned, pin, pencil(?:l?ed)?,
  refusal, work, working, set, needs?, needed, wanted, want, seeking, casting, call, time, details,
  offer, recall, recalled, back, bg, background, extras?, stand.?ins?, standing in, double, stunts?,
  star, player, role, spot, free, day, submitted, selected, shortlisted, holding, <date>`);
const ROLE = compilePhrases(
  'bg, background, extras?, stand.?ins?, photo double, stunts?, nu, sag, non.?union',
);
const JOB_NOUN = compilePhrases(`call, booking, avail, availability, details, update, recall, shoot,
  overnight, reshoots?, pickups?, schedule`);
const PRODUCTION_VERB =
  compilePhrases(`shoots, shooting, films, filming, works, needs, wants, picked,
  selected, chose, requested, added, would (?:like|love), (?:has |have |just )?(?:booked|pinned) (?:you|u),
  has (?:you|u), is back, is on for, is a go,
  is an? (?:\\w+ )?(?:series|show|film|feature|western|drama|comedy),
  (?:is |are )?(?:now |still )?(?:looking|seeking|casting(?= [a-z])|filming|shooting|checking|asking|running|moving|swapping|adding),
  (?:has |is |got )?(?:been )?(?:moved|pushed|confirmed)`);

const FORMAT_BEFORE = buildPattern`(?:${FORMAT}|${NAMING}|${NETWORK}'s)[,:]? $`;
const JOB_BEFORE = buildPattern`${JOB}(?:(?!<amount>)[^.]){0,40}\b(?:on|for) $`;
const OBJECT_BEFORE = /\b(?:(?:you|u) (?:booked|got)|offer from|work|working|join) $/i;
const FIELD_START = /^(?:subject: )?(?:(?:re|fwd?): )*$|[:|/!-] $/i;
const STATUS_BEFORE = buildPattern`${JOB}(?: ?[:|!-])? $`;
const FORMAT_AFTER = buildPattern`^[ ,(-]{1,3}(?:<season>|${FORMAT}|${NETWORK})`;
const JOB_AFTER = buildPattern`^(?:'s)?[ ,:|/(-]{1,3}(?:${ROLE}|<date>|${JOB_NOUN})`;
const VERB_AFTER = buildPattern`^(?: \([^)]{1,20}\))? ${PRODUCTION_VERB}`;
const FIELD_END = /^(?: [|/(-]|:|$)/;
const SEASON = /\b(?:(?:season|episode|ep) ?#?\d+|s\d+(?: ?e\d+)?)\b/gi;

const OTHER_NAME_CUE = compilePhrases(`hi, hey, hello, dear, i, we, they, will, please,
  thanks, it'?s, this is, i'?m, in, at,
  near, with, by, to, as, as an?, as the, play, playing, portray, (?:role|part) of, ask for, look for,
  (?<!offer )from, tell, contact, morning, (?:enter|entrance|park|parking|located) on,
  (?:stand(?:ing)? in|doubl(?:e|ing)|cover(?:ing)?) for(?= ),
  (?:role|client|name|talent|character|location|where|who|director|type|wardrobe|category|holding):`);
const OTHER_NAME_BEFORE = buildPattern`${OTHER_NAME_CUE},? $|"$`;
const OTHER_NAME_NOUN =
  compilePhrases(`casting(?! call| for), talent, agency, studios?, productions,
  pictures, payroll, (?:from|with) (?!<)\\w+, scenes?, types?, said, says, asked, told, needed, wanted`);
const OTHER_NAME_AFTER = buildPattern`^ ${OTHER_NAME_NOUN}|^, (?:you|your|u)\b|^'s (?:call|rate)`;
const STATE_AFTER = /^, (?!BG|NU|SI)[A-Z]{2}\b/;
const LOCATION_OR_COMPANY = compilePhrases(`casting, studios?, stages?(?: \\d+)?, blvd, ave, zoom,
  instagram, facebook`);

const CUES = [
  { weight: 4, test: ({ before }) => FORMAT_BEFORE.test(before) },
  { weight: 2, test: ({ before }) => JOB_BEFORE.test(before) },
  { weight: 1, test: ({ before }) => /\b(?:on|for|of) $/i.test(before) },
  { weight: 2, test: ({ before, isCased }) => isCased && /\bon $/i.test(before) },
  { weight: 2, test: ({ before, isCased }) => isCased && OBJECT_BEFORE.test(before) },
  { weight: 1, test: ({ before }) => FIELD_START.test(before) },
  { weight: 1, test: ({ before }) => STATUS_BEFORE.test(before) },
  { weight: 3, test: ({ after }) => FORMAT_AFTER.test(after) },
  { weight: 3, test: ({ after }) => VERB_AFTER.test(after) },
  { weight: 2, test: ({ after }) => JOB_AFTER.test(after) },
  { weight: 2, test: isHeadline },
  { weight: 3, test: isOpeningName },
  {
    weight: 1,
    test: ({ text, before, after }) => isUpperCase(text) && !isUpperCase(before + after),
  },
];
const MIN_SCORE = 3;
const HEADLINE_SENTENCE_COUNT = 2;

/** Returns true for the message's first name if it opens a sentence and is not just any word. */
function isOpeningName(candidate) {
  const { text, before, isCased, isFirst, sentenceIndex } = candidate;
  const isName = /^[A-Z].*[A-Z]/.test(text) || isHeadline(candidate);
  return isFirst && isCased && isName && before === '' && sentenceIndex <= HEADLINE_SENTENCE_COUNT;
}

/** Returns true for a name that fills a line or field at the top of the message. */
function isHeadline({ before, after, sentenceIndex, isCased }) {
  const maxIndex = after.startsWith(':') ? 1 : HEADLINE_SENTENCE_COUNT;
  return isCased && sentenceIndex < maxIndex && FIELD_START.test(before) && FIELD_END.test(after);
}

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
    const isPreposition = LOCATION_PHRASE.test(
      sentence.slice(match.index, match.index + CONTEXT_LENGTH),
    );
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

function listCandidates(sentence, isCased, sentenceIndex) {
  const isNameWord = (word) =>
    isCased
      ? isCapitalized(word) && !isTradeWord(word) && !/^(?:for|on|I|I'\w+)$/i.test(word)
      : !isStopWord(word) && !/^\d/.test(word);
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
        sentenceIndex,
      };
    });
}

function isOtherName({ text, before, after }) {
  return (
    OTHER_NAME_BEFORE.test(before) ||
    OTHER_NAME_AFTER.test(after) ||
    STATE_AFTER.test(after) ||
    LOCATION_OR_COMPANY.test(text.split(' ').at(-1))
  );
}

function scoreCandidate(candidate) {
  const { text, before, after, isCased, sentenceIndex } = candidate;
  const score = sumBy(CUES, ({ weight, test }) => (test(candidate) ? weight : 0));
  // Any word has a capital at the start of a later sentence, and "for the gala" is rarely a title.
  const isSentenceStart = sentenceIndex > 0 && before === '' && /^[A-Z][a-z]+$/.test(text);
  const isCommonNoun = !isCased && /^the \w+$/i.test(text) && !JOB_AFTER.test(after);
  const isCapitalizedName = isCased && before !== '' && !FIELD_START.test(before);
  return score - Number(isSentenceStart || isCommonNoun) + Number(isCapitalizedName);
}

/** Returns the name in a scanned message with the most cues of a title, or null. */
export function inferTitle({ text, sentences }) {
  // A phone capitalizes the first word of a sentence by itself, so only later words count.
  const hasCasedNames = /[a-z,:>] [A-Z][a-z]|[a-z] [A-Z]{4}/.test(text);
  const isPunctuated = /^[A-Z][^.!?]*[.!?] [A-Z].*[.!?]$/.test(text);
  const candidates = sentences
    .filter(Boolean)
    .flatMap((sentence, index) => {
      const hasCasedStart = /^[A-Z]\S*(?: [A-Z|(-]|:|$)|^[A-Z]{4}/.test(sentence);
      const isAllCaps =
        isUpperCase(sentence) && sentence.split(' ').length > MAX_UNCASED_WORD_COUNT;
      const isCased = !isAllCaps && (hasCasedNames || isPunctuated || hasCasedStart);
      return listCandidates(sentence.replace(SEASON, '<season>'), isCased, index);
    })
    .filter((candidate) => !isGenericPhrase(candidate.text) && !isOtherName(candidate))
    .map((candidate, index) => ({
      title: candidate.text,
      score: scoreCandidate({ ...candidate, isFirst: index === 0 }),
    }))
    .filter(({ score }) => score >= MIN_SCORE);
  return candidates.sort((first, second) => second.score - first.score)[0]?.title ?? null;
}
