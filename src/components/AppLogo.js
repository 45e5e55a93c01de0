import { Image } from 'expo-image';

import iconImage from '../../assets/icon.png';

const CORNER_RADIUS_RATIO = 0.28;

export function AppLogo({ size }) {
  return (
    <Image
      accessibilityLabel=""
      source={iconImage}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
