// An option is an adjustment that one tap adds. A null `amountCents` must be typed first.
import { isNonUnionContract, isPerformer } from '../../../domain/pay/contracts';
import { normalizeText } from '../../../domain/text';
import { i18n } from '../../../i18n';

const STUNT_PRESET_ID = 'stunt';
const REPEATABLE_PRESET_ID = 'further_wardrobe_change';
// Non-union background also gets these bumps, at amounts that no contract sets.
const NON_UNION_PRESET_IDS = ['wet', 'smoke', 'first_wardrobe_change', 'car'];
const MAX_OWN_OPTION_COUNT = 6;
const ID_SEPARATOR = ':';

export const BLANK_ADJUSTMENT = { label: '', amountCents: null, isBaseRateAdjustment: false };

export function isRepeatableOption(option) {
  return option.id === REPEATABLE_PRESET_ID;
}

/** The adjustment has its option's id, so adding it on two devices adds it once. */
export function buildOptionAdjustment(option, uniqueId) {
  return isRepeatableOption(option)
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

/** Every preset but the stunt adjustment is background's. */
function fitsShoot({ id }, { roleType, contractType }) {
  if (isPerformer(roleType) || id === STUNT_PRESET_ID) {
    return roleType === 'stunt' && id === STUNT_PRESET_ID;
  }
  return !isNonUnionContract(contractType) || NON_UNION_PRESET_IDS.includes(id);
}

/** Returns the options for those of the server's `presets` that fit the role and contract. */
export function listPresetOptions(shoot, presets) {
  return presets
    .filter((preset) => fitsShoot(preset, shoot))
    .map((preset) => ({
      ...preset,
      // The server may list a preset that this version of the app has no name for.
      label: i18n.t([`pay.presets.${preset.id}`, 'pay.captions.adjustment']),
      amountCents: isNonUnionContract(shoot.contractType) ? null : preset.amountCents,
    }));
}

/** Returns the latest version of each bump that the actor named, or priced on a non-union day. */
function listOwnOptions(shoot, presets, days) {
  const presetIds = presets.map(({ id }) => id);
  const hasOwnAmounts = ({ contractType, roleType }) =>
    isNonUnionContract(contractType) && !isPerformer(roleType);
  const latestFirst = days
    .flatMap((day) =>
      day.shoot.adjustments.filter(
        (adjustment) =>
          !presetIds.includes(getOptionId(adjustment)) ||
          (hasOwnAmounts(shoot) && hasOwnAmounts(day.shoot)),
      ),
    )
    .reverse();

  const options = [];
  for (const adjustment of latestFirst) {
    const hasCapacity = options.length < MAX_OWN_OPTION_COUNT;
    if (hasCapacity && !options.some((option) => isFromOption(adjustment, option))) {
      options.push({ ...adjustment, id: getOptionId(adjustment) });
    }
  }
  return options;
}

/** Returns the actor's own bumps from `days`, which are in date order, then the other presets. */
export function listAdjustmentOptions(shoot, presets, days) {
  const ownOptions = listOwnOptions(shoot, presets, days);
  const presetOptions = listPresetOptions(shoot, presets).filter(
    (preset) => !ownOptions.some((ownOption) => isFromOption(ownOption, preset)),
  );
  return [...ownOptions, ...presetOptions];
}
