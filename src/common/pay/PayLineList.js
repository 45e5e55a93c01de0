import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describePayLine } from './describePayLine';
import { getPayLineColor } from './getPayLineColor';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { useTheme } from '../../context/ThemeContext';
import { isCustomPayLine } from '../../domain/pay/payEdits';
import { radius, spacing } from '../../theme';

/** Each pay line with its arithmetic. With `onPressLine` the rows are buttons. */
export function PayLineList({ payLines, onPressLine }) {
  return (
    <RowGroup>
      {payLines.map((line) => (
        <PayLineRow key={line.id} line={line} onPress={onPressLine && (() => onPressLine(line))} />
      ))}
    </RowGroup>
  );
}

function PayLineRow({ line, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, caption } = describePayLine(line);
  return (
    <ListRow
      title={title}
      subtitle={caption}
      leading={<View style={[styles.dot, { backgroundColor: colors[getPayLineColor(line)] }]} />}
      trailing={
        <RowAmount amountCents={line.amountCents}>
          {line.isEdited && !isCustomPayLine(line) && (
            <Badge tone="primary" label={t('pay.lines.edited')} />
          )}
        </RowAmount>
      }
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full },
});
