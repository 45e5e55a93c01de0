import { ChipGroup } from '../../src/components/ChipGroup';
import { Field } from '../../src/components/form/Field';

/** @param {{ labelsByValue: Record<string, string> }} props */
export function LabeledChoice({ label, labelsByValue, value, onChange }) {
  const options = Object.entries(labelsByValue).map(([optionValue, optionLabel]) => ({
    value: optionValue,
    label: optionLabel,
  }));
  return (
    <Field label={label}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
