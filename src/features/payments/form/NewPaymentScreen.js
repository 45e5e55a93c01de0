import { router } from 'expo-router';
import { useState } from 'react';
import { parse as parseUuid, v7 as createTimeOrderedUuid } from 'uuid';

import { findUsualPayer, listOwedDays, selectInitialCheck } from './paymentDefaults';
import { PaymentEditor } from './PaymentEditor';
import { goBack } from '../../../components/layout/goBack';
import { useServices } from '../../../context/ServicesContext';
import { RECORD_DEFAULTS } from '../../../domain/recordDefaults';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';
import { selectDatedPayments, selectProfile } from '../../../store/selectors';

/**
 * Starts from the check of the day with `shootId`, or else from the oldest one that is owed.
 * `isOpenedFromCheck` is true when that day's `DayCheckScreen` opened it.
 */
export function NewPaymentScreen({ shootId, productionId, isOpenedFromCheck }) {
  const { createId } = useServices();
  // Checks of one date apply in id order, so a remainder must sort after the check it completes.
  const [id] = useState(() => createTimeOrderedUuid({ random: parseUuid(createId()) }));
  const currentCheck = useClockSelector((state, clock) =>
    selectInitialCheck(state, clock, { shootId, productionId }),
  );
  const [check] = useState(currentCheck);
  const production = useStore((state) => check?.production ?? state.productions[productionId]);
  const taxRatePct = useStore((state) => selectProfile(state).taxRatePct);
  const datedPayments = useStore(selectDatedPayments);
  const source = {
    kind: check || shootId ? 'wages' : 'residual',
    productionId: production?.id ?? null,
    shootIds: check ? listOwedDays(check).map(({ shoot }) => shoot.id) : [],
  };
  const usualPayer = findUsualPayer(datedPayments, source);

  function openSavedCheck({ shootIds }) {
    // A paid day's screen shows its payment.
    if (isOpenedFromCheck && shootIds.includes(shootId)) {
      goBack();
    } else {
      router.replace(`/payment/${id}`);
    }
  }

  return (
    <PaymentEditor
      isNew
      payment={{ ...RECORD_DEFAULTS.payments, ...source, ...usualPayer, id, taxRatePct }}
      productionTitle={shootId || productionId ? production?.title : null}
      hasCheckPicker={!shootId}
      onSaved={openSavedCheck}
    />
  );
}
