import { DeviceSwitch } from './DeviceSwitch';
import { useDeviceField } from './useDeviceField';
import { Card } from '../../src/components/Card';
import { Field } from '../../src/components/form/Field';
import { Input } from '../../src/components/form/Input';
import { Section } from '../../src/components/Section';

const EMAIL_LABEL = 'Apple and Google address';

export function ProvidersSection() {
  const [identityEmail, setIdentityEmail] = useDeviceField('identityEmail');
  return (
    <Section title="Providers">
      <Card>
        <Field label={EMAIL_LABEL}>
          <Input
            label={EMAIL_LABEL}
            inputMode="email"
            autoCapitalize="none"
            value={identityEmail}
            onChangeText={setIdentityEmail}
          />
        </Field>
        <DeviceSwitch name="isWeatherFailing" label="Weather fails" />
        <DeviceSwitch name="isCreditsFailing" label="Credits search fails" />
      </Card>
    </Section>
  );
}
