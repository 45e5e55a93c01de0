import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatTimeZone, useTimeZoneLabel } from './useTimeZoneLabel';
import { Banner } from '../../components/Banner';
import { useServices } from '../../context/ServicesContext';
import { isKnownTimeZone } from '../../domain/dates';

/**
 * Offers to replace an unknown time zone with the device's zone.
 * @param {{ showsOtherZone: boolean }} props Also renders for a known zone that differs from it.
 */
export function TimeZoneBanner({ form, showsOtherZone, onChange }) {
  const { t } = useTranslation();
  const { getTimeZone } = useServices();
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  const zone = useTimeZoneLabel({ timeZone });
  const isKnown = isKnownTimeZone(timeZone);
  if (zone === null || (isKnown && !showsOtherZone)) {
    return null;
  }

  function selectDeviceZone() {
    form.setValue('timeZone', getTimeZone(), { shouldDirty: true });
    onChange();
  }

  const label = t('times.zone.useDevice', { zone: formatTimeZone(getTimeZone()) });
  return (
    <Banner
      tone={isKnown ? 'info' : 'error'}
      icon="globe-outline"
      message={isKnown ? t('times.zone.notice', { zone }) : t('times.errors.unknown_time_zone')}
      actions={[{ label, onPress: selectDeviceZone }]}
    />
  );
}
