import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

export function SectionHeading({ title, action }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="label" tone="quiet">
        {title}
      </Text>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: 36,
    marginTop: space.xs,
    paddingLeft: space.xs,
  },
});
