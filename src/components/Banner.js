import { View } from 'react-native';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useColours';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function Banner({ icon, text, action, isNews }) {
  const styles = useStyles();
  useAnnouncement(isNews && text);
  return (
    <View style={styles.banner} role={isNews ? 'alert' : undefined}>
      <Icon name={icon} tone="primary" />
      <Text style={styles.text}>{text}</Text>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: 6,
    paddingLeft: 14,
    paddingRight: space.xs,
    borderRadius: radius.m,
    backgroundColor: colours.tint,
  },
  text: { flexGrow: 1, flexBasis: 140, padding: space.m, fontSize: 15 },
}));
