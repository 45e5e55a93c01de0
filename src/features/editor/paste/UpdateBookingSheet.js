import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatDateRange } from '../../../common/payments/describeCheck';
import { describeRate } from '../../../common/rates/describeRate';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { useSave } from '../../../components/overlay/useSave';
import { RowGroup } from '../../../components/RowGroup';
import { formatClockTime, formatWeekdayDate } from '../../../domain/dateFormat';
import { planBookingUpdate } from '../../../domain/shoots/bookingUpdate';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { i18n } from '../../../i18n';
import { selectDays, selectRates } from '../../../store/selectors';

/** A change to any of `fields` gives one row. `formatValue` takes the shoot before or after it. */
const CHANGE_KINDS = [
  {
    name: 'call',
    icon: 'time-outline',
    fields: ['callTime'],
    formatValue: ({ callTime }) => callTime && formatClockTime(callTime),
  },
  {
    name: 'rate',
    icon: 'cash-outline',
    fields: ['rateCents', 'rateUnit', 'guaranteedHours'],
    formatValue: describeRate,
  },
  {
    name: 'role',
    icon: 'person-outline',
    fields: ['roleType'],
    formatValue: ({ roleType }) => i18n.t(`common.roles.${roleType}`),
  },
  {
    name: 'rules',
    icon: 'calculator-outline',
    fields: ['contractType'],
    formatValue: ({ contractType }) => i18n.t(`common.contracts.${contractType}`),
  },
  {
    name: 'address',
    icon: 'location-outline',
    fields: ['locationLabel'],
    formatValue: ({ locationLabel }) => locationLabel,
  },
  { name: 'hold', icon: 'checkmark-circle-outline', fields: ['isTentative'] },
  { name: 'notes', icon: 'document-text-outline', fields: ['notes'] },
];

/** Returns `{ icon, title, subtitle }` for each kind of change in a `planBookingUpdate` result. */
function describeChanges({ updates, addedShoots }, today) {
  const rows = CHANGE_KINDS.flatMap(({ name, icon, fields, formatValue }) => {
    const update = updates.find(({ changes }) => fields.some((field) => field in changes));
    if (!update) {
      return [];
    }
    const oldValue = formatValue?.(update.shoot);
    const value = formatValue?.({ ...update.shoot, ...update.changes });
    const key = name === 'call' && !oldValue ? 'firstCall' : name;
    return {
      icon,
      title: i18n.t(`editor.paste.update.changes.${key}`, { value }),
      subtitle: oldValue && i18n.t('editor.paste.update.was', { value: oldValue }),
    };
  });
  const addedDates = addedShoots.map(({ date }) => formatWeekdayDate(date, today));
  const addedRow = {
    icon: 'calendar-outline',
    title: i18n.t('editor.paste.update.changes.days', { count: addedDates.length }),
    subtitle: addedDates.join('; '),
  };
  return addedDates.length > 0 ? [addedRow, ...rows] : rows;
}

/**
 * Offers to apply `message` to the days that it is about.
 * @param {{ onDecline: () => void }} props Fills the form for a new shoot instead.
 */
export function UpdateBookingSheet({ message, bookingId, onDecline, onClose }) {
  const { t } = useTranslation();
  const { updateBooking } = useActions();
  const saveChange = useSave();
  const today = useToday();
  const days = useStore(selectDays);
  const rates = useStore(selectRates);
  const plan = planBookingUpdate(message, { days, rates, today });
  // Another device can delete the days while the sheet is open.
  if (plan === null) {
    return null;
  }
  const { production, updates, hasInvalidTimes } = plan;
  const rows = describeChanges(plan, today);
  const [{ shoot: firstShoot }] = updates;
  const canUpdate = rows.length > 0 && !hasInvalidTimes;

  function openShoot() {
    onClose();
    router.replace(`/shoot/${firstShoot.id}`);
  }

  async function saveUpdate() {
    if (await saveChange(() => updateBooking(bookingId, plan), t('editor.paste.update.saved'))) {
      openShoot();
    }
  }

  return (
    <Sheet
      title={t(rows.length > 0 ? 'editor.paste.update.title' : 'editor.paste.update.sameTitle', {
        title: production.title,
      })}
      subtitle={
        updates.length > 1
          ? formatDateRange(updates, today)
          : formatWeekdayDate(firstShoot.date, today)
      }
      onClose={onClose}
    >
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ icon, ...text }) => (
            <ListRow key={icon} leading={<Icon name={icon} color="onSurfaceVariant" />} {...text} />
          ))}
        </RowGroup>
      )}
      {!canUpdate && (
        <AppText color="onSurfaceVariant">
          {t(hasInvalidTimes ? 'editor.paste.update.invalidTimes' : 'editor.paste.update.same')}
        </AppText>
      )}
      <Button
        label={t(canUpdate ? 'editor.paste.update.confirm' : 'editor.paste.update.open')}
        onPress={canUpdate ? saveUpdate : openShoot}
      />
      <Button variant="secondary" label={t('editor.paste.update.decline')} onPress={onDecline} />
    </Sheet>
  );
}
