import { View } from 'react-native';
import { radius, space, TARGET } from '../theme/tokens';
import { themedStyles } from '../theme/useColours';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Chip({ label, chosen, leading, trailing, ...props }) {
  const styles = useStyles();
  return (
    <Tappable aria-checked={chosen} style={[styles.chip, chosen && styles.chosen]} {...props}>
      {leading}
      <Text variant="label" tone={chosen ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </Text>
      {trailing}
    </Tappable>
  );
}

/** Chips of which at most one is chosen. */
export function Chips({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[layout.wrap, styles.group]}>
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          aria-label={option.name}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  group: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.s,
    backgroundColor: colours.chip,
  },
  chosen: { backgroundColor: colours.primary },
  label: { flexShrink: 1, fontSize: 13.5 },
}));
