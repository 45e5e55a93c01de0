export const sizes = {
  touchTarget: 44,
  control: 50,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  formMaxWidth: 640,
  contentMaxWidth: 1080,
  stackedBreakpoint: 290,
  compactBreakpoint: 360,
  wideBreakpoint: 768,
};
