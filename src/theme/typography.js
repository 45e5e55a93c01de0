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
