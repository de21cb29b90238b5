export const textVariants = {
  body: { fontFamily: 'Montserrat-Regular', fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: 'Montserrat-Medium', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Montserrat-SemiBold', fontSize: 13, lineHeight: 18 },
  display: { fontFamily: 'Montserrat-Bold', fontSize: 40, lineHeight: 46 },
  heading: { fontFamily: 'Montserrat-SemiBold', fontSize: 18, lineHeight: 24 },
  pill: { fontFamily: 'Montserrat-SemiBold', fontSize: 12, lineHeight: 16 },
  strong: { fontFamily: 'Montserrat-SemiBold', fontSize: 15, lineHeight: 22 },
  tab: { fontFamily: 'Montserrat-Medium', fontSize: 11, lineHeight: 16 },
  title: { fontFamily: 'Montserrat-Bold', fontSize: 28, lineHeight: 34 },
} as const;

export type TextVariant = keyof typeof textVariants;
