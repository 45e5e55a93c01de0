// An option is a template for an adjustment. If its `amountCents` is null, the actor enters the amount.
import { isRepeatableAdjustment } from '../../domain/pay/allowances';
import { getContractTerms, isNonUnionContract, isPerformer } from '../../domain/pay/contracts';
import { normalizeText } from '../../domain/text';
import { i18n } from '../../i18n';

const STUNT_PRESET_ID = 'stunt';
// The presets that are offered to non-union background, without an amount.
const NON_UNION_PRESET_IDS = ['wet', 'smoke', 'first_wardrobe_change', 'car'];
const MAX_RECENT_OPTION_COUNT = 6;
const ID_SEPARATOR = ':';

export const BLANK_ADJUSTMENT = { label: '', amountCents: null, isBaseRateAdjustment: false };

/** Reuses the option's id, so that additions on two devices merge. A repeatable option adds `uniqueId`. */
export function buildOptionAdjustment(option, uniqueId) {
  return isRepeatableAdjustment(option)
    ? { ...option, id: option.id + ID_SEPARATOR + uniqueId }
    : option;
}

function getOptionId(adjustment) {
  return adjustment.id.split(ID_SEPARATOR)[0];
}

export function isFromOption(adjustment, option) {
  return (
    getOptionId(adjustment) === option.id ||
    normalizeText(adjustment.label) === normalizeText(option.label)
  );
}

/** The stunt preset applies to stunt performers, and every other preset to background roles. */
function isPresetApplicable({ id }, { roleType, contractType }) {
  if (isPerformer(roleType) || id === STUNT_PRESET_ID) {
    return roleType === 'stunt' && id === STUNT_PRESET_ID;
  }
  return !isNonUnionContract(contractType) || NON_UNION_PRESET_IDS.includes(id);
}

/** Returns the options for those of the server's `presets` that apply to the role and contract. */
export function listPresetOptions(shoot, presets) {
  return presets
    .filter((preset) => isPresetApplicable(preset, shoot))
    .map((preset) => ({
      ...preset,
      // The server may list a preset that this version of the app has no name for.
      label: i18n.t([`pay.presets.${preset.id}`, 'pay.captions.adjustment']),
      amountCents: getContractTerms(shoot.contractType).hasBumpAmounts ? preset.amountCents : null,
    }));
}

/**
 * Returns the most recently used custom adjustments in `days`. For non-union background it includes
 * presets from other non-union background days, because the actor entered their amounts.
 */
function listRecentOptions(shoot, presets, days) {
  const presetIds = presets.map(({ id }) => id);
  const isNonUnionBackground = ({ contractType, roleType }) =>
    isNonUnionContract(contractType) && !isPerformer(roleType);
  const latestFirst = days
    .flatMap((day) =>
      day.shoot.adjustments.filter(
        (adjustment) =>
          !presetIds.includes(getOptionId(adjustment)) ||
          (isNonUnionBackground(shoot) && isNonUnionBackground(day.shoot)),
      ),
    )
    .reverse();

  const options = [];
  for (const adjustment of latestFirst) {
    const hasCapacity = options.length < MAX_RECENT_OPTION_COUNT;
    if (hasCapacity && !options.some((option) => isFromOption(adjustment, option))) {
      options.push({ ...adjustment, id: getOptionId(adjustment) });
    }
  }
  return options;
}

/** Returns the recent adjustments from `days`, which are in date order, then the other presets. */
export function listAdjustmentOptions(shoot, presets, days) {
  const recentOptions = listRecentOptions(shoot, presets, days);
  const presetOptions = listPresetOptions(shoot, presets).filter(
    (preset) => !recentOptions.some((recentOption) => isFromOption(recentOption, preset)),
  );
  return [...recentOptions, ...presetOptions];
}
