import { i18n } from '../../../i18n';

export const MAX_ADJUSTMENT_COUNT = 30;

const REPEATABLE_PRESET_ID = 'further_wardrobe_change';
const ID_SEPARATOR = ':';

export function isRepeatablePreset(preset) {
  return preset.id === REPEATABLE_PRESET_ID;
}

export function getPresetLabel(preset) {
  // The server may list a preset that this version of the app has no name for.
  return i18n.t([`pay.presets.${preset.id}`, 'pay.captions.adjustment']);
}

/** The adjustment's id starts with its preset's. `amountCents` is null when the actor must type it. */
export function buildPresetAdjustment(preset, uniqueId) {
  return { ...preset, id: preset.id + ID_SEPARATOR + uniqueId, label: getPresetLabel(preset) };
}

export function isFromPreset(adjustment, preset) {
  return adjustment.id.split(ID_SEPARATOR)[0] === preset.id;
}
