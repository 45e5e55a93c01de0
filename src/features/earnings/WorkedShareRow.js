import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GrossAmount } from './GrossAmount';
import { getCheckHref, getCheckTitle } from '../../common/payments/describeCheck';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { formatHours } from '../../domain/dateFormat';
import { getWorkedMinutes } from '../../domain/earnings/claimWeeks';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';

function describeDay(day) {
  if (day.shoot.isCanceled) {
    return i18n.t('earnings.days.canceled');
  }
  if (day.shoot.workType === 'idle') {
    return i18n.t('earnings.days.idle');
  }
  const minutes = getWorkedMinutes(day);
  return minutes === 0
    ? i18n.t('earnings.days.noTimes')
    : i18n.t('earnings.days.hours', { hours: formatHours(minutes) });
}

export function getShareKey({ day, check }) {
  return day ? day.shoot.id : check.payment.id;
}

/** The row of a WorkedShare, which opens its day or check after calling the optional `onOpen`. */
export function WorkedShareRow({ share, onOpen, ...listRowProps }) {
  const { t } = useTranslation();
  const { day, check, date, payerName } = share;

  function openShare() {
    onOpen?.();
    router.navigate(day ? `/shoot/${day.shoot.id}` : getCheckHref(check));
  }

  return (
    <ListRow
      leading={<DateTile date={date} />}
      title={day ? day.production.title : getCheckTitle(check)}
      subtitle={joinDetails(
        day
          ? [describeDay(day)]
          : [
              (check.production ?? payerName) && t(`payments.kinds.${check.payment.kind}`),
              check.production && payerName,
            ],
      )}
      trailing={<GrossAmount grossCents={share.grossCents} isEstimate={share.isEstimate} />}
      onPress={openShare}
      {...listRowProps}
    />
  );
}
