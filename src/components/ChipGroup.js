import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { useServices } from '../context/ServicesContext';

/**
 * A single choice among a few options.
 * @param {{ label: string, options: { value: unknown, label: string }[] }} props
 */
export function ChipGroup({ label, options, value, onChange }) {
  const { haptics } = useServices();

  function selectOption(option) {
    haptics.signalSelection();
    onChange(option.value);
  }

  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          tone={option.value === value ? 'solid' : 'neutral'}
          onPress={() => selectOption(option)}
        />
      ))}
    </ChipRow>
  );
}
