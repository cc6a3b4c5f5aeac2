import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  start: { alignSelf: 'flex-start' },
  stack: { gap: space.m },
  tightStack: { gap: space.s },
  footer: { justifyContent: 'center', marginTop: space.m },
  /** The content of a screen of rows. */
  page: { flexGrow: 1, padding: space.m },
});
