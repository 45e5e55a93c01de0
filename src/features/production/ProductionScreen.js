import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PRODUCTION_LISTS } from './productionLists';
import {
  selectProductionFiles,
  selectProductionTotals,
  selectShownProduction,
} from './productionSelectors';
import { ProductionSheet } from './ProductionSheet';
import { ADD_SHOOT_HREF } from '../../common/navigation/destinations';
import { NotFoundScreen } from '../../common/navigation/NotFoundScreen';
import { describeInvoiceTerms } from '../../common/productions/describeProduction';
import { describeRate } from '../../common/rates/describeRate';
import { ReviewCards } from '../../common/review/ReviewItems';
import { useReviewEntries } from '../../common/review/useReviewEntries';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { EditButton } from '../../components/EditButton';
import { IconCircle } from '../../components/IconCircle';
import { InverseCaption, KeyAmount, KeyCard, KeyFigures } from '../../components/KeyCard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SegmentBar } from '../../components/SegmentBar';
import { TextButton } from '../../components/TextButton';
import { formatMoney } from '../../domain/money';
import { listReviewItems } from '../../domain/review/reviewItems';
import { hasRuleOverrides } from '../../domain/shoots/payTerms';
import { findTermsShoot } from '../../domain/shoots/shootDefaults';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import {
  selectPayrollDelay,
  selectProductionContacts,
  selectProductionShoots,
  selectReviewContext,
} from '../../store/selectors';
import { AddContactChip, ProductionContactsSection } from '../contacts/ProductionContactsSection';
import { AddFileChip } from '../files/ShootFilesSection';

const PREVIEW_ROW_COUNT = 5;

export function ProductionScreen({ productionId: routeId }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const production = useStore((state) => selectShownProduction(state, routeId));
  const [isEditing, setIsEditing] = useState(false);
  const openSheet = () => setIsEditing(true);

  if (!production) {
    return <NotFoundScreen />;
  }
  const productionId = production.id;
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={production.title}
          subtitle={joinDetails([production.year, production.studio])}
          action={<EditButton variant="bodyStrong" onPress={openSheet} />}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('production.bookMore')}
          onPress={() => router.navigate(`${ADD_SHOOT_HREF}?productionId=${productionId}`)}
        />
      }
      onRefresh={syncNow}
    >
      <EarnedCard productionId={productionId} />
      <ProductionReviewItems production={production} />
      <TermsCard production={production} onEdit={openSheet} />
      <ListPreview productionId={productionId} listName="weeks" />
      <ListPreview productionId={productionId} listName="income" isHiddenWhenEmpty />
      <ProductionContactsSection productionId={productionId} />
      <ListPreview productionId={productionId} listName="files" isHiddenWhenEmpty />
      <AddChips productionId={productionId} />
      {isEditing && <ProductionSheet production={production} onClose={() => setIsEditing(false)} />}
    </ScrollScreen>
  );
}

function EarnedCard({ productionId }) {
  const { t } = useTranslation();
  const { dayCount, paidCents, owedCents, bookedCents, isEstimate, isBookedEstimated } =
    useClockSelector((state, clock) => selectProductionTotals(state, clock, productionId));
  const label = t('production.earned', { count: dayCount });
  const paid = formatMoney(paidCents);
  const owed = formatMoney(owedCents);

  return (
    <KeyCard>
      <KeyAmount label={isEstimate ? t('production.withEstimates', { label }) : label}>
        {formatMoney(paidCents + owedCents)}
      </KeyAmount>
      {paidCents + owedCents > 0 && (
        <>
          <SegmentBar
            label={t('production.chart', { paid, owed })}
            segments={[
              { value: paidCents, color: 'chartSuccess' },
              { value: owedCents, color: 'primary' },
            ]}
          />
          <KeyFigures
            figures={[
              { label: t('payments.status.paid'), value: paid, color: 'chartSuccess' },
              {
                label: t('production.owed'),
                value: owed,
                color: owedCents > 0 ? 'inverseAccent' : 'onSurfaceInverse',
              },
            ]}
          />
        </>
      )}
      {bookedCents > 0 && (
        <InverseCaption>
          {t(isBookedEstimated ? 'production.bookedEstimate' : 'production.booked', {
            amount: formatMoney(bookedCents),
          })}
        </InverseCaption>
      )}
    </KeyCard>
  );
}

