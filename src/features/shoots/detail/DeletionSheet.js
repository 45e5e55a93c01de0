import { useTranslation } from 'react-i18next';

import { selectCommissionWarning } from '../../../common/payments/selectCommissionWarning';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlay/Sheet';
import { formatMediumDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { getDayPay } from '../../../domain/pay/dayPay';
import { hasAmount } from '../../../domain/payments/paymentDrafts';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';
import { i18n } from '../../../i18n';
import {
  selectOwedCheck,
  selectShootAttachments,
  selectShootWardrobeItems,
  selectSoleFollowUps,
  selectSolePayments,
} from '../../../store/selectors';

function describeCount(key, records) {
  return records.length > 0 && i18n.t(`shoots.deletion.${key}`, { count: records.length });
}

function selectDeletionMessage(state, { shoot, production }) {
  const children = [
    describeCount('followUps', selectSoleFollowUps(state, shoot.id)),
    describeCount('wardrobeItems', selectShootWardrobeItems(state, shoot.id)),
  ].filter(Boolean);
  return [
    i18n.t('shoots.deletion.message', {
      title: production.title,
      date: formatMediumDate(shoot.date),
    }),
    children.length > 0 && i18n.t('shoots.deletion.children', { children: children.join(', ') }),
    describeCount('attachments', selectShootAttachments(state, shoot.id)),
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * A confirmation that lists the records deleted with the shoot. If a payment covers only this
 * shoot, it also offers to delete that payment.
 * @param {{ onDelete: (options: { deletesPayments: boolean }) => Promise<unknown> }} props
 */
export function DeletionSheet({ day, onDelete, onClose }) {
  const { t } = useTranslation();
  const shootId = day.shoot.id;
  const message = useStore((state) => selectDeletionMessage(state, day));
  const checkCount = useStore((state) => selectSolePayments(state, shootId).length);
  // A check without amounts is estimated from its days, so it cannot be kept without them.
  const hasOnlyEstimatedChecks = useStore(
    (state) => checkCount > 0 && !selectSolePayments(state, shootId).some(hasAmount),
  );
  const commissionWarning = useStore((state) =>
    selectCommissionWarning(state, selectSolePayments(state, shootId)),
  );
  const isOwed = useClockSelector(
    (state, clock) => selectOwedCheck(state, clock, shootId) !== null,
  );

  function confirmDeletion(options) {
    onClose();
    return onDelete(options);
  }

  return (
    <Sheet title={t('shoots.deletion.title')} onClose={onClose}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {isOwed && (
        <AppText>
          {t('shoots.deletion.owed', { amount: formatMoney(getDayPay(day).grossCents) })}
        </AppText>
      )}
      {checkCount > 0 && (
        <>
          {!hasOnlyEstimatedChecks && (
            <AppText>{t('shoots.deletion.checkQuestion', { count: checkCount })}</AppText>
          )}
          {commissionWarning && <AppText>{commissionWarning}</AppText>}
          <Button
            variant="danger"
            label={t('shoots.deletion.withCheck', { count: checkCount })}
            onPress={() => confirmDeletion({ deletesPayments: true })}
          />
        </>
      )}
      {!hasOnlyEstimatedChecks && (
        <Button
          variant="danger"
          label={checkCount > 0 ? t('shoots.deletion.withoutCheck') : t('common.delete')}
          onPress={() => confirmDeletion({ deletesPayments: false })}
        />
      )}
      <Button variant="secondary" label={t('shoots.cancellation.keep')} onPress={onClose} />
    </Sheet>
  );
}
