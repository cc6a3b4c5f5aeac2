import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts } from 'react-native-paper';
import { darkColours, lightColours } from './colours';
import { font, radius } from './tokens';

const fonts = configureFonts({
  config: { fontFamily: font.regular, fontWeight: 'normal', letterSpacing: 0 },
});

const themeFrom = (colours, navigation) => ({
  colours,
  // Not built on Paper's own themes: importing one loads all of Paper at start.
  paper: {
    dark: navigation.dark,
    fonts,
    roundness: radius.s,
    colors: {
      primary: colours.primary,
      background: colours.surface,
      surface: colours.surface,
      surfaceVariant: colours.hairline,
      onSurface: colours.text,
      onSurfaceVariant: colours.quiet,
      outline: colours.outline,
      error: colours.caution,
      backdrop: colours.backdrop,
      elevation: { level1: colours.surface },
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
  light: themeFrom(lightColours, DefaultTheme),
  dark: themeFrom(darkColours, DarkTheme),
};
