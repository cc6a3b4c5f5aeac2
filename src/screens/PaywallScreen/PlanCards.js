import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';

export function PlanCards({ label, options, value: chosen, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[layout.wrap, styles.plans]}>
      {options.map(({ value, label: name, detail }) => (
        <Tappable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChange(value)}
          style={[styles.plan, value === chosen && styles.chosen]}
        >
          <Icon name={value === chosen ? 'check-circle' : 'circle-outline'} tone="primary" />
          <Text variant="title">{name}</Text>
          <Text>{detail}</Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  plans: { marginVertical: space.s },
  plan: {
    flexGrow: 1,
    flexBasis: 130,
    gap: space.xs,
    padding: 14,
    borderWidth: 2,
    borderRadius: radius.m,
    borderColor: colours.hairline,
  },
  chosen: { borderColor: colours.primary, backgroundColor: colours.tint },
}));
