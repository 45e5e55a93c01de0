import { router } from 'expo-router';
import { useState } from 'react';
import { parse as parseUuid, v7 as createTimeOrderedUuid } from 'uuid';

import { selectInitialCheck, selectNewPayment } from './paymentDefaults';
import { PaymentEditor } from './PaymentEditor';
import { getPaymentHref } from '../../../common/payments/describeCheck';
import { goBack } from '../../../components/layout/goBack';
import { useServices } from '../../../context/ServicesContext';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';

/**
 * Starts from the check of the day with `shootId`, or else from the oldest one that is owed.
 * `isOpenedFromCheck` is true when that day's `DayCheckScreen` opened it. With
 * `isReimbursement` it starts as per diem, without days.
 */
export function NewPaymentScreen({ shootId, productionId, isReimbursement, isOpenedFromCheck }) {
  const { createId } = useServices();
  const state = useStore((currentState) => currentState);
  const check = useClockSelector((currentState, clock) =>
    isReimbursement ? null : selectInitialCheck(currentState, clock, { shootId, productionId }),
  );
  const [payment] = useState(() => ({
    ...selectNewPayment(state, { check, shootId, productionId, isReimbursement }),
    // Checks of one date apply in id order, so a remainder must sort after the check it completes.
    id: createTimeOrderedUuid({ random: parseUuid(createId()) }),
  }));

  function openSavedCheck(savedPayment) {
    // The `DayCheckScreen` behind this form now shows the saved payment.
    if (isOpenedFromCheck && savedPayment.shootIds.includes(shootId)) {
      goBack();
    } else {
      router.replace(getPaymentHref(savedPayment));
    }
  }

  return (
    <PaymentEditor
      payment={payment}
      productionTitle={
        shootId || productionId ? state.productions[payment.productionId]?.title : null
      }
      checkFilter={shootId ? null : { productionId }}
      onSaved={openSavedCheck}
    />
  );
}
