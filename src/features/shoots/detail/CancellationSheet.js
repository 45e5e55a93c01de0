import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { useSave } from '../../../components/overlay/useSave';
import { RowAmount } from '../../../components/RowAmount';
import { RowGroup } from '../../../components/RowGroup';
import { getDayPay } from '../../../domain/pay/dayPay';
import { useActions } from '../../../hooks/useActions';

const PAY_OPTIONS = [
  { name: 'none', cancellationPayPct: 0, icon: 'close-circle-outline', tone: 'neutral' },
  { name: 'half', cancellationPayPct: 50, icon: 'contrast-outline', tone: 'primary' },
  { name: 'full', cancellationPayPct: 100, icon: 'cash-outline', tone: 'success' },
];

/** Cancels a Day with the selected cancellation pay, or changes that pay on a canceled Day. */
export function CancellationSheet({ day, onSaved, onClose }) {
  const { t } = useTranslation();
  const { cancelShoot } = useActions();
  const saveChange = useSave();
  const { shoot } = day;
  const [context] = useState(shoot.isCanceled ? 'change' : undefined);

  function getOwedCents(cancellationPayPct) {
    return getDayPay({ ...day, shoot: { ...shoot, isCanceled: true, cancellationPayPct } })
      .grossCents;
  }

  async function saveCancellation(cancellationPayPct) {
    const successMessage = t('shoots.cancellation.saved', { context });
    if (await saveChange(() => cancelShoot(shoot.id, cancellationPayPct), successMessage)) {
      onClose();
      onSaved?.();
    }
  }

  return (
    <Sheet title={t('shoots.cancellation.title', { context })} onClose={onClose}>
      <AppText color="onSurfaceVariant">{t('shoots.cancellation.message')}</AppText>
      <RowGroup>
        {PAY_OPTIONS.map(({ name, cancellationPayPct, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconCircle icon={icon} tone={tone} />}
            title={t(`shoots.cancellation.options.${name}`)}
            trailing={
              cancellationPayPct > 0 && <RowAmount amountCents={getOwedCents(cancellationPayPct)} />
            }
            hasChevron
            onPress={() => saveCancellation(cancellationPayPct)}
          />
        ))}
      </RowGroup>
      {context === undefined && (
        <Button variant="secondary" label={t('shoots.cancellation.keep')} onPress={onClose} />
      )}
    </Sheet>
  );
}
