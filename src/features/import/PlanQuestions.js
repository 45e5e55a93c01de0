import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeRow, truncateCell } from './describeImport';
import { PagedRows } from './PagedRows';
import { AppText, Caption } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { Section } from '../../components/Section';
import { formatMediumDate } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { spacing } from '../../theme';

// Above the number of question kinds, so that only questions about single titles can be hidden.
const PAGE_SIZE = 25;

function Question({ question: { name, value, details }, onChange }) {
  const { t } = useTranslation();
  const values = {
    row: t('importer.money.row', {
      row: describeRow(details),
      production: truncateCell(details.production ?? ''),
    }),
    count: details.count,
    hours: Number(details.hours?.toFixed(2)),
    value: truncateCell(details.value ?? ''),
    header: truncateCell(details.header ?? ''),
    title: truncateCell(details.title ?? ''),
    storedTitle: truncateCell(details.storedTitle ?? ''),
    date: details.date && formatMediumDate(details.date),
    gross: formatMoney(details.grossCents ?? 0),
    received: formatMoney(details.receivedCents ?? 0),
  };
  const getText = (part) => t(`importer.money.${name}.${part}`, values);

  return (
    <View style={styles.question}>
      <View>
        <AppText variant="bodyStrong">{getText('title')}</AppText>
        <Caption>{getText('hint')}</Caption>
      </View>
      <ChipGroup
        label={getText('title')}
        options={[
          { value: true, label: getText('yes') },
          { value: false, label: getText('no') },
        ]}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

/** Asks a Plan's `questions`. Each shows the answer that the totals use. */
export function PlanQuestions({ questions, answers, onChange }) {
  const { t } = useTranslation();
  return (
    <Section title={t('importer.money.title', { count: questions.length })}>
      <Caption>{t('importer.money.hint')}</Caption>
      <PagedRows
        items={questions}
        pageSize={PAGE_SIZE}
        renderItem={(question) => (
          <Question
            key={question.id}
            question={{ ...question, value: answers[question.id] ?? question.value }}
            onChange={(value) => onChange({ answers: { ...answers, [question.id]: value } })}
          />
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm, paddingVertical: spacing.md },
});