/** Shows the rate and rules of the production's latest regular shoot, and its payroll delay. */
function TermsCard({ production, onEdit }) {
  const { t } = useTranslation();
  const today = useToday();
  const shoot = useStore((state) => findTermsShoot(selectProductionShoots(state, production.id)));
  const { delayDays, source } = useStore((state) => selectPayrollDelay(state, production, today));

  return (
    <RowGroup>
      {shoot && (
        <ListRow
          leading={<IconCircle icon="cash-outline" tone="success" />}
          title={joinDetails([describeRate(shoot), t(`common.roles.${shoot.roleType}`)])}
          subtitle={joinDetails([
            t('shoots.detail.contract', {
              context: shoot.contractType,
              contract: t(`common.contracts.${shoot.contractType}`),
            }),
            hasRuleOverrides(shoot) && t('production.ownRules'),
          ])}
        />
      )}
      <ListRow
        leading={<IconCircle icon="business-outline" tone="info" />}
        title={
          joinDetails([
            describeInvoiceTerms(production.invoiceNetDays),
            production.payrollCompany,
          ]) || t('production.addPayrollCompany')
        }
        subtitle={t(`production.delays.${source}`, { count: delayDays })}
        onPress={onEdit}
      />
    </RowGroup>
  );
}

function ListPreview({ productionId, listName, isHiddenWhenEmpty = false }) {
  const { t } = useTranslation();
  const { icon, selectItems, renderItem } = PRODUCTION_LISTS[listName];
  const items = useStore((state) => selectItems(state, productionId));
  const title = t(`production.lists.${listName}.title`);

  if (isHiddenWhenEmpty && items.length === 0) {
    return null;
  }
  return (
    <Section
      title={title}
      action={
        items.length > PREVIEW_ROW_COUNT && (
          <TextButton
            label={t('production.seeAll')}
            aria-label={t('common.labeledValue', { label: t('production.seeAll'), value: title })}
            onPress={() => router.navigate(`/production/${productionId}/${listName}`)}
          />
        )
      }
    >
      <RowGroup>
        {items.length === 0 && (
          <ListRow
            leading={<IconCircle icon={icon} />}
            title={t(`production.lists.${listName}.emptyTitle`)}
            subtitle={t(`production.lists.${listName}.emptyMessage`)}
          />
        )}
        {items.slice(0, PREVIEW_ROW_COUNT).map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
      </RowGroup>
    </Section>
  );
}

/**
 * A chip for each empty section. A file attaches to the latest shoot up to today, or else the next
 * one, and to a canceled shoot only if there is no other.
 */
function AddChips({ productionId }) {
  const { t } = useTranslation();
  const today = useToday();
  const hasContacts = useStore((state) => selectProductionContacts(state, productionId).length > 0);
  const hasFiles = useStore((state) => selectProductionFiles(state, productionId).length > 0);
  const shoots = useStore((state) => selectProductionShoots(state, productionId));
  const activeShoots = shoots.filter(({ isCanceled }) => !isCanceled);
  const shoot = activeShoots.find(({ date }) => date <= today) ?? activeShoots.at(-1) ?? shoots[0];
  const hasFileChip = !hasFiles && shoot !== undefined;

  if (hasContacts && !hasFileChip) {
    return null;
  }
  return (
    <Section title={t('common.add')}>
      <ChipRow>
        <AddContactChip productionId={productionId} />
        {hasFileChip && <AddFileChip shootId={shoot.id} />}
      </ChipRow>
    </Section>
  );
}

function ProductionReviewItems({ production }) {
  const context = useClockSelector(selectReviewContext);
  const items = listReviewItems({ productions: [production] }, context);
  return <ReviewCards {...useReviewEntries(items)} />;
}
