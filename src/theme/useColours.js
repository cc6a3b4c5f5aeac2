import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { lightColours } from './colours';

export const ColoursContext = createContext(lightColours);

export const useColours = () => use(ColoursContext);

/** Gives a hook for styles that depend on the theme. Each theme's are built once. */
export function themedStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const colours = useColours();
    if (!sheets.has(colours)) sheets.set(colours, StyleSheet.create(build(colours)));
    return sheets.get(colours);
  };
}
