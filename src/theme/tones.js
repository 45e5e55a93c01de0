/** Pairs of color token names with AA contrast, for badges, icon circles and banners. */
export const tones = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  plain: { background: 'surfaceVariant', foreground: 'onSurface' },
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  success: { background: 'successContainer', foreground: 'onSuccessContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
  info: { background: 'infoContainer', foreground: 'onInfoContainer' },
  solid: { background: 'primary', foreground: 'onPrimary' },
  inverse: { background: 'inverseContainer', foreground: 'onSurfaceInverse' },
  inverseSuccess: { background: 'inverseContainer', foreground: 'chartSuccess' },
  inverseAccent: { background: 'inverseContainer', foreground: 'inverseAccent' },
};
