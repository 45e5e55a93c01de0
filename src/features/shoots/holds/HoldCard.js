import { useTranslation } from 'react-i18next';

import { useHoldButtons } from './useHoldButtons';
import { describeWorkDates } from '../../../common/payments/describeCheck';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { InverseCaption, KeyCard, KeyHeading } from '../../../components/KeyCard';
import { EqualRow } from '../../../components/layout/EqualRow';
import { SpreadRow } from '../../../components/layout/SpreadRow';
import { useToday } from '../../../hooks/useToday';

/** The first card on the screen of a shoot that is on hold. */
export function HoldCard({ hold }) {
  const { t } = useTranslation();
  const today = useToday();
  const { releaseButtonProps, bookButtonProps } = useHoldButtons(hold);
  const state = hold.isPassed ? 'passed' : 'open';

  return (
    <KeyCard>
      <SpreadRow>
        <Badge tone="inverseAccent" label={t('shoots.status.on_hold')} />
        <InverseCaption>{describeWorkDates(hold.days, today)}</InverseCaption>
      </SpreadRow>
      <KeyHeading
        title={t(`shoots.hold.${state}.title`)}
        caption={t(`shoots.hold.${state}.message`)}
      />
      <EqualRow>
        <Button variant="inverse" {...releaseButtonProps} />
        <Button {...bookButtonProps} />
      </EqualRow>
    </KeyCard>
  );
}
