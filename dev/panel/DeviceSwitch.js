import { useDeviceField } from './useDeviceField';
import { SwitchRow } from '../../src/components/SwitchRow';

export function DeviceSwitch({ name, label }) {
  const [value, setValue] = useDeviceField(name);
  return <SwitchRow label={label} value={value} onChange={setValue} />;
}
