import { AppText } from './AppText';

/** The largest figure on a screen. It shrinks to stay on one line. */
export function KeyAmount({ color = 'onSurfaceInverse', children }) {
  return (
    <AppText variant="keyAmount" color={color} numberOfLines={1} adjustsFontSizeToFit>
      {children}
    </AppText>
  );
}
