import { View } from 'react-native';
import { space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';

/** Says, at an editor's foot, what the form means as it stands. */
export function LiveSentence({ icon, children }) {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.foot]}>
      <Icon name={icon} tone="primary" />
      <Text maxFontSizeMultiplier={1.3} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  foot: { padding: space.l, backgroundColor: colours.tint },
  text: { flex: 1, fontSize: 15, lineHeight: 21 },
}));
