import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { formatClockTime, formatLongDate } from '../../domain/dateFormat';
import { Icon } from '../Icon';
import { Field } from './Field';
import { InputButton } from './InputButton';
import { InputFrame } from './InputFrame';
import { PickerButton } from './PickerButton';
import { useBreakpoints } from '../layout/useBreakpoints';

// Two times share a row. Below this scaled width, a clearable one has no room for its icon.
const MIN_WIDTH_FOR_ICON = 375;

const MODES = {
  date: { icon: 'calendar-outline', formatValue: formatLongDate },
  time: { icon: 'time-outline', formatValue: formatClockTime },
};

/**
 * Opens the platform's picker for the `YYYY-MM-DD` or `HH:mm` value at `name`, which may be null.
 * @param {object} props
 * @param {'date' | 'time'} props.mode
 * @param {string} [props.initialPickerValue] Where the picker starts while the value is null.
 */
export function DateTimeField({
  control,
  name,
  mode,
  label,
  hint,
  initialPickerValue,
  isClearable = false,
  onChange,
}) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { icon, formatValue } = MODES[mode];
  const { scaledWidth } = useBreakpoints();
  const hasIcon = scaledWidth >= MIN_WIDTH_FOR_ICON;
  const hasValue = field.value !== null;

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function changeValue(value) {
    setIsPickerOpen(false);
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <InputFrame isFocused={isPickerOpen} hasError={fieldState.invalid}>
        <PickerButton
          label={label}
          valueText={hasValue ? formatValue(field.value) : null}
          leading={hasIcon && <Icon name={icon} color="onSurfaceVariant" />}
          onPress={openPicker}
        />
        {isClearable && hasValue && (
          <InputButton
            icon="close-circle"
            label={t('common.clearField', { label })}
            onPress={() => changeValue(null)}
          />
        )}
      </InputFrame>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={field.value ?? initialPickerValue}
          onConfirm={changeValue}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
