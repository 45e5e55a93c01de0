export const fontFamilies = {
  display: 'Montserrat_700Bold',
  displaySemiBold: 'Montserrat_600SemiBold',
  text: 'Inter_400Regular',
  textSemiBold: 'Inter_600SemiBold',
};

export const typography = {
  keyAmount: { fontFamily: fontFamilies.display, fontSize: 36, lineHeight: 42, letterSpacing: -1 },
  screenTitle: { fontFamily: fontFamilies.display, fontSize: 24, lineHeight: 30 },
  sheetTitle: { fontFamily: fontFamilies.display, fontSize: 20, lineHeight: 26 },
  sectionTitle: { fontFamily: fontFamilies.display, fontSize: 17, lineHeight: 22 },
  amount: {
    fontFamily: fontFamilies.displaySemiBold,
    fontSize: 15,
    lineHeight: 21,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: fontFamilies.text, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.textSemiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.text, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.textSemiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.textSemiBold, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: fontFamilies.textSemiBold, fontSize: 11, lineHeight: 14 },
};

/** The limits on the system's text size setting. */
export const maxFontScales = {
  content: 2,
  // A header does not scroll, so larger text would cover the content.
  header: 1.3,
  // Display sizes are already large, so they grow less than body text.
  variants: { keyAmount: 1.2, screenTitle: 1.5, sheetTitle: 1.6, sectionTitle: 1.8 },
};
