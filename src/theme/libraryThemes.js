import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { darkColours, lightColours } from './colours';
import { font, radius } from './tokens';

const fonts = configureFonts({
  config: { fontFamily: font.regular, fontWeight: 'normal', letterSpacing: 0 },
});

const themeFrom = (colours, paper, navigation) => ({
  colours,
  paper: {
    ...paper,
    fonts,
    roundness: radius.s,
    colors: {
      ...paper.colors,
      primary: colours.primary,
      onPrimary: colours.onPrimary,
      primaryContainer: colours.tint,
      onPrimaryContainer: colours.primary,
      secondaryContainer: colours.tint,
      onSecondaryContainer: colours.primary,
      background: colours.surface,
      surface: colours.surface,
      surfaceVariant: colours.hairline,
      onSurface: colours.text,
      onSurfaceVariant: colours.quiet,
      outline: colours.outline,
      error: colours.caution,
      backdrop: colours.backdrop,
      elevation: { ...paper.colors.elevation, level3: colours.surface },
    },
  },
  navigation: {
    ...navigation,
    colors: {
      ...navigation.colors,
      primary: colours.primary,
      background: colours.ground,
      card: colours.surface,
    },
  },
});

/** Our colours, and the same in the forms that Paper and React Navigation take. */
export const THEMES = {
  light: themeFrom(lightColours, MD3LightTheme, DefaultTheme),
  dark: themeFrom(darkColours, MD3DarkTheme, DarkTheme),
};
