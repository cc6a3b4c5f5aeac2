import { View } from 'react-native';
import { themedStyles } from '../theme/useColours';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A segmented control along the foot of the app bar. */
export function BarTabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text variant="label" tone={isSelected ? 'onBar' : 'quietOnBar'} centred>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, justifyContent: 'center', borderBottomWidth: 3, borderColor: 'transparent' },
  selected: { borderColor: colours.accent },
}));
