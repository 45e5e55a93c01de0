import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../../components/DeleteButton';
import { goBack } from '../../../components/layout/goBack';
import { DetailPaneContext } from '../../../components/layout/SplitView';
import { formatMediumDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { useStore } from '../../../hooks/useStore';
import { i18n } from '../../../i18n';
import {
  selectShootFollowUps,
  selectShootAttachments,
  selectShootWardrobeItems,
} from '../../../store/selectors';

function describeCount(key, records) {
  return records.length > 0 && i18n.t(`shoots.deletion.${key}`, { count: records.length });
}

function describeDeletion(
  { shoot, production, paycheck },
  { followUps, wardrobeItems, attachments },
) {
  const children = [
    paycheck && i18n.t('shoots.deletion.paycheck', { amount: formatMoney(paycheck.grossCents) }),
    describeCount('followUps', followUps),
    describeCount('wardrobeItems', wardrobeItems),
  ].filter(Boolean);
  return [
    i18n.t('shoots.deletion.message', {
      title: production.title,
      date: formatMediumDate(shoot.date),
    }),
    children.length > 0 && i18n.t('shoots.deletion.children', { children: children.join(', ') }),
    describeCount('attachments', attachments),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Asks first, naming what is deleted with the shoot. */
export function DeleteShootButton({ row, onDelete }) {
  const { t } = useTranslation();
  const isDetailPane = use(DetailPaneContext);
  const shootId = row.shoot.id;
  const followUps = useStore((state) => selectShootFollowUps(state, shootId));
  const wardrobeItems = useStore((state) => selectShootWardrobeItems(state, shootId));
  const attachments = useStore((state) => selectShootAttachments(state, shootId));

  function leaveScreen() {
    if (!isDetailPane) {
      goBack();
    }
  }

  return (
    <DeleteButton
      label={t('shoots.detail.delete')}
      title={t('shoots.deletion.title')}
      message={describeDeletion(row, { followUps, wardrobeItems, attachments })}
      cancelLabel={t('shoots.cancellation.keep')}
      successMessage={t('shoots.detail.deleted')}
      onDelete={onDelete}
      onDeleted={leaveScreen}
    />
  );
}
