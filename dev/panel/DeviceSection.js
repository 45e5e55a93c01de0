import { DeviceSwitch } from './DeviceSwitch';
import { LabeledChoice } from './LabeledChoice';
import { useDeviceField } from './useDeviceField';
import { Card } from '../../src/components/Card';
import { Section } from '../../src/components/Section';

const PERMISSION_LABELS = {
  notifications: 'Notification permission',
  exactAlarms: 'Exact alarm permission',
  calendar: 'Calendar permission',
  location: 'Location permission',
  camera: 'Camera permission',
};
const STATUS_LABELS = { undetermined: 'Not asked', granted: 'Granted', denied: 'Denied' };
const PROMPT_RESULT_LABELS = { granted: 'Allow', denied: 'Deny' };

export function DeviceSection() {
  const [permissions, setPermissions] = useDeviceField('permissions');
  const [promptResult, setPromptResult] = useDeviceField('permissionPromptResult');
  return (
    <Section title="Device">
      <Card>
        {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
          <LabeledChoice
            key={name}
            label={label}
            labelsByValue={STATUS_LABELS}
            value={permissions[name]}
            onChange={(status) => setPermissions({ ...permissions, [name]: status })}
          />
        ))}
        <LabeledChoice
          label="Answer to permission prompts"
          labelsByValue={PROMPT_RESULT_LABELS}
          value={promptResult}
          onChange={setPromptResult}
        />
        <DeviceSwitch name="hasDialer" label="Has a dialer" />
        <DeviceSwitch name="hasMailApp" label="Has a mail app" />
        <DeviceSwitch name="hasMapsApp" label="Has a maps app" />
      </Card>
    </Section>
  );
}
