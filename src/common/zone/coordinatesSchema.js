import { z } from 'zod';

import { formatCoordinates, parseCoordinates } from '../../domain/zone/coordinates';
import { i18n } from '../../i18n';

/**
 * Creates the schema of a `CoordinatesField`. Its output is `{ lat, lng }`.
 * @param {{ requiredMessage?: string }} [options] Without `requiredMessage` an empty field gives
 *   null for both.
 */
export function createCoordinatesSchema({ requiredMessage } = {}) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '' && !requiredMessage) {
        return { lat: null, lng: null };
      }
      const { coordinates, error } = parseCoordinates(text);
      if (error) {
        const message = text === '' ? requiredMessage : i18n.t(`zone.coordinates.errors.${error}`);
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
      }
      return coordinates;
    });
}

/** Returns the text of a `CoordinatesField` for a shoot or zone, empty without coordinates. */
export function formatCoordinatesInput({ lat, lng }) {
  return lat === null || lng === null ? '' : formatCoordinates({ lat, lng });
}
