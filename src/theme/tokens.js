export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const radius = { s: 10, m: 14, l: 20 };

/** The least size of anything that can be tapped. */
export const TARGET = 44;

export const font = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' };

export const typeScale = {
  figure: { fontFamily: font.strong, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: font.strong, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: font.strong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: font.strong, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
};
