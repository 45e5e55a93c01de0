import { createIdSequence, pairItems } from './matching';
import { isUnpaidCancellation } from '../../pay/cancellation';
import { getDayPay } from '../../pay/dayPay';
import { getDayRateCents } from '../../pay/dayRate';
import { hasPeriodRate } from '../../pay/periodUnits';
import { DEFAULT_NET_DAYS } from '../../payments/invoices';
import { isRateAllowed } from '../../shoots/payTerms';
import { hasSimilarTitle } from '../../shoots/similarTitles';
import { normalizeText } from '../../text';
import { markPlannedTimes } from '../../times/plannedTimes';
import { buildImportedShoot } from '../rows/jobHours';

const ID_SEQUENCE_NAME = 'importedDay';
const hasSameStatus = (row, stored) => row.isPaid === stored.isPaid;
const isConfirmed = (_row, stored) => !stored.shoot.isTentative;
const getGrossKey = ({ key, grossCents }) => `${key}/${grossCents}`;
// One production can have a shoot, a fitting and a hold on one date. A hold is matched last.
const DAY_RULES = [
  { getKey: getGrossKey, isMatch: (...pair) => isConfirmed(...pair) && hasSameStatus(...pair) },
  { getKey: getGrossKey, isMatch: isConfirmed },
  { getKey: ({ key, rateCents }) => `${key}/${rateCents}`, isMatch: isConfirmed },
  { getKey: ({ key }) => key, isMatch: (row, stored) => row.isPaid && stored.isPaid },
  { getKey: ({ key }) => key, isMatch: isConfirmed },
  { getKey: ({ key }) => key },
];

/** True if `title` is a part of `fullTitle` or its initials. */
function isShortForm(title, fullTitle) {
  const [text, fullText] = [title, fullTitle].map(normalizeText);
  return fullText.includes(text) || fullText.replace(/^the |\B\w|\W/g, '') === text;
}

/** Pairs a row with a stored day of its date and gross under a similar title, if the actor agrees. */
function buildSimilarTitleRule({ getAnswer }) {
  return {
    getKey: ({ date, grossCents }) => `${date}/${grossCents}`,
    isMatch({ title, date, grossCents }, { day }) {
      // A shoot whose production has not synced yet has no Day.
      if (!day) {
        return false;
      }
      const { id, title: storedTitle } = day.production;
      const key = `${normalizeText(title)}/${id}`;
      const isSimilar =
        hasSimilarTitle({ title }, { title: storedTitle }) ||
        isShortForm(title, storedTitle) ||
        isShortForm(storedTitle, title);
      return (
        isSimilar && getAnswer('isSameDay', true, { title, storedTitle, date, grossCents, key })
      );
    },
  };
}

/**
 * Returns true if `shoot` has a valid daily or hourly rate and its times add no pay. Other shoots
 * are imported at a flat rate: a row has no meals, so its overtime and penalties would be wrong.
 */
function paysOnlyGuarantee(shoot) {
  return (
    !hasPeriodRate(shoot) &&
    isRateAllowed(shoot, shoot) &&
    getDayPay({ shoot }).grossCents <= getDayRateCents(shoot)
  );
}

function buildShoot({ id, productionId, date, fields }, options) {
  const { today, now } = options.clock;
  const draft = buildImportedShoot({ ...fields, id, productionId, date }, options);
  const shoot = date < today ? draft : markPlannedTimes(draft, null, now);
  if (shoot.rateUnit === 'flat' || paysOnlyGuarantee(shoot)) {
    return shoot;
  }
  return { ...shoot, rateCents: getDayRateCents(shoot), rateUnit: 'flat', guaranteedHours: null };
}

const getSequenceKey = ({ title, date }) => `${normalizeText(title)}/${date}`;
const getDayKey = ({ productionId, date }) => `${productionId}/${date}`;

/**
 * Resolves each DayDraft to the account's shoot for it, or to a new one.
 * @returns {Promise<{ draft: object, shoot: object, isNew: boolean, day?: object }[]>} `day` is
 *   the stored Day.
 */
export async function planDays(dayDrafts, { productionIndex, paidShootIds }, options) {
  const { account, mapInChunks } = options;
  const { shoots } = account;
  const deriveRowId = createIdSequence(ID_SEQUENCE_NAME);
  const drafts = await mapInChunks(dayDrafts, (draft) => {
    const productionId = productionIndex.resolveId(draft.title, {
      payrollCompany: draft.payerName,
      invoiceNetDays: draft.isInvoiced ? DEFAULT_NET_DAYS : null,
    });
    return {
      ...draft,
      productionId,
      key: getDayKey({ productionId, date: draft.date }),
      rateCents: draft.fields.rateCents,
      grossCents: getDayRateCents(draft.fields),
      isPaid: draft.payments.length > 0,
      rowId: deriveRowId(getSequenceKey(draft)),
    };
  });

  // Matches a previously imported shoot by its id, even if its date or title was edited since.
  const keysByRowId = new Map(drafts.map(({ rowId, key }) => [rowId, key]));
  const dates = new Set(drafts.map(({ date }) => date));
  const isCandidate = (shoot) =>
    keysByRowId.has(shoot.id) ||
    (dates.has(shoot.date) && (paidShootIds.has(shoot.id) || !isUnpaidCancellation(shoot)));
  const isFitting = (shoot) => Number(shoot.workType === 'fitting');
  const candidates = await mapInChunks(
    Object.values(shoots)
      .filter(isCandidate)
      .sort((first, second) => isFitting(first) - isFitting(second)),
    (shoot) => {
      const day = account.daysById.get(shoot.id);
      return {
        shoot,
        day,
        date: shoot.date,
        key: keysByRowId.get(shoot.id) ?? getDayKey(shoot),
        rateCents: shoot.rateCents,
        grossCents: getDayPay(day ?? { shoot }).grossCents,
        isPaid: paidShootIds.has(shoot.id),
      };
    },
  );
  const pairs = pairItems(drafts, candidates, [...DAY_RULES, buildSimilarTitleRule(options)]);

  const deriveUnusedId = createIdSequence(ID_SEQUENCE_NAME, (id) => id in shoots);
  return mapInChunks(drafts, (draft) => {
    if (pairs.has(draft)) {
      const { shoot, day } = pairs.get(draft);
      return { draft, shoot, day, isNew: false };
    }
    const id = deriveUnusedId(getSequenceKey(draft));
    return { draft, shoot: buildShoot({ ...draft, id }, options), isNew: true };
  });
}
