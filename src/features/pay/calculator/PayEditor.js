import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpectedDateCard } from './ExpectedDateCard';
import { LongMealBanner } from './LongMealBanner';
import { PaidBanner } from './PaidBanner';
import { PayFooter } from './PayFooter';
import { PaySummaryCard } from './PaySummaryCard';
import { VoucherCard } from './VoucherCard';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { isPaid } from '../../../domain/payments/paycheckStatus';
import { PayLineList } from '../../../shared/pay/PayLineList';
import { AddItemSheet } from '../items/AddItemSheet';
import { EditLineSheet } from '../items/EditLineSheet';

export function PayEditor({ header, row, draft, paycheckForm, onEditTimes }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const [selectedLine, setSelectedLine] = useState(null);
  const [isAddingItem, setIsAddingItem] = useState(false);
  const { shoot, paycheck } = draft;
  const { production, payment } = row;

  function submitPaycheck() {
    paycheckForm.submitForm(() => scrollRef.current?.scrollToEnd());
  }

  const footer = (
    <PayFooter
      paycheck={paycheck}
      isSaving={paycheckForm.isSaving}
      onAddItem={() => setIsAddingItem(true)}
      onSave={submitPaycheck}
    />
  );

  return (
    <ScrollScreen header={header} footer={footer} scrollRef={scrollRef}>
      {isPaid(payment) && <PaidBanner payment={payment} message={t('pay.paid.editing')} />}
      {shoot.isCanceled && (
        <Banner
          tone="primary"
          title={t('shoots.detail.canceledTitle')}
          message={t('shoots.detail.canceledMessage')}
        />
      )}
      <VoucherCard shoot={shoot} onEdit={onEditTimes} />
      <LongMealBanner shoot={shoot} onEdit={onEditTimes} />
      <PaySummaryCard paycheck={paycheck} />
      <PayLineList payLines={paycheck.payLines} onPressLine={setSelectedLine} />
      {!isPaid(payment) && (
        <ExpectedDateCard
          control={paycheckForm.control}
          payrollCompany={production.payrollCompany}
          dueDays={paycheck.dueDays}
        />
      )}
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('pay.disclaimer', { contract: t(`common.contracts.${shoot.contractType}`) })}
      </AppText>
      {selectedLine && (
        <EditLineSheet line={selectedLine} draft={draft} onClose={() => setSelectedLine(null)} />
      )}
      {isAddingItem && <AddItemSheet draft={draft} onClose={() => setIsAddingItem(false)} />}
    </ScrollScreen>
  );
}
