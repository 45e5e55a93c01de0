import { StyleSheet, View } from 'react-native';

import { useHoldButtons } from './useHoldButtons';
import { formatWorkDates } from '../../../common/payments/describeCheck';
import { Chip } from '../../../components/Chip';
import { DateTile } from '../../../components/DateTile';
import { useBreakpoints } from '../../../components/layout/useBreakpoints';
import { ListRow } from '../../../components/ListRow';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';

/** A `ListRow` for a Hold, with the buttons that book or release all of its days. */
export function HoldRow({ hold, onPress }) {
  const today = useToday();
  const { isCompact } = useBreakpoints();
  const { releaseButtonProps, bookButtonProps } = useHoldButtons(hold);
  const hasButtonsBelow = isCompact || hold.isPassed;

  const buttons = (
    <>
      <Chip {...releaseButtonProps} />
      <Chip tone="solid" {...bookButtonProps} />
    </>
  );

  return (
    <View>
      <ListRow
        leading={<DateTile date={hold.days[0].shoot.date} />}
        title={hold.production.title}
        subtitle={formatWorkDates(hold.days, today)}
        actions={!hasButtonsBelow && buttons}
        onPress={onPress}
      />
      {hasButtonsBelow && <View style={styles.buttons}>{buttons}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    paddingBottom: spacing.sm,
  },
});
