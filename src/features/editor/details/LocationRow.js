import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldsRow } from './FieldsRow';
import { StateField } from '../../../common/states/StateField';
import { DisclosureRow } from '../../../common/times/DisclosureRow';
import { CoordinatesField } from '../../../common/zone/CoordinatesField';
import { Caption } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { TextField } from '../../../components/form/TextField';
import { getStateName } from '../../../domain/usStates';
import { TimeZoneSelect } from '../days/TimeZoneFields';

const FIELD_NAMES = ['locationLabel', 'coordinates'];

/** "Fayetteville, GA". The state is added unless the address names it. */
function summarizeLocation(address, workState) {
  if (workState === null || address.split(/\W/).includes(workState)) {
    return address;
  }
  return address === '' ? getStateName(workState) : `${address}, ${workState}`;
}

export function LocationRow({ form, autofill, shoot }) {
  const { t } = useTranslation();
  const [locationLabel, coordinates] = useWatch({ control: form.control, name: FIELD_NAMES });
  return (
    <FieldsRow
      form={form}
      fieldNames={FIELD_NAMES}
      icon="location-outline"
      title={t('editor.location.title')}
      headline={summarizeLocation(locationLabel.trim() || coordinates.trim(), shoot.workState)}
    >
      <LocationFields form={form} autofill={autofill} shoot={shoot} />
    </FieldsRow>
  );
}

function LocationFields({ form, autofill, shoot }) {
  const { t } = useTranslation();
  const { control } = form;
  const coordinates = useWatch({ control, name: 'coordinates' });
  const [removedCoordinates, setRemovedCoordinates] = useState('');

  function handleAddressChange() {
    const previousCoordinates = form.getValues('coordinates');
    autofill.recordEntry('locationLabel');
    if (previousCoordinates !== form.getValues('coordinates')) {
      setRemovedCoordinates(previousCoordinates);
    }
  }

  function handleCoordinatesChange() {
    setRemovedCoordinates('');
    autofill.recordEntry('coordinates');
  }

  function restorePin() {
    form.setValue('coordinates', removedCoordinates, { shouldDirty: true });
    handleCoordinatesChange();
  }

  return (
    <>
      <TextField
        control={control}
        name="locationLabel"
        label={t('editor.location.address')}
        placeholder={t('editor.location.addressPlaceholder')}
        autoCapitalize="words"
        onChangeText={handleAddressChange}
      />
      {removedCoordinates !== '' && coordinates === '' && (
        <Banner
          message={t('editor.location.pinRemoved')}
          actions={[{ label: t('editor.location.keepPin'), onPress: restorePin }]}
        />
      )}
      <PinField control={control} onChange={handleCoordinatesChange} />
      <StateField
        control={control}
        name="workState"
        label={t('editor.location.state')}
        onChange={() => autofill.recordEntry('workState')}
      />
      <TimeZoneSelect form={form} autofill={autofill} shoot={shoot} />
    </>
  );
}

/** The coordinates, behind a row that stays expanded while they are invalid. */
function PinField({ control, onChange }) {
  const { t } = useTranslation();
  const coordinates = useWatch({ control, name: 'coordinates' });
  const { errors } = useFormState({ control, name: 'coordinates' });
  const [isOpen, setIsOpen] = useState(Boolean(errors.coordinates));
  const isExpanded = isOpen || Boolean(errors.coordinates);
  return (
    <>
      <DisclosureRow
        icon="navigate-outline"
        label={t('editor.location.pin')}
        isExpanded={isExpanded}
        onPress={() => setIsOpen(!isOpen)}
      >
        {!isExpanded && coordinates !== '' && <Caption>{t('editor.location.hasPin')}</Caption>}
      </DisclosureRow>
      {isExpanded && <CoordinatesField control={control} name="coordinates" onChange={onChange} />}
    </>
  );
}
