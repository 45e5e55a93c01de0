import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedRows } from './PagedRows';
import { Caption } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { TextButton } from '../../components/TextButton';
import { groupBy } from '../../domain/collections';
import { formatMediumDate } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme';

const PAGE_SIZE = 10;

/** Lists a Plan's `differences`, with one switch for a check and its days. */
export function PlanDifferences({ differences, updatedIds, onChange }) {
  const { t } = useTranslation();
  const groups = [...groupBy(differences, ({ id }) => id)];
  const allIds = [...new Set(differences.filter((item) => item.canUpdate).map(({ id }) => id))];
  const isAllUpdated = allIds.every((id) => updatedIds.includes(id));

  function describeAmount({ name, fromCents, toCents }, date) {
    return t(`importer.differences.${name}`, {
      date: formatMediumDate(date),
      from: fromCents === null ? t('importer.differences.none') : formatMoney(fromCents),
      to: formatMoney(toCents),
    });
  }

  function renderGroup([id, items]) {
    const title = items[0].title ?? t('importer.preview.untitled');
    const label = joinDetails([title, formatMediumDate(items[0].date)]);
    const lines = items.flatMap(({ amounts, date }) =>
      amounts.map((amount) =>
        describeAmount(
          amount.name === 'gross' && date !== items[0].date ? { ...amount, name: 'day' } : amount,
          date,
        ),
      ),
    );
    if (!allIds.includes(id)) {
      const subtitle = [...lines, t('importer.differences.editDay')].join('\n');
      return <ListRow key={id} title={label} subtitle={subtitle} />;
    }
    const otherIds = updatedIds.filter((otherId) => otherId !== id);
    return (
      <View key={id} style={styles.row}>
        <SwitchRow
          label={label}
          hint={lines.join('\n')}
          value={updatedIds.includes(id)}
          onChange={(isOn) => onChange({ updatedIds: isOn ? [...otherIds, id] : otherIds })}
        />
      </View>
    );
  }

  return (
    <Section
      title={t('importer.differences.title')}
      action={
        allIds.length > 1 && (
          <TextButton
            label={t(`importer.differences.${isAllUpdated ? 'keepAll' : 'updateAll'}`)}
            onPress={() => onChange({ updatedIds: isAllUpdated ? [] : allIds })}
          />
        )
      }
    >
      <Caption>{t('importer.differences.hint')}</Caption>
      <PagedRows items={groups} pageSize={PAGE_SIZE} renderItem={renderGroup} />
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
