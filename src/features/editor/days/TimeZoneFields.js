import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TIME_FIELD_NAMES } from '../../../common/times/ShootTimeFields';
import { formatTimeZone, useTimeZoneLabel } from '../../../common/times/useTimeZoneLabel';
import { Select } from '../../../components/form/Select';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../context/ServicesContext';
import { isKnownTimeZone } from '../../../domain/dates';
import { findPinTimeZone } from '../../../domain/shoots/shootLocation';

// US time zones, then those of other production centers. The options also include the pin's zone.
const COMMON_TIME_ZONES = [
  'America/Los_Angeles',
  'America/Denver',
  'America/Phoenix',
  'America/Chicago',
  'America/New_York',
  'America/Anchorage',
  'Pacific/Honolulu',
  'America/Puerto_Rico',
  'America/Vancouver',
  'America/Toronto',
  'America/Mexico_City',
  'Europe/London',
  'Europe/Berlin',
  'Africa/Johannesburg',
  'Australia/Sydney',
  'Pacific/Auckland',
];

/** Returns the `options`, `value` and `onChange` of the choice of time zone. */
function useTimeZoneChoice({ form, autofill, shoot }) {
  const { getTimeZone } = useServices();
  const relevantZones = [shoot.timeZone, findPinTimeZone(shoot), getTimeZone()].filter(
    (timeZone) => timeZone !== null && isKnownTimeZone(timeZone),
  );
  const timeZones = [...new Set([...relevantZones, ...COMMON_TIME_ZONES])];

  function enterTimeZone(timeZone) {
    autofill.enterValue('timeZone', timeZone);
    form.trigger(TIME_FIELD_NAMES);
  }

  return {
    options: timeZones.map((value) => ({ value, label: formatTimeZone(value) })),
    value: shoot.timeZone,
    onChange: enterTimeZone,
  };
}

export function TimeZoneSelect(sectionProps) {
  const { t } = useTranslation();
  const choice = useTimeZoneChoice(sectionProps);
  return <Select label={t('editor.timeZone.label')} {...choice} />;
}

function TimeZoneSheet({ onClose, ...sectionProps }) {
  const { t } = useTranslation();
  const choice = useTimeZoneChoice(sectionProps);
  return <OptionSheet title={t('editor.timeZone.label')} {...choice} onClose={onClose} />;
}

/** Shows the shoot's time zone beside its times when it is unknown or not the device's. */
export function TimeZoneNotice({ form, autofill, shoot }) {
  const { t } = useTranslation();
  const name = useTimeZoneLabel(shoot);
  const [isOpen, setIsOpen] = useState(false);
  const isKnown = isKnownTimeZone(shoot.timeZone);

  if (isKnown && name === null) {
    return null;
  }
  return (
    <>
      <TextButton
        icon="globe-outline"
        label={isKnown ? t('editor.timeZone.notice', { name }) : t('editor.timeZone.unknown')}
        onPress={() => setIsOpen(true)}
        style={styles.notice}
      />
      {isOpen && (
        <TimeZoneSheet
          form={form}
          autofill={autofill}
          shoot={shoot}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'flex-start' },
});
