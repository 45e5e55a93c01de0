import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../context/ThemeContext';
import { sizes } from '../theme';

/** A decorative Ionicons glyph. `color` is a color token name. */
export function Icon({ name, size = sizes.icon, color = 'onSurface' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
