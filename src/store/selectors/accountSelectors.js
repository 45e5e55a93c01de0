import { parseFileId } from '../../api/createFileApi';

export function selectProfile(state) {
  return state.profiles[state.userId];
}

export function selectRates(state) {
  return state.rates;
}

/** Returns 'system', 'light' or 'dark'. Works while signed out and before the first sync. */
export function selectTheme(state) {
  return selectProfile(state)?.theme ?? 'system';
}

/** Returns the file id of the profile photo, or null. */
export function selectProfilePhotoId(state) {
  const photoUrl = selectProfile(state)?.photoUrl;
  return photoUrl ? parseFileId(photoUrl) : null;
}

export function selectCustomZones(state) {
  return selectProfile(state).customStudioZones;
}
