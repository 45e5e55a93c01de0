import { View } from 'react-native';

import { AppText } from './AppText';

const MAX_TITLE_LINES = 2;

/** The title and caption of a `KeyCard` that leads with words instead of an amount. */
export function KeyHeading({ title, caption }) {
  return (
    <View>
      <AppText
        role="heading"
        variant="screenTitle"
        color="onSurfaceInverse"
        numberOfLines={MAX_TITLE_LINES}
      >
        {title}
      </AppText>
      <AppText variant="caption" color="onSurfaceInverseVariant">
        {caption}
      </AppText>
    </View>
  );
}
