import { View } from 'react-native';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useColours';

/** A rounded surface: a `row` of parts that bring their own padding, or a padded column. */
export function Card({ row, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, row ? styles.row : styles.column, style]} {...props} />;
}

const useStyles = themedStyles((colours) => ({
  card: {
    marginBottom: 6,
    borderRadius: radius.m,
    backgroundColor: colours.surface,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { padding: space.l, gap: space.m },
}));
