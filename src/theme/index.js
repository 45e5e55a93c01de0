export { darkColors, lightColors } from './colors';
export { radius } from './radius';
export { shadows } from './shadows';
export { sizes } from './sizes';
export { spacing } from './spacing';
export { tones } from './tones';
export { fontFamilies, maxFontScales, typography } from './typography';
