import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowAmount } from '../../../components/RowAmount';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { formatClockRange } from '../../../domain/dateFormat';
import { getDayPay } from '../../../domain/pay/dayPay';

/** The answers to a result of `findMealQuestion`. One that saves the Day shows the resulting gross. */
export function MealAnswers({ day, question, isLastAnswer, onAnswer, onOtherTimes }) {
  const { t } = useTranslation();
  const { offeredMeals, acceptedDraft, declinedDraft } = question;
  const context = declinedDraft.shoot.mealBreaks.length > 0 ? 'another' : undefined;

  function buildAnswerProps(draft) {
    return {
      trailing: isLastAnswer(draft) && (
        <RowAmount amountCents={getDayPay({ ...day, shoot: draft.shoot }).grossCents} />
      ),
      hasChevron: true,
      onPress: () => onAnswer(draft),
    };
  }

  return (
    <Section title={t('shoots.catchUp.mealQuestion', { context })}>
      <RowGroup>
        {acceptedDraft && (
          <ListRow
            leading={<IconCircle icon="restaurant-outline" tone="primary" />}
            title={offeredMeals.map(({ start, end }) => formatClockRange(start, end)).join(', ')}
            {...buildAnswerProps(acceptedDraft)}
          />
        )}
        <ListRow
          leading={<IconCircle icon="time-outline" />}
          title={t('shoots.catchUp.otherTimes')}
          hasChevron
          onPress={onOtherTimes}
        />
        <ListRow
          leading={<IconCircle icon="close" />}
          title={t('shoots.catchUp.noMeal', { context })}
          {...buildAnswerProps(declinedDraft)}
        />
      </RowGroup>
      <Caption>{t('shoots.catchUp.mealHint')}</Caption>
    </Section>
  );
}
