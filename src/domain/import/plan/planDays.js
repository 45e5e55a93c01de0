import { createIdSequence, pairItems } from './matching';
import { isUnpaidCancellation } from '../../pay/cancellation';
import { getDayPay } from '../../pay/dayPay';
import { getDayRateCents } from '../../pay/dayRate';
import { buildPayRules } from '../../pay/payRules';
import { RECORD_DEFAULTS } from '../../recordDefaults';
import { isRateAllowed } from '../../shoots/payTerms';
import { getProfileContractType, getStateContractType } from '../../shoots/shootDefaults';
import { normalizeText } from '../../text';
import { markPlannedTimes } from '../../times/plannedTimes';

const ID_SEQUENCE_NAME = 'importedDay';
const DAY_RULES = [
  { getKey: ({ key, rateCents }) => `${key}/${rateCents}` },
  { getKey: ({ key }) => key },
];

function getContractType({ guaranteedHours, workState }, account) {
  const state = workState ?? account.profile.workState;
  const quotedContractType =
    guaranteedHours && getStateContractType(account.rates, 'non_union', state);
  return quotedContractType || getProfileContractType(account, state);
}

/**
 * Returns true if `shoot` has a valid daily or hourly rate and its times add no pay. Other shoots
 * are imported at a flat rate: a row has no meals, so its overtime and penalties would be wrong.
 */
function paysOnlyGuarantee(shoot) {
  return (
    shoot.rateUnit !== 'weekly' &&
    isRateAllowed(shoot, shoot) &&
    getDayPay({ shoot }).grossCents <= getDayRateCents(shoot)
  );
}

function buildShoot({ id, productionId, date, fields }, { account, clock, roleType }) {
  const draft = {
    ...RECORD_DEFAULTS.shoots,
    ...fields,
    id,
    productionId,
    date,
    timeZone: account.timeZone,
    roleType: fields.roleType ?? roleType,
    contractType: getContractType(fields, account),
  };
  const shoot = {
    ...(date < clock.today ? draft : markPlannedTimes(draft, null, clock.now)),
    payRules: buildPayRules(account.rates, draft),
  };
  if (shoot.rateUnit === 'flat' || paysOnlyGuarantee(shoot)) {
    return shoot;
  }
  return { ...shoot, rateCents: getDayRateCents(shoot), rateUnit: 'flat', guaranteedHours: null };
}

const getSequenceKey = ({ title, date }) => `${normalizeText(title)}/${date}`;
const getDayKey = ({ productionId, date }) => `${productionId}/${date}`;

/**
 * Resolves each DayDraft to the account's shoot for it, or to a new one.
 * @returns {Promise<{ draft: object, shoot: object, isNew: boolean }[]>}
 */
export async function planDays(dayDrafts, { productionIndex, paidShootIds }, options) {
  const { account, mapInChunks } = options;
  const { shoots } = account;
  const deriveRowId = createIdSequence(ID_SEQUENCE_NAME);
  const drafts = await mapInChunks(dayDrafts, (draft) => {
    const productionId = productionIndex.resolveId(draft.title, {
      payrollCompany: draft.payerName,
    });
    const key = getDayKey({ productionId, date: draft.date });
    const { rateCents } = draft.fields;
    return { ...draft, productionId, key, rateCents, rowId: deriveRowId(getSequenceKey(draft)) };
  });

  // Matches a previously imported shoot by its id, even if its date or title was edited since.
  const keysByRowId = new Map(drafts.map(({ rowId, key }) => [rowId, key]));
  const candidates = Object.values(shoots)
    .filter(
      (shoot) =>
        keysByRowId.has(shoot.id) || paidShootIds.has(shoot.id) || !isUnpaidCancellation(shoot),
    )
    .map((shoot) => ({
      shoot,
      key: keysByRowId.get(shoot.id) ?? getDayKey(shoot),
      rateCents: shoot.rateCents,
    }));
  const pairs = pairItems(drafts, candidates, DAY_RULES);

  const deriveUnusedId = createIdSequence(ID_SEQUENCE_NAME, (id) => id in shoots);
  return mapInChunks(drafts, (draft) => {
    if (pairs.has(draft)) {
      return { draft, shoot: pairs.get(draft).shoot, isNew: false };
    }
    const id = deriveUnusedId(getSequenceKey(draft));
    return { draft, shoot: buildShoot({ ...draft, id }, options), isNew: true };
  });
}
