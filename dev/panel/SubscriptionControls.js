import { useState } from 'react';

import { createSubscriptionCommands } from './createSubscriptionCommands';
import { formatInstant } from './formatInstant';
import { Chip } from '../../src/components/Chip';
import { ChipRow } from '../../src/components/ChipRow';
import { Field } from '../../src/components/form/Field';
import { useServices } from '../../src/context/ServicesContext';
import { useClient } from '../../src/hooks/useClient';

function describeSubscription({ status, plan, proEndsAt, creditedMonths }) {
  const proEnd = proEndsAt ? formatInstant(proEndsAt) : 'never';
  return `Status: ${status}. Plan: ${plan ?? 'none'}. Credited months: ${creditedMonths}. Pro ends: ${proEnd}.`;
}

export function SubscriptionControls({ account }) {
  const services = useServices();
  const { billing } = useClient();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runCommand(command) {
    setIsRunning(true);
    setErrorMessage(null);
    try {
      // The first call refreshes an expired access token; the second loads the result.
      await billing.getStatus();
      await command.run();
      await billing.getStatus();
    } catch (error) {
      setErrorMessage(error.message);
    }
    setIsRunning(false);
  }

  return (
    <Field
      label="Subscription"
      hint={describeSubscription(account.subscription)}
      error={errorMessage}
    >
      <ChipRow>
        {createSubscriptionCommands({ services, billing, account }).map((command) => (
          <Chip
            key={command.label}
            tone="primary"
            label={command.label}
            isDisabled={isRunning}
            onPress={() => runCommand(command)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
