import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Caption } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipScroller } from '../../../components/ChipScroller';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectNearestProductions } from '../editorSelectors';

const MAX_CHIP_COUNT = 8;
const MAX_CHIP_WIDTH = 220;

export function CopyFromChips({ selectedId, onSelect }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const pastProductions = useStore((state) => selectNearestProductions(state, today));

  function renderChip({ production }) {
    const { id, title } = production;
    return (
      <View key={id} style={{ maxWidth: MAX_CHIP_WIDTH * fontScale }}>
        <Chip
          label={title}
          aria-label={t('editor.production.copyFromLabel', { title })}
          icon={id === selectedId ? 'checkmark' : 'copy-outline'}
          tone="primary"
          onPress={() => onSelect(production)}
        />
      </View>
    );
  }

  if (pastProductions.length === 0) {
    return null;
  }
  return (
    <ChipScroller>
      <Caption aria-hidden>{t('editor.production.copyFrom')}</Caption>
      {pastProductions.slice(0, MAX_CHIP_COUNT).map(renderChip)}
    </ChipScroller>
  );
}
