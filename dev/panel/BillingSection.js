import { LabeledChoice } from './LabeledChoice';
import { SubscriptionControls } from './SubscriptionControls';
import { useDeviceField } from './useDeviceField';
import { Card } from '../../src/components/Card';
import { Section } from '../../src/components/Section';
import { useSession } from '../../src/hooks/useSession';

const OUTCOME_LABELS = {
  success: 'Success',
  late_event: 'Late event',
  canceled: 'Canceled',
  failure: 'Failure',
  unavailable: 'Unavailable',
};

export function BillingSection() {
  const [billingOutcome, setBillingOutcome] = useDeviceField('billingOutcome');
  const account = useSession((session) =>
    session.status === 'signed_in' ? session.account : null,
  );
  return (
    <Section title="Billing">
      <Card>
        <LabeledChoice
          label="Purchase outcome"
          labelsByValue={OUTCOME_LABELS}
          value={billingOutcome}
          onChange={setBillingOutcome}
        />
        {account && <SubscriptionControls account={account} />}
      </Card>
    </Section>
  );
}
